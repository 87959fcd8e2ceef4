import { mediaDevices, RTCPeerConnection } from 'react-native-webrtc';

import type { ConsultationServices } from '../../ConsultationServices';
import { inCallService } from './inCall';
import { NativeCallVideoView } from './NativeCallVideoView';

export function createConsultationServices(): ConsultationServices {
  return {
    createSocket: (url) => new WebSocket(url),
    webRtc: {
      // One transport for audio and video halves the ICE checks and relay allocations.
      createPeerConnection: (configuration) =>
        new RTCPeerConnection({ ...configuration, bundlePolicy: 'max-bundle' }),
      getUserMedia: (constraints) => mediaDevices.getUserMedia(constraints),
    },
    inCall: inCallService,
    CallVideoView: NativeCallVideoView,
  };
}
