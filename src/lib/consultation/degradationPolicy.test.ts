import { createConnectionSample } from './callStatistics';
import { selectMedia } from './degradationPolicy';

/** Each interval expects 100 packets, of which `lossPercent` are lost. */
function buildSamples(intervals) {
  const totals = { receivedPacketCount: 0, lostPacketCount: 0 };
  return intervals.map(({ lossPercent = 0, ...fields }) => {
    totals.receivedPacketCount += 100 - lossPercent;
    totals.lostPacketCount += lossPercent;
    return {
      state: 'connected',
      roundTripMs: 200,
      availableBitrate: 300_000,
      ...totals,
      ...fields,
    };
  });
}

function repeatInterval(count: number, interval: object) {
  return Array(count).fill(interval);
}

describe('selectMedia', () => {
  it.each([
    ['video', 10, {}, 'video'],
    ['video', 10, { lossPercent: 10 }, 'video'],
    ['video', 3, { lossPercent: 50 }, 'video'],
    ['video', 4, { lossPercent: 11 }, 'audio'],
    ['video', 4, { roundTripMs: 1300 }, 'audio'],
    ['video', 4, { availableBitrate: 40_000 }, 'audio'],
    ['video', 4, { state: 'disconnected' }, 'audio'],
    ['video', 1, { state: 'failed' }, 'chat'],
    ['audio', 10, {}, 'audio'],
    ['audio', 10, { lossPercent: 20, roundTripMs: 2000, availableBitrate: 30_000 }, 'audio'],
    ['audio', 4, { lossPercent: 50 }, 'audio'],
    ['audio', 5, { lossPercent: 26 }, 'chat'],
    ['audio', 5, { roundTripMs: 2600 }, 'chat'],
    ['audio', 5, { state: 'disconnected' }, 'chat'],
  ])('turns %s, after %i intervals of %j, into %s', (media, count, interval, expected) => {
    const samples = buildSamples([{}, ...repeatInterval(count, interval)]);

    expect(selectMedia(media, samples)).toBe(expected);
  });

  it('counts again after one good interval', () => {
    const lossBurst = repeatInterval(3, { lossPercent: 90 });

    expect(selectMedia('video', buildSamples([{}, ...lossBurst, {}, ...lossBurst]))).toBe('video');
  });

  it.each([
    [14, 'video'],
    [15, 'chat'],
  ])('after %i samples without a connection selects %s', (count, expected) => {
    expect(selectMedia('video', buildSamples(repeatInterval(count, { state: 'connecting' })))).toBe(
      expected,
    );
  });
});

describe('createConnectionSample', () => {
  it('sums the inbound streams and reads the selected candidate pair', () => {
    const report = [
      { id: 'audio', type: 'inbound-rtp', packetsReceived: 50, packetsLost: 1 },
      { id: 'video', type: 'inbound-rtp', packetsReceived: 70, packetsLost: 2 },
      { id: 'unused', type: 'candidate-pair', currentRoundTripTime: 9 },
      {
        id: 'pair',
        type: 'candidate-pair',
        currentRoundTripTime: 0.25,
        availableOutgoingBitrate: 80_000,
      },
      { id: 'transport', type: 'transport', selectedCandidatePairId: 'pair', packetsReceived: 999 },
    ];

    expect(createConnectionSample('connected', report)).toEqual({
      state: 'connected',
      receivedPacketCount: 120,
      lostPacketCount: 3,
      roundTripMs: 250,
      availableBitrate: 80_000,
    });
  });

  it('does not make missing statistics look like a poor link', () => {
    const samples = repeatInterval(15, createConnectionSample('connected', []));

    expect(selectMedia('video', samples)).toBe('video');
  });
});
