import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './time.ts';

export const PIN_LENGTH = 4;

const UNTHROTTLED_ATTEMPT_COUNT = 5;
const DELAYS_MS = [30 * SECOND_MS, MINUTE_MS, 5 * MINUTE_MS, 15 * MINUTE_MS, HOUR_MS, 6 * HOUR_MS];

/** Returns the time that must pass after `failureCount` consecutive incorrect PINs. */
export function getPinDelayMs(failureCount: number): number {
  if (failureCount < UNTHROTTLED_ATTEMPT_COUNT) {
    return 0;
  }
  return DELAYS_MS[failureCount - UNTHROTTLED_ATTEMPT_COUNT] ?? DAY_MS;
}

/** True for one repeated digit or a run of digits, which the unthrottled attempts would find. */
export function isGuessablePin(pin: string): boolean {
  return new Set(pin).size === 1 || '0123456789'.includes(pin) || '9876543210'.includes(pin);
}
