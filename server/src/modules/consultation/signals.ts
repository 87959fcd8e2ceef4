import { randomUUID } from 'node:crypto';

import { eq, lte } from 'drizzle-orm';

import type { Queryable } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { canJoinBooking } from '../../shared/bookingTimes.ts';
import { addMilliseconds, MINUTE_MS } from '../../shared/time.ts';
import type { ParticipantBooking } from '../booking/queries.ts';
import type { BookingRow } from '../booking/tables.ts';
import type { CallSignal } from './events.ts';
import { postponeIdleTimeout } from './messages.ts';
import { publishNotification } from './notifications.ts';
import { roomSignals } from './tables.ts';

/** Short, because a signal can hold an IP address. */
const SIGNAL_LIFETIME_MS = MINUTE_MS;

export function canStartCall(booking: BookingRow, now: Date): boolean {
  return booking.mode === 'video' && canJoinBooking(booking, now);
}

export async function publishSignal(
  db: Queryable,
  booking: ParticipantBooking,
  signal: CallSignal,
  now: Date,
): Promise<void> {
  const { id: bookingId, role: senderRole } = booking;
  const signalId = randomUUID();
  const expiresAt = addMilliseconds(now, SIGNAL_LIFETIME_MS);
  await db.insert(roomSignals).values({ id: signalId, bookingId, signal, expiresAt });
  await postponeIdleTimeout(db, booking, now);
  await publishNotification(db, { type: 'signal', bookingId, senderRole, signalId });
}

export async function findSignal(db: Queryable, signalId: string): Promise<CallSignal | undefined> {
  const [row] = await db.select().from(roomSignals).where(eq(roomSignals.id, signalId));
  return row?.signal;
}

export async function deleteExpiredSignals({ db, clock }: Dependencies): Promise<void> {
  await db.delete(roomSignals).where(lte(roomSignals.expiresAt, clock.now()));
}
