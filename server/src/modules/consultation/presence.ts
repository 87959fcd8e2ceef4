import { eq, lte, sql } from 'drizzle-orm';

import type { Queryable } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { HEARTBEAT_INTERVAL_MS } from '../../shared/consultation.ts';
import { addMilliseconds } from '../../shared/time.ts';
import { roomConnections } from './tables.ts';

const CONNECTION_LIFETIME_MS = 4 * HEARTBEAT_INTERVAL_MS;

type ConnectionRow = typeof roomConnections.$inferSelect;

/** Replaces the session's previous connection to the room, whose socket is usually half-open. */
export async function registerConnection(
  db: Queryable,
  connection: Omit<ConnectionRow, 'expiresAt'>,
  now: Date,
): Promise<void> {
  const row = { ...connection, expiresAt: addMilliseconds(now, CONNECTION_LIFETIME_MS) };
  await db
    .insert(roomConnections)
    .values(row)
    .onConflictDoUpdate({
      target: [roomConnections.sessionId, roomConnections.bookingId],
      set: row,
    });
}

export function listConnections(db: Queryable, bookingId: string): Promise<ConnectionRow[]> {
  return db
    .select()
    .from(roomConnections)
    .where(eq(roomConnections.bookingId, bookingId))
    .orderBy(roomConnections.id);
}

export async function renewConnections(
  db: Queryable,
  connectionIds: string[],
  now: Date,
): Promise<void> {
  await db
    .update(roomConnections)
    .set({ expiresAt: addMilliseconds(now, CONNECTION_LIFETIME_MS) })
    .where(sql`${roomConnections.id} = any(${sql.param(connectionIds)})`);
}

export async function deleteConnection(db: Queryable, connectionId: string): Promise<void> {
  await db.delete(roomConnections).where(eq(roomConnections.id, connectionId));
}

export async function deleteExpiredConnections({ db, clock }: Dependencies): Promise<void> {
  await db.delete(roomConnections).where(lte(roomConnections.expiresAt, clock.now()));
}
