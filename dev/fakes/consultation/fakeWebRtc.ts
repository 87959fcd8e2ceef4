import type {
  CallTrack,
  PeerConnection,
  PeerConnectionEvents,
  PeerConnectionState,
  WebRtcService,
} from '@/services/ConsultationServices';

import type { FakePhone } from '../fakePhone';
import { defineCallSwitches, type CallSwitches } from './callSwitches';
import { createEventEmitter } from './eventEmitter';

function createFakeTrack(phone: FakePhone, kind: string): CallTrack {
  phone.recordEvent('trackStarted', kind);
  let isStopped = false;
  return {
    kind,
    enabled: true,
    applyConstraints: async ({ facingMode }) => phone.recordEvent('cameraFacingMode', facingMode),
    stop() {
      if (!isStopped) {
        isStopped = true;
        phone.recordEvent('trackStopped', kind);
      }
    },
  };
}

/** Carries no media. It connects once it has the peer's description and a candidate. */
function createFakePeerConnection(phone: FakePhone, switches: CallSwitches): PeerConnection {
  const { addEventListener, emitEvent } = createEventEmitter<PeerConnectionEvents>();
  let connectionState: PeerConnectionState = 'new';
  let hasRemoteDescription = false;

  return {
    addEventListener,
    get connectionState() {
      return connectionState;
    },
    addTrack: ({ kind }) => ({
      getParameters: () => ({ encodings: [{}] }),
      setParameters: async ({ encodings }) =>
        phone.recordEvent('trackSent', { kind, ...encodings[0] }),
    }),
    createOffer: async () => ({ type: 'offer', sdp: 'v=0\r\n' }),
    createAnswer: async () => ({ type: 'answer', sdp: 'v=0\r\n' }),
    async setLocalDescription() {
      emitEvent('icecandidate', { candidate: { candidate: 'candidate:1', sdpMid: '0' } });
    },
    async setRemoteDescription() {
      hasRemoteDescription = true;
      emitEvent('track', { streams: [{ getTracks: () => [] }] });
    },
    async addIceCandidate() {
      if (!hasRemoteDescription) {
        throw new Error('candidate was added before the remote description');
      }
      connectionState = 'connected';
      emitEvent('connectionstatechange', {});
    },
    getStats: async () => switches.getSimulatedStatistics() ?? [],
    close() {
      connectionState = 'closed';
    },
  };
}

export function createFakeWebRtc(phone: FakePhone): WebRtcService {
  const switches = defineCallSwitches(phone);
  return {
    createPeerConnection: () => createFakePeerConnection(phone, switches),
    async getUserMedia({ video }) {
      const kinds = switches.listPermittedKinds(Boolean(video));
      const tracks = kinds.map((kind) => createFakeTrack(phone, kind));
      return { getTracks: () => tracks };
    },
  };
}
