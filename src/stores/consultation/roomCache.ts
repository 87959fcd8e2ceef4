import { mergeMessages, takeLatestItems, type RoomMessage } from '@/lib/consultation/transcript';
import type { Schemas } from '@/types/models';

import { BOOKING_CACHE } from '../booking/bookingCache';
import type { StoredValue, ValueStore } from '../valueStore';

const MAX_ROOM_COUNT = 3;
/** In JSON characters: about 150 messages of usual length. The server has the rest. */
const MAX_TRANSCRIPT_LENGTH = 30_000;

interface CachedRoom {
  booking: Schemas['Booking'];
  messages: readonly RoomMessage[];
}

/** The rooms that were opened last, so that they open offline. */
const CACHED_ROOMS: StoredValue<CachedRoom[]> = { key: 'cachedRooms', initialValue: [] };

function findCachedRoom(values: ValueStore, bookingId: string): CachedRoom | undefined {
  return values.getValue(CACHED_ROOMS).find(({ booking }) => booking.id === bookingId);
}

/** What this device knows of a room. The appointment list may have learned that it has ended. */
export function readStoredRoom(
  values: ValueStore,
  bookingId: string,
): { booking: Schemas['Booking'] | null; messages: readonly RoomMessage[] } {
  const room = findCachedRoom(values, bookingId);
  const listedBooking = values.getValue(BOOKING_CACHE).bookings.find(({ id }) => id === bookingId);
  const booking = listedBooking?.endedAt ? listedBooking : (room?.booking ?? listedBooking);
  return { booking: booking ?? null, messages: room?.messages ?? [] };
}

export function cacheRoom(values: ValueStore, { booking, messages }: CachedRoom): Promise<void> {
  const room = { booking, messages: takeLatestItems(messages, MAX_TRANSCRIPT_LENGTH) };
  return values.updateValue(CACHED_ROOMS, (rooms) =>
    [...rooms.filter((other) => other.booking.id !== booking.id), room].slice(-MAX_ROOM_COUNT),
  );
}

export async function addCachedMessages(
  values: ValueStore,
  bookingId: string,
  messages: RoomMessage[],
): Promise<void> {
  const room = findCachedRoom(values, bookingId);
  if (room) {
    await cacheRoom(values, { ...room, messages: mergeMessages(room.messages, messages) });
  }
}

export function deleteCachedRoom(values: ValueStore, bookingId: string): Promise<void> {
  return values.updateValue(CACHED_ROOMS, (rooms) =>
    rooms.filter(({ booking }) => booking.id !== bookingId),
  );
}
