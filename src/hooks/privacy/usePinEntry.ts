import { PIN_LENGTH } from '@shared/pin';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@shared/time';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useNow } from '@/hooks/useNow';
import { RequestError } from '@/lib/api/RequestError';
import { useServices } from '@/providers/RuntimeProvider';

interface PinEntry {
  digitCount: number;
  isPending: boolean;
  isThrottled: boolean;
  errorMessage: string | undefined;
  appendDigit(digit: string): void;
  deleteDigit(): void;
}

function describeDelay(t: TFunction, delayMs: number): string {
  if (delayMs > HOUR_MS) {
    return t('privacy.pin.waitHours', { hours: Math.ceil(delayMs / HOUR_MS) });
  }
  if (delayMs > MINUTE_MS) {
    return t('privacy.pin.waitMinutes', { minutes: Math.ceil(delayMs / MINUTE_MS) });
  }
  return t('privacy.pin.waitSeconds', { seconds: Math.ceil(delayMs / SECOND_MS) });
}

/** Collects digits and submits them. It only displays a delay: the PIN storage and the server enforce it. */
export function usePinEntry(onSubmit: (pin: string) => Promise<void>): PinEntry {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [digits, setDigits] = useState('');
  const [delay, setDelay] = useState({ startTimeMs: 0, durationMs: 0 });
  const elapsedMs = useNow(SECOND_MS).getTime() - delay.startTimeMs;
  const hasClockMovedBack = elapsedMs < -SECOND_MS;
  const remainingMs = hasClockMovedBack ? 0 : delay.durationMs - Math.max(0, elapsedMs);

  const submission = useAction(
    async (pin: string) => {
      try {
        await onSubmit(pin);
      } catch (error) {
        if (!(error instanceof RequestError && error.retryAfterSeconds)) {
          throw error;
        }
        setDelay({
          startTimeMs: clock.now().getTime(),
          durationMs: error.retryAfterSeconds * SECOND_MS,
        });
      } finally {
        setDigits('');
      }
    },
    { errorDisplay: 'inline' },
  );

  return {
    digitCount: digits.length,
    isPending: digits.length === PIN_LENGTH || submission.isPending,
    isThrottled: remainingMs > 0,
    errorMessage: remainingMs > 0 ? describeDelay(t, remainingMs) : submission.errorMessage,
    appendDigit(digit) {
      setDigits(digits + digit);
      if (digits.length + 1 === PIN_LENGTH) {
        submission.run(digits + digit);
      }
    },
    deleteDigit: () => setDigits(digits.slice(0, -1)),
  };
}
