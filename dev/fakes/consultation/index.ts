import type { ConsultationServices } from '@/services/ConsultationServices';

import type { FakePhone } from '../fakePhone';
import { createUnreachableSocket } from './echoSocket';
import { createFakeWebRtc } from './fakeWebRtc';

/** A test that opens a room replaces `createSocket` with that of an EchoRoom. */
export function createFakeConsultationServices(phone: FakePhone): ConsultationServices {
  return {
    createSocket: createUnreachableSocket,
    webRtc: createFakeWebRtc(phone),
    inCall: {
      start: async () => phone.recordEvent('inCall', true),
      setSpeakerEnabled: (isEnabled) => phone.recordEvent('speaker', isEnabled),
      stop: async () => phone.recordEvent('inCall', false),
    },
    CallVideoView: () => null,
  };
}
