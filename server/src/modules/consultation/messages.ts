import { and, eq, gt, max } from 'drizzle-orm';

import { getOnlyRow, type Queryable } from '../../db/database.ts';
import { canJoinBooking, getJoinOpeningTime, hasAnyoneJoined } from '../../shared/bookingTimes.ts';
import { MESSAGE_PAGE_SIZE } from '../../shared/consultation.ts';
import { addMilliseconds, HOUR_MS } from '../../shared/time.ts';
import { recordActivity } from '../booking/attendance.ts';
import { lockBooking } from '../booking/locks.ts';
import type { BookingRow } from '../booking/tables.ts';
import { publishNotification } from './notifications.ts';
import type { MessageAck, NewMessage, RoomMessage } from './schemas.ts';
import { roomMessages, type MessageRow } from './tables.ts';

const LATE_DELIVERY_WINDOW_MS = 24 * HOUR_MS;
export const MAX_ROOM_MESSAGE_COUNT = 5000;

type MessageResult = MessageAck['result'];

/** After the end, only a message that was written before the end is accepted, for 24 hours. */
function canAcceptMessage(booking: BookingRow, sentAt: Date, now: Date): boolean {
  const elapsedDeadline =
    booking.deadlineAt && booking.deadlineAt <= now ? booking.deadlineAt : null;
  const endedAt = booking.endedAt ?? elapsedDeadline;
  if (!endedAt) {
    return canJoinBooking(booking, now);
  }
  return (
    hasAnyoneJoined(booking) &&
    sentAt <= endedAt &&
    now < addMilliseconds(endedAt, LATE_DELIVERY_WINDOW_MS)
  );
}

/** A phone's clock can be wrong: no message is dated before the room opened or in the future. */
function clampSentAt(booking: BookingRow, sentAt: Date, now: Date): Date {
  const earliestMs = getJoinOpeningTime(booking.start).getTime();
  return new Date(Math.min(Math.max(sentAt.getTime(), earliestMs), now.getTime()));
}

function createAcceptedResult({ sequence, sentAt }: MessageRow): MessageResult {
  return { status: 'accepted', sequence, sentAt: sentAt.toISOString() };
}

/** The idle timeout counts from the slot's end, so earlier activity needs no write. */
export async function postponeIdleTimeout(
  db: Queryable,
  booking: BookingRow,
  now: Date,
): Promise<void> {
  if (now > booking.end) {
    await recordActivity(db, booking.id, now);
  }
}

/** Resolves after the commit. `senderId` must be a participant. A repeated id gets its first result. */
export async function storeMessage(
  db: Queryable,
  { bookingId, senderId }: { bookingId: string; senderId: string },
  { id, body, sentAt }: NewMessage,
  now: Date,
): Promise<MessageAck> {
  const result = await db.transaction(async (transaction): Promise<MessageResult> => {
    // The row lock makes sequence order equal commit order, so a reader never skips a message.
    const booking = await lockBooking(transaction, bookingId);
    const isInRoom = eq(roomMessages.bookingId, bookingId);

    const [duplicate] = await transaction
      .select()
      .from(roomMessages)
      .where(and(isInRoom, eq(roomMessages.id, id)));
    if (duplicate) {
      return duplicate.senderId === senderId
        ? createAcceptedResult(duplicate)
        : { status: 'rejected', reason: 'id_conflict' };
    }
    if (!canAcceptMessage(booking, new Date(sentAt), now)) {
      return { status: 'rejected', reason: 'room_closed' };
    }

    const { lastSequence } = getOnlyRow(
      await transaction
        .select({ lastSequence: max(roomMessages.sequence) })
        .from(roomMessages)
        .where(isInRoom),
    );
    const sequence = (lastSequence ?? 0) + 1;
    if (sequence > MAX_ROOM_MESSAGE_COUNT) {
      return { status: 'rejected', reason: 'room_full' };
    }

    const storedSentAt = clampSentAt(booking, new Date(sentAt), now);
    const row = { bookingId, sequence, id, senderId, body, sentAt: storedSentAt };
    await transaction.insert(roomMessages).values(row);
    await postponeIdleTimeout(transaction, booking, now);
    await publishNotification(transaction, { type: 'message', bookingId });
    return createAcceptedResult(row);
  });
  return { id, result };
}

export function serializeMessage(row: MessageRow, memberId: string): RoomMessage {
  return {
    id: row.id,
    sequence: row.sequence,
    senderRole: row.senderId === memberId ? 'member' : 'pro',
    body: row.body,
    sentAt: row.sentAt.toISOString(),
  };
}

export async function listMessages(
  db: Queryable,
  booking: BookingRow,
  afterSequence: number,
): Promise<{ messages: RoomMessage[]; hasMore: boolean }> {
  const rows = await db
    .select()
    .from(roomMessages)
    .where(and(eq(roomMessages.bookingId, booking.id), gt(roomMessages.sequence, afterSequence)))
    .orderBy(roomMessages.sequence)
    .limit(MESSAGE_PAGE_SIZE + 1);
  return {
    messages: rows
      .slice(0, MESSAGE_PAGE_SIZE)
      .map((row) => serializeMessage(row, booking.memberId)),
    hasMore: rows.length > MESSAGE_PAGE_SIZE,
  };
}
