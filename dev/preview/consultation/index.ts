import type { ConsultationServices, Socket } from '@/services/ConsultationServices';

import { createUnreachableSocket } from '../../fakes/consultation/echoSocket';
import { subscribeToSwitch, type FakePhone } from '../../fakes/fakePhone';
import { BrowserCallVideoView } from './BrowserCallVideoView';
import { createBrowserWebRtc } from './browserWebRtc';

/** A real socket, which the `network` switch cuts. */
function createBrowserSocket(phone: FakePhone, url: string): Socket {
  if (phone.getSwitch('network') === 'offline') {
    return createUnreachableSocket();
  }
  const socket = new WebSocket(url);
  const unsubscribe = subscribeToSwitch(phone, 'network', () => socket.close());
  socket.addEventListener('close', unsubscribe);
  return socket;
}

export function createBrowserConsultationServices(phone: FakePhone): Partial<ConsultationServices> {
  return {
    createSocket: (url) => createBrowserSocket(phone, url),
    webRtc: createBrowserWebRtc(phone),
    CallVideoView: BrowserCallVideoView,
  };
}
