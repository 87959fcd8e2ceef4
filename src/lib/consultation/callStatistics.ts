import type {
  PeerConnectionState,
  StatisticsEntry,
  StatisticsReport,
} from '@/services/ConsultationServices';

export interface ConnectionSample {
  state: PeerConnectionState;
  /** Totals since the connection was created. */
  receivedPacketCount: number;
  lostPacketCount: number;
  /** Zero until it has been measured. */
  roundTripMs: number;
  /** Estimated upload capacity in bits per second, or Infinity without an estimate. */
  availableBitrate: number;
}

export function createConnectionSample(
  state: PeerConnectionState,
  report: StatisticsReport,
): ConnectionSample {
  const entries: StatisticsEntry[] = [];
  report.forEach((entry) => entries.push(entry));
  const inboundStreams = entries.filter(({ type }) => type === 'inbound-rtp');
  const transport = entries.find((entry) => entry.selectedCandidatePairId);
  const candidatePair = entries.find(({ id }) => id === transport?.selectedCandidatePairId);

  function sumCounter(name: 'packetsReceived' | 'packetsLost'): number {
    return inboundStreams.reduce((total, stream) => total + Number(stream[name] ?? 0), 0);
  }

  return {
    state,
    receivedPacketCount: sumCounter('packetsReceived'),
    lostPacketCount: sumCounter('packetsLost'),
    roundTripMs: (candidatePair?.currentRoundTripTime ?? 0) * 1000,
    availableBitrate: candidatePair?.availableOutgoingBitrate ?? Infinity,
  };
}
