import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useServices } from '@/providers/RuntimeProvider';
import type { NfcFailure, NfcRequest } from '@/services/CardServices';

type ScanResult = 'written' | 'outdatedCode' | 'read' | 'noCode' | NfcFailure;

export interface TagScan {
  /** Undefined until the phone has answered. */
  isSupported: boolean | undefined;
  /** What the sheet shows, or null when it is closed. */
  status: 'waiting' | Exclude<ScanResult, 'read' | 'cancelled'> | null;
  startScan(): void;
  closeScan(): void;
}

/** Runs one NFC operation at a time. Leaving the screen cancels it. */
export function useTagScan(scanTag: (request: NfcRequest) => Promise<ScanResult>): TagScan {
  const { t } = useTranslation();
  const { nfc, system } = useServices();
  const [status, setStatus] = useState<TagScan['status']>(null);
  const abortController = useRef<AbortController>(null);
  const support = useQuery({ queryKey: ['nfcSupport'], queryFn: () => nfc.isSupported() });
  useEffect(() => () => abortController.current?.abort(), []);

  const scan = useAction(async () => {
    abortController.current = new AbortController();
    setStatus('waiting');
    const result = await scanTag({
      signal: abortController.current.signal,
      promptMessage: t('card.systemSheet.prompt'),
      failureMessage: t('common.errorTitle'),
    }).catch((error: unknown) => {
      setStatus(null);
      throw error;
    });
    setStatus(result === 'read' || result === 'cancelled' ? null : result);
    if (result === 'cancelled') {
      system.showSnackbar({ text: t('card.scanCancelled') });
    }
  });

  return {
    isSupported: support.isError ? false : support.data,
    status,
    startScan: scan.run,
    closeScan() {
      abortController.current?.abort();
      setStatus(null);
    },
  };
}
