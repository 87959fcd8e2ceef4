import type { CallMedia, Media } from './callSignals';
import type { ConnectionSample } from './callStatistics';

export const SAMPLE_INTERVAL_MS = 2000;
/** A connection that is not established after this many samples has timed out. */
export const MAX_SAMPLE_COUNT = 15;

interface QualityLimits {
  maxLossRatio: number;
  maxRoundTripMs: number;
  minBitrate: number;
  /** The call steps down after this many consecutive intervals outside the limits. */
  intervalCount: number;
}

const QUALITY_LIMITS: Record<CallMedia, QualityLimits> = {
  video: { maxLossRatio: 0.1, maxRoundTripMs: 1200, minBitrate: 50_000, intervalCount: 4 },
  audio: { maxLossRatio: 0.25, maxRoundTripMs: 2500, minBitrate: 0, intervalCount: 5 },
};

const FALLBACK_MEDIA: Record<CallMedia, Media> = { video: 'audio', audio: 'chat' };

function getLossRatio(previous: ConnectionSample, current: ConnectionSample): number {
  // The lost count decreases when a late packet arrives.
  const lostCount = Math.max(0, current.lostPacketCount - previous.lostPacketCount);
  const expectedCount = lostCount + current.receivedPacketCount - previous.receivedPacketCount;
  return expectedCount > 0 ? lostCount / expectedCount : 0;
}

function exceedsLimits(
  previous: ConnectionSample,
  current: ConnectionSample,
  limits: QualityLimits,
): boolean {
  return (
    current.state === 'disconnected' ||
    getLossRatio(previous, current) > limits.maxLossRatio ||
    current.roundTripMs > limits.maxRoundTripMs ||
    current.availableBitrate < limits.minBitrate
  );
}

/**
 * Returns the media that the connection can carry, which is never more than `media`. `samples` are
 * the latest ones taken since the call last changed media, oldest first.
 */
export function selectMedia(media: CallMedia, samples: readonly ConnectionSample[]): Media {
  const connectingSamples = samples.filter(
    ({ state }) => state === 'new' || state === 'connecting',
  );
  if (samples.at(-1)?.state === 'failed' || connectingSamples.length >= MAX_SAMPLE_COUNT) {
    return 'chat';
  }

  const limits = QUALITY_LIMITS[media];
  let poorIntervalCount = 0;
  for (const [index, current] of samples.entries()) {
    const previous = samples[index - 1] ?? current;
    poorIntervalCount = exceedsLimits(previous, current, limits) ? poorIntervalCount + 1 : 0;
  }
  return poorIntervalCount >= limits.intervalCount ? FALLBACK_MEDIA[media] : media;
}
