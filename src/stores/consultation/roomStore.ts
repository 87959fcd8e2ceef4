import { MAX_MESSAGE_BATCH_SIZE, MESSAGE_PAGE_SIZE } from '@shared/consultation';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { readData } from '@/lib/api/client';
import { isConnectionError } from '@/lib/api/RequestError';
import type { ServerEvent } from '@/lib/consultation/roomSocket';
import {
  getContiguousSequence,
  mergeMessages,
  type Transcript,
} from '@/lib/consultation/transcript';
import { createTaskQueue } from '@/lib/createTaskQueue';
import type { Unsubscribe } from '@/services/Services';
import type { Schemas } from '@/types/models';

import { updateListedBooking } from '../booking/bookingCache';
import { createCallStore, type CallStore } from './callStore';
import { applyAcks, deliverMessages, enqueueMessage, listPendingMessages } from './outbox';
import { registerOpenRoom } from './pendingDelivery';
import { deliverNote, enqueueNote } from './pendingNotes';
import { createPresenceStore, type PresenceStore } from './presenceStore';
import { cacheRoom, deleteCachedRoom, readStoredRoom } from './roomCache';
import { createRoomConnection, isUnknownRoomError, type RoomContext } from './roomConnection';

interface RoomState extends Transcript {
  booking: Schemas['Booking'] | null;
  /** `closed` means that the room is downloaded and its booking allows no socket. */
  status: 'connecting' | 'connected' | 'disconnected' | 'closed';
  /** Why the last download failed. */
  error: unknown;
}

export interface RoomStore extends StoreApi<RoomState> {
  presence: PresenceStore;
  call: CallStore;
  /** Connects until the returned function is called, which also ends any call. */
  openRoom(): Unsubscribe;
  restartConnection(): void;
  loadEarlierMessages(): Promise<void>;
  /** Resolves when the message is on disk. Delivery follows. */
  sendMessage(body: string): Promise<void>;
  /** Resolves when the note is on disk. Delivery follows. */
  shareNote(text: string): Promise<void>;
  endConsultation(): Promise<void>;
}

/** `onError` receives the failures that no caller awaits. */
export function createRoomStore(
  context: RoomContext,
  onError: (error: unknown) => void,
): RoomStore {
  const { services, account, bookingId } = context;
  const { values } = account;
  const store = createStore<RoomState>(() => ({
    ...readStoredRoom(values, bookingId),
    status: 'connecting',
    error: null,
  }));
  const enqueueNoteTask = createTaskQueue();
  /** The messages sent on the current socket. */
  const sentIds = new Set<string>();
  let ackCount = 0;

  const connection = createRoomConnection(context, {
    getAfterSequence: () => getContiguousSequence(store.getState()),
    hasEnded: () => Boolean(store.getState().booking?.endedAt),
    onPage: ({ booking, messages }) => updateRoom({ booking, messages }),
    onEvent(event) {
      handleEvent(event);
      presence.handleEvent(event);
      if (store.getState().booking?.mode === 'video') {
        call.handleEvent(event);
      }
    },
    async onRoomClosed() {
      store.setState({ status: 'closed', error: null });
      flushNote();
      await deliverMessages(account, bookingId, (messages) => updateRoom({ messages }));
    },
    onDisconnect(error) {
      store.setState({ status: 'disconnected', error });
      presence.reset();
      if (isUnknownRoomError(error)) {
        call.endCall('hang_up');
        deleteCachedRoom(values, bookingId).catch(onError);
      }
    },
  });
  const presence = createPresenceStore(services.clock, connection.sendEvent);
  const call = createCallStore(context, connection.sendEvent, onError);

  function updateRoom(changes: Partial<Pick<RoomState, 'booking' | 'messages'>>): void {
    const previous = store.getState();
    const booking = changes.booking ?? previous.booking;
    const messages = mergeMessages(previous.messages, changes.messages ?? []);
    if (!booking || (booking === previous.booking && messages === previous.messages)) {
      return;
    }
    store.setState({ booking, messages });
    cacheRoom(values, { booking, messages, omittedCount: previous.omittedCount }).catch(onError);
    if (changes.booking) {
      updateListedBooking(account, booking).catch(onError);
    }
    if (booking.endedAt) {
      call.endCall('hang_up');
    }
  }

  /** Few messages are in flight at a time, so a long queue cannot delay heartbeats on a slow link. */
  function flushOutbox(): void {
    if (store.getState().status !== 'connected') {
      return;
    }
    for (const { id, body, sentAt } of listPendingMessages(values, bookingId)) {
      if (!sentIds.has(id) && sentIds.size - ackCount < MAX_MESSAGE_BATCH_SIZE) {
        sentIds.add(id);
        connection.sendEvent({ type: 'message', id, body, sentAt });
      }
    }
  }

  function flushNote(): void {
    enqueueNoteTask(() => deliverNote(account, bookingId)).then(
      (booking) => updateRoom({ booking }),
      (error: unknown) => {
        // The note stays marked as pending, and the next heartbeat or connection sends it.
        if (!isConnectionError(error)) {
          onError(error);
        }
      },
    );
  }

  function handleEvent(event: ServerEvent): void {
    const { booking } = store.getState();
    switch (event.type) {
      case 'ready':
        sentIds.clear();
        ackCount = 0;
        store.setState({ status: 'connected', error: null });
        updateRoom({ booking: event.booking });
        flushOutbox();
        return flushNote();
      case 'message': {
        const { type, ...message } = event;
        return updateRoom({ messages: [message] });
      }
      case 'ack':
        ackCount += 1;
        applyAcks(account, [event], (messages) => updateRoom({ messages })).catch(onError);
        return flushOutbox();
      case 'heartbeat':
        return flushNote();
      case 'note':
        return updateRoom({ booking: booking && { ...booking, note: event.note } });
      case 'booking':
      case 'session_end':
        return updateRoom({ booking: event.booking });
    }
  }

  function openRoom(): Unsubscribe {
    store.setState({ status: 'connecting' });
    const unregisterRoom = registerOpenRoom(account, bookingId);
    const stopConnection = connection.startConnection();
    return () => {
      call.endCall('hang_up');
      stopConnection();
      presence.reset();
      unregisterRoom();
      // Joining, ending and the note change the booking that the other screens show.
      account.sync.requestSync();
    };
  }

  return {
    ...store,
    presence,
    call,
    openRoom,
    restartConnection: connection.restartConnection,
    async loadEarlierMessages() {
      const omittedCount = Math.max(0, store.getState().omittedCount - MESSAGE_PAGE_SIZE);
      const { messages } = await connection.downloadPage(omittedCount);
      store.setState({ omittedCount });
      updateRoom({ messages });
    },
    async sendMessage(body) {
      const sentAt = account.getServerTime().toISOString();
      await enqueueMessage(values, { id: services.crypto.generateUuid(), bookingId, body, sentAt });
      flushOutbox();
    },
    async shareNote(text) {
      await enqueueNote(values, { bookingId, text });
      flushNote();
    },
    async endConsultation() {
      const request = account.api.PATCH('/bookings/{id}', {
        params: { path: { id: bookingId } },
        body: { action: 'done' },
      });
      updateRoom({ booking: await readData(request) });
    },
  };
}
