import { MINUTE_MS } from '@shared/time';
import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { getLocalDate, type CalendarDate } from '@/lib/dates';
import { estimateServerTime } from '@/lib/sync/serverClock';
import { useServices } from '@/providers/RuntimeProvider';
import { SERVER_CLOCK } from '@/stores/account';

import { useStoredValue } from './useStoredValue';

/** Reading the clock is cheap, and a component renders only when the selected value changes. */
const MAX_POLL_INTERVAL_MS = 5000;

function useClockValue<Value extends string | number>(
  resolutionMs: number,
  selectValue: (now: Date) => Value,
): Value {
  const { clock, lifecycle } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => {
      const interval = setInterval(listener, Math.min(resolutionMs, MAX_POLL_INTERVAL_MS));
      const unsubscribe = lifecycle.subscribe(listener);
      return () => {
        clearInterval(interval);
        unsubscribe();
      };
    },
    [lifecycle, resolutionMs],
  );
  return useSyncExternalStore(subscribe, () => selectValue(clock.now()));
}

function useRoundedTime(resolutionMs: number, adjustTime: (now: Date) => Date): Date {
  const timeMs = useClockValue(
    resolutionMs,
    (now) => Math.floor(adjustTime(now).getTime() / resolutionMs) * resolutionMs,
  );
  return useMemo(() => new Date(timeMs), [timeMs]);
}

/** The device time, rounded down to `resolutionMs`. */
export function useNow(resolutionMs = MINUTE_MS): Date {
  return useRoundedTime(resolutionMs, (now) => now);
}

/** The estimated server time, rounded down to `resolutionMs`, for rules that the server decides. */
export function useServerNow(resolutionMs = MINUTE_MS): Date {
  const sample = useStoredValue(SERVER_CLOCK);
  return useRoundedTime(resolutionMs, (now) => estimateServerTime(sample, now));
}

export function useToday(): CalendarDate {
  return useClockValue(MINUTE_MS, getLocalDate);
}
