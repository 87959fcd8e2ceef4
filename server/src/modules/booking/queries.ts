import {
  and,
  desc,
  eq,
  getTableColumns,
  inArray,
  isNotNull,
  isNull,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Queryable } from '../../db/database.ts';
import { createHttpError } from '../../http/errors.ts';
import type { Role } from '../../shared/profile.ts';
import { users } from '../account/tables.ts';
import { applyDeadlines } from './deadlines.ts';
import type { Booking, BookingPage } from './schemas.ts';
import { bookings, professionals, type BookingRow } from './tables.ts';

const HISTORY_PAGE_SIZE = 30;
const LIST_ORDER = [desc(bookings.endedAt), desc(bookings.id)];

const memberUsers = alias(users, 'member_users');
const proUsers = alias(users, 'pro_users');

export interface ParticipantBooking extends BookingRow, Pick<Booking, 'member' | 'professional'> {
  /** The part that the requesting user has in this booking. */
  role: Role;
}

interface Participant {
  userId: string;
  role: Role;
}

function matchParticipant({ userId, role }: Participant): SQL {
  return eq(role === 'member' ? bookings.memberId : bookings.proId, userId);
}

/** A member reads her own bookings; a verified professional reads hers within her countries. */
function matchReadableBookings(db: Queryable, userId: string): SQL | undefined {
  const coveredCountries = db
    .select({ country: sql`unnest(${professionals.countries})` })
    .from(professionals)
    .where(and(eq(professionals.id, userId), eq(professionals.verified, true)));
  return or(
    eq(bookings.memberId, userId),
    and(eq(bookings.proId, userId), inArray(bookings.country, coveredCountries)),
  );
}

/** The only query that returns bookings to a user. Open ones come first, then the latest ended. */
export async function selectReadableBookings(
  db: Queryable,
  userId: string,
  condition: SQL | undefined,
  maxRowCount?: number,
): Promise<ParticipantBooking[]> {
  // The limit applies before the joins, so a long history is not joined for each page.
  const readableIds = db
    .select({ id: bookings.id })
    .from(bookings)
    .where(and(condition, matchReadableBookings(db, userId)))
    .orderBy(...LIST_ORDER);
  const rows = await db
    .select({
      ...getTableColumns(bookings),
      member: {
        displayName: memberUsers.displayName,
        ageBand: memberUsers.ageBand,
        language: memberUsers.language,
      },
      professional: { id: professionals.id, specialty: professionals.specialty },
      proUser: { displayName: proUsers.displayName },
    })
    .from(bookings)
    .innerJoin(memberUsers, eq(memberUsers.id, bookings.memberId))
    .leftJoin(proUsers, eq(proUsers.id, bookings.proId))
    .leftJoin(professionals, eq(professionals.id, bookings.proId))
    .where(
      inArray(
        bookings.id,
        maxRowCount === undefined ? readableIds : readableIds.limit(maxRowCount),
      ),
    )
    .orderBy(...LIST_ORDER);
  return rows.map(({ professional, proUser, ...row }) => ({
    ...row,
    professional: professional && proUser && { ...professional, ...proUser },
    role: row.memberId === userId ? 'member' : 'pro',
  }));
}

/** Applies the time rules first. Throws the same `not_found` for an unknown booking and for another person's. */
export async function getParticipantBooking(
  db: Queryable,
  bookingId: string,
  userId: string,
  now: Date,
): Promise<ParticipantBooking> {
  await applyDeadlines(db, eq(bookings.id, bookingId), now);
  const [booking] = await selectReadableBookings(db, userId, eq(bookings.id, bookingId));
  if (!booking) {
    throw createHttpError('not_found', `caller has no booking with id ${bookingId}`);
  }
  return booking;
}

/** The note is a draft that only the professional sees until the consultation is done. */
export function getVisibleNote({ role, state, note }: ParticipantBooking): string | null {
  return role === 'pro' || state === 'done' ? note : null;
}

export function serializeBooking(booking: ParticipantBooking): Booking {
  return {
    id: booking.id,
    slotId: booking.slotId,
    start: booking.start.toISOString(),
    durationMin: booking.durationMin,
    mode: booking.mode,
    topic: booking.topic,
    country: booking.country,
    state: booking.state,
    reason: booking.reason,
    note: getVisibleNote(booking),
    createdAt: booking.createdAt.toISOString(),
    memberJoinedAt: booking.memberJoinedAt?.toISOString() ?? null,
    proJoinedAt: booking.proJoinedAt?.toISOString() ?? null,
    endedAt: booking.endedAt?.toISOString() ?? null,
    professional: booking.professional,
    member: booking.member,
  };
}

function matchEndedBefore(bookingId: string): SQL {
  return sql`(${bookings.endedAt}, ${bookings.id}) < (select ended_at, id from ${bookings} where id = ${bookingId})`;
}

/** One page of ended bookings, latest first. `cursor` is the last id of the previous page. */
export async function listEndedBookings(
  db: Queryable,
  participant: Participant,
  cursor?: string,
): Promise<BookingPage> {
  const condition = and(
    matchParticipant(participant),
    cursor ? matchEndedBefore(cursor) : isNotNull(bookings.endedAt),
  );
  const rows = await selectReadableBookings(
    db,
    participant.userId,
    condition,
    HISTORY_PAGE_SIZE + 1,
  );
  const page = rows.slice(0, HISTORY_PAGE_SIZE).map(serializeBooking);
  const lastId = page.at(-1)?.id ?? null;
  return { bookings: page, historyCursor: rows.length > HISTORY_PAGE_SIZE ? lastId : null };
}

/** Every open booking, which the slot and booking limits bound, and the first page of ended ones. */
export async function listCurrentBookings(
  db: Queryable,
  participant: Participant,
  now: Date,
): Promise<BookingPage> {
  await applyDeadlines(db, matchParticipant(participant), now);
  // One snapshot, so that a booking that ends between the two queries is listed once.
  return db.transaction(
    async (transaction) => {
      const openRows = await selectReadableBookings(
        transaction,
        participant.userId,
        and(matchParticipant(participant), isNull(bookings.endedAt)),
      );
      const history = await listEndedBookings(transaction, participant);
      return { ...history, bookings: [...openRows.map(serializeBooking), ...history.bookings] };
    },
    { isolationLevel: 'repeatable read' },
  );
}
