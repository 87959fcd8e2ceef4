import { and, eq, isNull } from 'drizzle-orm';

import type { Queryable } from '../../db/database.ts';
import { createHttpError } from '../../http/errors.ts';
import { MAX_OPEN_BOOKING_COUNT } from '../../shared/booking.ts';
import { getRequestDeadline } from '../../shared/bookingTimes.ts';
import { getUser } from '../account/service.ts';
import { applyDeadlines } from './deadlines.ts';
import { createBookingError } from './errors.ts';
import { getAvailableSlot, lockSlotForMember, releaseHold } from './holds.ts';
import { getProfessionalProfile } from './professionals.ts';
import { getParticipantBooking, type ParticipantBooking } from './queries.ts';
import { enqueueRequestAlert } from './requestAlert.ts';
import type { BookingRequest } from './schemas.ts';
import { bookings, slots, type SlotRow } from './tables.ts';
import { incrementBookingsRevision } from './updates.ts';

async function isRetriedRequest(
  transaction: Queryable,
  memberId: string,
  request: BookingRequest,
): Promise<boolean> {
  const [existing] = await transaction.select().from(bookings).where(eq(bookings.id, request.id));
  if (existing && (existing.memberId !== memberId || existing.slotId !== request.slotId)) {
    throw createHttpError('invalid_request', `id: ${request.id} identifies a different request`, {
      field: 'id',
    });
  }
  return existing !== undefined;
}

async function checkServiceOffered(
  transaction: Queryable,
  proId: string,
  { topic, country }: BookingRequest,
): Promise<void> {
  const { topics, countries } = await getProfessionalProfile(transaction, proId);
  if (!topics.includes(topic) || !countries.includes(country)) {
    throw createBookingError(
      'service_not_offered',
      `professional does not offer topic "${topic}" in country "${country}"`,
    );
  }
}

async function checkMemberCanBook(
  transaction: Queryable,
  memberId: string,
  slot: SlotRow,
): Promise<void> {
  // The deletion can commit between this request's authentication and its lock.
  if ((await getUser(transaction, memberId)).deletionRequestedAt) {
    throw createHttpError('unauthorized', 'account is being deleted');
  }
  const openBookings = await transaction
    .select()
    .from(bookings)
    .where(and(eq(bookings.memberId, memberId), isNull(bookings.endedAt)));
  if (openBookings.length >= MAX_OPEN_BOOKING_COUNT) {
    throw createBookingError(
      'booking_limit_reached',
      `member already has ${MAX_OPEN_BOOKING_COUNT} open bookings`,
    );
  }
  if (openBookings.some(({ start, end }) => start < slot.end && slot.start < end)) {
    throw createBookingError(
      'booking_overlap',
      `slot ${slot.id} overlaps an open booking of the member`,
    );
  }
}

/** Creates a requested booking on a slot that is free or that the member holds. */
export async function requestBooking(
  db: Queryable,
  memberId: string,
  request: BookingRequest,
  now: Date,
): Promise<ParticipantBooking> {
  await applyDeadlines(db, eq(bookings.memberId, memberId), now);

  await db.transaction(async (transaction) => {
    await lockSlotForMember(transaction, request.slotId, memberId);
    if (await isRetriedRequest(transaction, memberId, request)) {
      return;
    }
    const slot = await getAvailableSlot(transaction, request.slotId, memberId, now);
    const { proId, start, end, durationMin, mode } = slot;
    await checkServiceOffered(transaction, proId, request);
    await checkMemberCanBook(transaction, memberId, slot);

    await releaseHold(transaction, memberId);
    await transaction
      .update(slots)
      .set({ state: 'held', heldById: null, heldUntil: null })
      .where(eq(slots.id, slot.id));
    await transaction.insert(bookings).values({
      ...request,
      memberId,
      proId,
      start,
      end,
      durationMin,
      mode,
      state: 'requested',
      createdAt: now,
      deadlineAt: getRequestDeadline(start, now),
    });
    await incrementBookingsRevision(transaction, [memberId, proId]);
    await enqueueRequestAlert(transaction, request.id);
  });
  return getParticipantBooking(db, request.id, memberId, now);
}
