import { MINUTE_MS } from '@shared/time';

const CLOCK_TOLERANCE_MS = 30 * MINUTE_MS;
/** A phone that lost power can restart at its factory date. Without a sync, only this limit detects it. */
const EARLIEST_PLAUSIBLE_TIME = new Date('2025-01-01T00:00:00Z');

export interface ServerClockSample {
  /** The server's time at the last sync, in epoch milliseconds. */
  serverTimeMs: number;
  /** Server time minus device time, at that sync. */
  offsetMs: number;
}

export function sampleServerClock(serverTime: string, deviceTime: Date): ServerClockSample {
  const serverTimeMs = Date.parse(serverTime);
  return { serverTimeMs, offsetMs: serverTimeMs - deviceTime.getTime() };
}

/** Never earlier than the last sync, even when the device clock was set back since. */
export function estimateServerTime(sample: ServerClockSample, deviceTime: Date): Date {
  return new Date(Math.max(deviceTime.getTime() + sample.offsetMs, sample.serverTimeMs));
}

export function isDeviceClockWrong(sample: ServerClockSample, deviceTime: Date): boolean {
  const differenceMs = estimateServerTime(sample, deviceTime).getTime() - deviceTime.getTime();
  return deviceTime < EARLIEST_PLAUSIBLE_TIME || Math.abs(differenceMs) > CLOCK_TOLERANCE_MS;
}

/** Returns an `updatedAt` above that of the edited version, so that the edit wins over it. */
export function createUpdatedAt(serverTime: Date, previousUpdatedAt: string | undefined): string {
  const minimumMs = previousUpdatedAt ? Date.parse(previousUpdatedAt) + 1 : 0;
  return new Date(Math.max(serverTime.getTime(), minimumMs)).toISOString();
}
