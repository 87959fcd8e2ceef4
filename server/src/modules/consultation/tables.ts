// Drizzle cannot declare triggers. The migration `consultation_rooms_constraints` adds the one that
// publishes a `presence` notification when a row of `room_connections` appears or disappears.
import {
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { INSTANT } from '../../db/columns.ts';
import { ROLES } from '../../shared/profile.ts';
import { users } from '../account/tables.ts';
import { sessions } from '../auth/tables.ts';
import { bookings } from '../booking/tables.ts';
import type { CallSignal } from './events.ts';

const bookingReference = {
  bookingId: uuid()
    .notNull()
    .references(() => bookings.id, { onDelete: 'cascade' }),
};

export const roomMessages = pgTable(
  'room_messages',
  {
    ...bookingReference,
    /** 1, 2, 3... within the booking, in commit order. */
    sequence: integer().notNull(),
    /** Chosen by the app, so that a resent message is stored once. */
    id: uuid().notNull(),
    /** Null after the professional's purge. The member's purge deletes the booking. */
    senderId: uuid().references(() => users.id, { onDelete: 'set null' }),
    body: text().notNull(),
    sentAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.bookingId, table.sequence] }),
    unique('room_messages_booking_id_id_unique').on(table.bookingId, table.id),
    index('room_messages_sender_id_index').on(table.senderId),
  ],
);

/** One row per open socket, on any instance. Revoking a session deletes its rows. */
export const roomConnections = pgTable(
  'room_connections',
  {
    id: uuid().primaryKey(),
    ...bookingReference,
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    role: text({ enum: ROLES }).notNull(),
    /** Renewed by each heartbeat, so the rows of a crashed instance expire. */
    expiresAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    unique('room_connections_session_id_booking_id_unique').on(table.sessionId, table.bookingId),
    index('room_connections_booking_id_index').on(table.bookingId),
  ],
);

/** Carries a call signal between instances: a session description exceeds NOTIFY's 8,000 bytes. */
export const roomSignals = pgTable(
  'room_signals',
  {
    id: uuid().primaryKey(),
    ...bookingReference,
    signal: jsonb().$type<CallSignal>().notNull(),
    expiresAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index('room_signals_booking_id_index').on(table.bookingId)],
);

export type MessageRow = typeof roomMessages.$inferSelect;
