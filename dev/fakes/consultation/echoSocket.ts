import type { Socket, SocketEvents } from '@/services/ConsultationServices';
import type { Schemas } from '@/types/models';

import { createEventEmitter, type FakeEventEmitter } from './eventEmitter';

const ABNORMAL_CLOSE_CODE = 1006;

/** The server's end of a room, for screen tests. It acknowledges each message and applies no rule. */
export interface EchoRoom {
  booking: Schemas['Booking'];
  messages: Schemas['RoomMessage'][];
  urls: string[];
  receivedEvents: Schemas['RoomClientEvent'][];
  /** While false, frames are recorded and get no answer. */
  isResponsive: boolean;
  storeMessage(message: { id: string; body: string; sentAt: string }): Schemas['MessageAck'];
  createSocket(url: string): Socket;
  sendEvent(event: Schemas['RoomServerEvent']): void;
  closeSocket(code?: number): void;
}

function runAsynchronously(callback: () => void): void {
  void Promise.resolve().then(callback);
}

/** A socket whose handshake fails. */
export function createUnreachableSocket(): Socket {
  const { addEventListener, emitEvent } = createEventEmitter<SocketEvents>();
  runAsynchronously(() => emitEvent('close', { code: ABNORMAL_CLOSE_CODE }));
  return { addEventListener, send: () => undefined, close: () => undefined };
}

export function createEchoRoom(booking: Schemas['Booking'], senderRole: Schemas['Role']): EchoRoom {
  let currentSocket: FakeEventEmitter<SocketEvents> | undefined;

  function answerEvent(event: Schemas['RoomClientEvent']): void {
    if (event.type === 'join') {
      for (const message of room.messages.slice(event.afterSequence)) {
        room.sendEvent({ type: 'message', ...message });
      }
      room.sendEvent({ type: 'ready', booking: room.booking });
    } else if (event.type === 'message') {
      room.sendEvent({ type: 'ack', ...room.storeMessage(event) });
    }
  }

  const room: EchoRoom = {
    booking,
    messages: [],
    urls: [],
    receivedEvents: [],
    isResponsive: true,
    storeMessage({ id, body, sentAt }) {
      if (!room.messages.some((message) => message.id === id)) {
        room.messages.push({ id, body, sentAt, senderRole, sequence: room.messages.length + 1 });
      }
      const sequence = room.messages.findIndex((message) => message.id === id) + 1;
      return { id, result: { status: 'accepted', sequence, sentAt } };
    },
    createSocket(url) {
      const socket = createEventEmitter<SocketEvents>();
      currentSocket = socket;
      room.urls.push(url);
      runAsynchronously(() => socket.emitEvent('open', {}));
      return {
        addEventListener: socket.addEventListener,
        send(text) {
          const event: Schemas['RoomClientEvent'] = JSON.parse(text);
          room.receivedEvents.push(event);
          if (room.isResponsive) {
            runAsynchronously(() => answerEvent(event));
          }
        },
        close() {
          currentSocket = currentSocket === socket ? undefined : currentSocket;
        },
      };
    },
    sendEvent: (event) => currentSocket?.emitEvent('message', { data: JSON.stringify(event) }),
    closeSocket: (code = ABNORMAL_CLOSE_CODE) => currentSocket?.emitEvent('close', { code }),
  };
  return room;
}
