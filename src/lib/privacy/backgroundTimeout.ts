import { MINUTE_MS, SECOND_MS } from '@shared/time';

import type { Services } from '@/services/Services';

const BACKGROUND_TIMEOUT_MS = 5 * MINUTE_MS;
const CLOCK_DRIFT_TOLERANCE_MS = 2 * SECOND_MS;

/** Calls `onTimeout` when the app returns after 5 minutes in the background, or with its clock set back. */
export function subscribeToBackgroundTimeout(
  services: Pick<Services, 'lifecycle' | 'clock' | 'getUptimeMs'>,
  onTimeout: () => void,
): () => void {
  let start: { timeMs: number; uptimeMs: number } | undefined;

  return services.lifecycle.subscribe((isForeground) => {
    const current = { timeMs: services.clock.now().getTime(), uptimeMs: services.getUptimeMs() };
    if (!isForeground) {
      start = current;
    } else if (start) {
      const elapsedMs = current.timeMs - start.timeMs;
      const elapsedUptimeMs = current.uptimeMs - start.uptimeMs;
      const hasClockMovedBack = elapsedMs < Math.max(0, elapsedUptimeMs - CLOCK_DRIFT_TOLERANCE_MS);
      if (elapsedMs >= BACKGROUND_TIMEOUT_MS || hasClockMovedBack) {
        onTimeout();
      }
    }
  });
}
