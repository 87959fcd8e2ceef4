import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@/services/Services';

import type { Account } from '../account';
import type { ConnectionStore } from '../connectionStore';
import { createSyncScheduler } from '../syncScheduler';
import type { ValueStore } from '../valueStore';
import { deliverMessages, OUTBOX } from './outbox';
import { deliverNote, isNoteRefusal, PENDING_NOTES } from './pendingNotes';
import { addCachedMessages } from './roomCache';

type OpenRoomStore = StoreApi<{ bookingIds: string[] }>;

const openRoomStores = new WeakMap<Account, OpenRoomStore>();

function getOpenRoomStore(account: Account): OpenRoomStore {
  const store: OpenRoomStore =
    openRoomStores.get(account) ?? createStore(() => ({ bookingIds: [] }));
  openRoomStores.set(account, store);
  return store;
}

/** An open room delivers its own messages and note, until the returned function is called. */
export function registerOpenRoom(account: Account, bookingId: string): Unsubscribe {
  const store = getOpenRoomStore(account);
  store.setState(({ bookingIds }) => ({ bookingIds: [...bookingIds, bookingId] }));
  return () =>
    store.setState(({ bookingIds }) => ({
      bookingIds: bookingIds.filter((id) => id !== bookingId),
    }));
}

export function listUnsentItems(values: ValueStore): { bookingId: string }[] {
  const pendingMessages = values.getValue(OUTBOX).filter(({ pending }) => pending);
  return [...pendingMessages, ...values.getValue(PENDING_NOTES)];
}

function countRejectedMessages(values: ValueStore): number {
  return values.getValue(OUTBOX).filter(({ pending }) => !pending).length;
}

/** Delivers what closed rooms left unsent: now, on reconnect, on foreground and when a room closes. */
export function startPendingDelivery(
  account: Account,
  connection: ConnectionStore,
  onRefusal: (kind: 'message' | 'note') => void,
): Unsubscribe {
  const { values } = account;
  const openRooms = getOpenRoomStore(account);

  async function deliverRoom(bookingId: string): Promise<void> {
    const previousRejectedCount = countRejectedMessages(values);
    await deliverMessages(account, bookingId, (messages) =>
      addCachedMessages(values, bookingId, messages),
    );
    if (countRejectedMessages(values) > previousRejectedCount) {
      onRefusal('message');
    }
    try {
      await deliverNote(account, bookingId);
    } catch (error) {
      if (!isNoteRefusal(error)) {
        throw error;
      }
      onRefusal('note');
    }
  }

  const scheduler = createSyncScheduler(connection, async () => {
    for (const bookingId of new Set(listUnsentItems(values).map((item) => item.bookingId))) {
      if (!openRooms.getState().bookingIds.includes(bookingId)) {
        await deliverRoom(bookingId);
      }
    }
  });
  const unsubscribe = openRooms.subscribe(scheduler.requestSync);
  scheduler.start();

  return () => {
    unsubscribe();
    scheduler.stop();
  };
}
