import type { TFunction } from 'i18next';

const SECONDS_PER_MINUTE = 60;
const KILOBYTES_PER_MEGABYTE = 1000;
const BYTES_PER_KILOBYTE = 1000;

/** 3:07 */
export function formatPosition(positionSec: number): string {
  const minutes = Math.floor(positionSec / SECONDS_PER_MINUTE);
  const seconds = Math.floor(positionSec % SECONDS_PER_MINUTE);
  return `${minutes}:${String(seconds).padStart(2, '0')}`;
}

/** 3 min */
export function formatDuration(t: TFunction, durationSec: number): string {
  return t('learn.minutes', { minutes: Math.max(1, Math.round(durationSec / SECONDS_PER_MINUTE)) });
}

/** Rounds up, so that a download never costs more than it announced. */
export function formatSize(t: TFunction, sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  if (kilobytes < KILOBYTES_PER_MEGABYTE) {
    return t('learn.kilobytes', { size: kilobytes });
  }
  return t('learn.megabytes', { size: Math.ceil((10 * kilobytes) / KILOBYTES_PER_MEGABYTE) / 10 });
}

/** 3:07 / 12:00 */
export function formatProgress(positionSec: number, durationSec: number): string {
  return `${formatPosition(positionSec)} / ${formatPosition(durationSec)}`;
}
