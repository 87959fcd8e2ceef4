import {
  mergeMessages,
  truncateTranscript,
  type RoomMessage,
  type Transcript,
} from '@/lib/consultation/transcript';
import type { Schemas } from '@/types/models';

import { findListedBooking } from '../booking/bookingCache';
import type { StoredValue, ValueStore } from '../valueStore';

const MAX_ROOM_COUNT = 3;
/** In JSON characters: about 150 messages of usual length. The server has the rest. */
const MAX_TRANSCRIPT_LENGTH = 30_000;

interface CachedRoom extends Transcript {
  booking: Schemas['Booking'];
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
): Transcript & { booking: Schemas['Booking'] | null } {
  const room = findCachedRoom(values, bookingId);
  const listedBooking = findListedBooking(values, bookingId);
  const booking = listedBooking?.endedAt ? listedBooking : (room?.booking ?? listedBooking);
  return {
    booking: booking ?? null,
    messages: room?.messages ?? [],
    omittedCount: room?.omittedCount ?? 0,
  };
}

export function cacheRoom(
  values: ValueStore,
  { booking, ...transcript }: CachedRoom,
): Promise<void> {
  const room = { booking, ...truncateTranscript(transcript, MAX_TRANSCRIPT_LENGTH) };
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
