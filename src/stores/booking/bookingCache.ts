import { readData } from '@/lib/api/client';
import { isAnnouncedBooking, type Booking } from '@/lib/booking/bookings';
import type { Schemas } from '@/types/models';

import type { Account } from '../account';
import type { StoredValue, ValueStore } from '../valueStore';

export type BookingCache = Schemas['BookingList'] & {
  /** Bookings whose answer or cancellation the member has not yet seen. */
  unreadIds: string[];
};

/** The last known list. Revision 0 is an account that never had a booking, so it needs no request. */
export const BOOKING_CACHE: StoredValue<BookingCache> = {
  key: 'bookings',
  initialValue: { revision: 0, bookings: [], historyCursor: null, unreadIds: [] },
};

export const BOOKING_LIST_QUERY_KEY = 'bookingList';

export function findListedBooking(values: ValueStore, bookingId: string): Booking | undefined {
  return values.getValue(BOOKING_CACHE).bookings.find(({ id }) => id === bookingId);
}

function listUnreadIds(cache: BookingCache, bookings: Booking[]): string[] {
  const previousStates = new Map(cache.bookings.map(({ id, state }) => [id, state]));
  return bookings
    .filter(isAnnouncedBooking)
    .filter(({ id, state }) => {
      const hasChanged = previousStates.has(id) && previousStates.get(id) !== state;
      return hasChanged || cache.unreadIds.includes(id);
    })
    .map(({ id }) => id);
}

/** Replaces the cache with the server's list, unless `signal` aborts first. Returns its revision. */
export async function downloadBookings(
  { api, values }: Account,
  signal?: AbortSignal,
): Promise<number> {
  const list = await readData(api.GET('/bookings'));
  if (!signal?.aborted) {
    await values.updateValue(BOOKING_CACHE, (cache) => ({
      ...list,
      unreadIds: listUnreadIds(cache, list.bookings),
    }));
  }
  return list.revision;
}

/** Stores a booking that the server returned in answer to this device's own action. */
export async function storeBooking(
  { values, queryClient }: Account,
  booking: Booking,
): Promise<void> {
  const listQuery = { queryKey: [BOOKING_LIST_QUERY_KEY] };
  // A list requested before the action would overwrite this booking with its previous state.
  await queryClient.cancelQueries(listQuery);
  await values.updateValue(BOOKING_CACHE, (cache) => ({
    ...cache,
    bookings: [booking, ...cache.bookings.filter(({ id }) => id !== booking.id)],
  }));
  void queryClient.invalidateQueries(listQuery);
}

/** Copies a newer state or note into the stored list, if the list has this booking. */
export async function updateListedBooking(account: Account, booking: Booking): Promise<void> {
  const listed = findListedBooking(account.values, booking.id);
  if (listed && (listed.state !== booking.state || listed.note !== booking.note)) {
    await storeBooking(account, booking);
  }
}

export function markBookingRead({ values }: Account, bookingId: string): Promise<void> {
  return values.updateValue(BOOKING_CACHE, (cache) => ({
    ...cache,
    unreadIds: cache.unreadIds.filter((id) => id !== bookingId),
  }));
}
