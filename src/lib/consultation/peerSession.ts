import type { CallStream, WebRtcService } from '@/services/ConsultationServices';
import type { Schemas } from '@/types/models';

import { createTaskQueue } from '../createTaskQueue';
import type { CallMedia, CallNotice, NegotiationSignal } from './callSignals';
import { createConnectionSample, type ConnectionSample } from './callStatistics';
import { MAX_SAMPLE_COUNT, SAMPLE_INTERVAL_MS, selectMedia } from './degradationPolicy';

/** Bits per second, in each direction. */
const MAX_BITRATES = { video: 250_000, audio: 24_000 };

export interface PeerSession {
  peerCallId: string;
  handleSignal(signal: NegotiationSignal): void;
  close(): void;
}

interface PeerSessionOptions {
  iceConfiguration: Schemas['IceConfiguration'];
  localStream: CallStream;
  localCallId: string;
  peerCallId: string;
  isOfferer: boolean;
  getMedia(): CallMedia;
  sendSignal(signal: NegotiationSignal): void;
  onRemoteStream(stream: CallStream): void;
  onConnectionChange(isConnected: boolean): void;
  onDegradation(media: CallNotice['media']): void;
}

/** Negotiates one peer connection and monitors its quality. It is never renegotiated. */
export function startPeerSession(webRtc: WebRtcService, options: PeerSessionOptions): PeerSession {
  const { localStream, localCallId, peerCallId, getMedia, sendSignal } = options;
  const callIds = { senderCallId: localCallId, recipientCallId: peerCallId };
  const connection = webRtc.createPeerConnection(options.iceConfiguration);
  const senders = localStream
    .getTracks()
    .filter((track) => track.kind === 'audio' || getMedia() === 'video')
    .map((track) => ({
      sender: connection.addTrack(track, localStream),
      maxBitrate: track.kind === 'video' ? MAX_BITRATES.video : MAX_BITRATES.audio,
    }));
  const enqueueTask = createTaskQueue();
  let history = { media: getMedia(), samples: [] as ConnectionSample[] };
  let isClosed = false;

  function reportDegradation(media: CallNotice['media']): void {
    if (!isClosed) {
      options.onDegradation(media);
    }
  }

  /** Steps run in order, so a candidate is added only after the description that precedes it. */
  function runStep(step: () => Promise<void>): void {
    enqueueTask(async () => (isClosed ? undefined : step())).catch(() => reportDegradation('chat'));
  }

  async function sendDescription(kind: 'offer' | 'answer'): Promise<void> {
    const { sdp = '' } = await (kind === 'offer'
      ? connection.createOffer()
      : connection.createAnswer());
    await connection.setLocalDescription({ type: kind, sdp });
    for (const { sender, maxBitrate } of senders) {
      const parameters = sender.getParameters();
      parameters.encodings.forEach((encoding) => (encoding.maxBitrate = maxBitrate));
      await sender.setParameters(parameters);
    }
    sendSignal({ kind, ...callIds, sdp });
  }

  async function applySignal(signal: NegotiationSignal): Promise<void> {
    if (signal.kind === 'candidate') {
      const { candidate, sdpMid, sdpMLineIndex } = signal;
      // One unusable candidate does not end the call: another may connect.
      await Promise.allSettled([connection.addIceCandidate({ candidate, sdpMid, sdpMLineIndex })]);
      return;
    }
    await connection.setRemoteDescription({ type: signal.kind, sdp: signal.sdp });
    if (signal.kind === 'offer') {
      await sendDescription('answer');
    }
  }

  async function checkQuality(): Promise<void> {
    const sample = createConnectionSample(connection.connectionState, await connection.getStats());
    const media = getMedia();
    const earlierSamples = history.media === media ? history.samples : [];
    history = { media, samples: [...earlierSamples, sample].slice(-MAX_SAMPLE_COUNT) };
    const selectedMedia = selectMedia(media, history.samples);
    if (selectedMedia !== media && selectedMedia !== 'video') {
      reportDegradation(selectedMedia);
    }
  }

  connection.addEventListener('icecandidate', (event) => {
    const { candidate, sdpMid = null, sdpMLineIndex = null } = event.candidate ?? {};
    if (candidate) {
      runStep(async () =>
        sendSignal({ kind: 'candidate', ...callIds, candidate, sdpMid, sdpMLineIndex }),
      );
    }
  });
  connection.addEventListener('track', ({ streams: [stream] }) => {
    if (stream && !isClosed) {
      options.onRemoteStream(stream);
    }
  });
  connection.addEventListener('connectionstatechange', () => {
    if (!isClosed) {
      options.onConnectionChange(connection.connectionState === 'connected');
    }
  });

  const sampleInterval = setInterval(() => runStep(checkQuality), SAMPLE_INTERVAL_MS);
  if (options.isOfferer) {
    runStep(() => sendDescription('offer'));
  }

  return {
    peerCallId,
    handleSignal(signal) {
      if (signal.senderCallId === peerCallId && signal.recipientCallId === localCallId) {
        runStep(() => applySignal(signal));
      }
    },
    close() {
      isClosed = true;
      clearInterval(sampleInterval);
      connection.close();
    },
  };
}
