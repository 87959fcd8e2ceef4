import { randomUUID } from 'node:crypto';

import { eq, sql } from 'drizzle-orm';

import { getOnlyRow, type Database } from '../src/db/database.ts';
import { sessions } from '../src/modules/auth/tables.ts';
import { roomConnections, roomMessages, roomSignals } from '../src/modules/consultation/tables.ts';
import { SINGLETON_RECORD_ID } from '../src/shared/records.ts';
import { createAuthRequests } from './authRequests.ts';
import { createBookingFactories } from './bookingFactories.ts';
import { buildMutation, uploadMutations } from './recordFactories.ts';
import type { setUpTestServer } from './testServer.ts';

export const CARD_CODE = '34679ACDEFGH';
export const MESSAGE_BODY = 'Mes règles sont très douloureuses';

/** Every other table must be filled by `createUsersWithAllData`, which the purge and export tests use. */
const TABLES_WITHOUT_USER_DATA = [
  'content_items',
  'deleted_account_tokens',
  // These two hold keyed hashes, which hourly jobs remove once they expire.
  'one_time_codes',
  'rate_limits',
];

/** Returns the row count of each table that can hold a user's data, as found in the database's catalog. */
export async function countUserDataRows(db: Database): Promise<Record<string, number>> {
  const { rows } = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const rowCounts: Record<string, number> = {};
  for (const { name } of rows.filter((row) => !TABLES_WITHOUT_USER_DATA.includes(row.name))) {
    rowCounts[name] = await db.$count(sql`${sql.identifier(name)}`);
  }
  return rowCounts;
}

/** Creates a member who has used every feature, and the professional whom she consulted. */
export async function createUsersWithAllData(server: ReturnType<typeof setUpTestServer>) {
  const { db, clock } = server;
  const member = await createAuthRequests(server).createUserWithPin({ displayName: 'Yawavi' });
  const { booking, professional } = await createBookingFactories(server).createStartedBooking({
    member,
  });

  const card = { cardCode: CARD_CODE };
  const cardMutation = buildMutation({
    type: 'healthCard',
    id: SINGLETON_RECORD_ID,
    data: { ...card, nfcWrittenAt: null },
  });
  await uploadMutations(member, buildMutation(), cardMutation);
  await member.client.put('/me/card-share').send(card).expect(200);
  await professional.client.post('/card-lookups').send(card).expect(200);
  await member.client
    .post('/ai/messages')
    .send({ id: randomUUID(), body: MESSAGE_BODY })
    .expect(200);

  const session = getOnlyRow(
    await db.select().from(sessions).where(eq(sessions.userId, member.id)),
  );
  const roomRow = { id: randomUUID(), bookingId: booking.id };
  await db.insert(roomMessages).values({
    ...roomRow,
    sequence: 1,
    senderId: member.id,
    body: MESSAGE_BODY,
    sentAt: clock.now(),
  });
  await db
    .insert(roomConnections)
    .values({ ...roomRow, sessionId: session.id, role: 'member', expiresAt: clock.now() });
  await db.insert(roomSignals).values({ ...roomRow, signal: sql`'{}'`, expiresAt: clock.now() });
  return { member, professional };
}
