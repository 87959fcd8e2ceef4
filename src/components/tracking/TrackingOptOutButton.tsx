import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useAction } from '@/hooks/useAction';
import { useUndoOffer } from '@/hooks/useUndoOffer';
import { useAccount } from '@/providers/AccountProvider';

/** Turns tracking off, for a member who has no cycle or pregnancy to track. */
export function TrackingOptOutButton(): ReactElement {
  const { t } = useTranslation();
  const { records } = useAccount();
  const offerUndo = useUndoOffer();
  const optOut = useAction(async () => {
    await records.updateSettings('preferences', { isTrackingEnabled: false });
    offerUndo({
      message: t('home.trackingOptOut.done'),
      undoChange: () => records.updateSettings('preferences', { isTrackingEnabled: true }),
    });
  });
  return <Button variant="text" label={t('home.trackingOptOut.action')} onPress={optOut.run} />;
}
