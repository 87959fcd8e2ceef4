/** Exponential backoff with jitter, so that devices do not all retry when a server comes back. */
export function getBackoffDelayMs(
  failureCount: number,
  { initialMs, maxMs }: { initialMs: number; maxMs: number },
): number {
  const delayMs = Math.min(maxMs, initialMs * 2 ** failureCount);
  return delayMs / 2 + (Math.random() * delayMs) / 2;
}
