import type { PeerConnection, WebRtcService } from '@/services/ConsultationServices';

import { defineCallSwitches } from '../../fakes/consultation/callSwitches';
import type { FakePhone } from '../../fakes/fakePhone';

/** The phone plays remote audio by itself. A browser needs an element. */
function playRemoteAudio(connection: RTCPeerConnection): RTCPeerConnection {
  const audio = Object.assign(new Audio(), { autoplay: true });
  connection.addEventListener('track', ({ track }) => {
    if (track.kind === 'audio') {
      audio.srcObject = new MediaStream([track]);
    }
  });
  return connection;
}

/** The browser's WebRTC, under the developer menu's permission and link switches. */
export function createBrowserWebRtc(phone: FakePhone): WebRtcService {
  const switches = defineCallSwitches(phone);
  return {
    createPeerConnection(configuration) {
      const connection: PeerConnection = playRemoteAudio(
        new RTCPeerConnection({ ...configuration, bundlePolicy: 'max-bundle' }),
      );
      const getRealStatistics = connection.getStats.bind(connection);
      connection.getStats = async () => switches.getSimulatedStatistics() ?? getRealStatistics();
      return connection;
    },
    async getUserMedia({ video }) {
      const kinds = switches.listPermittedKinds(Boolean(video));
      const stream = await navigator.mediaDevices.getUserMedia({
        audio: kinds.includes('audio'),
        video: kinds.includes('video') && video,
      });
      phone.recordEvent('mediaCapture', stream);
      return stream;
    },
  };
}
