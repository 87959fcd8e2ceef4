import { and, desc, eq, inArray, type SQL } from 'drizzle-orm';

import { getOnlyRow, type Database, type Queryable } from '../../db/database.ts';
import type { UserRow } from '../account/tables.ts';
import type { AiTurn } from './schemas.ts';
import { aiThreads, aiTurns, type AiTurnRow } from './tables.ts';

export function serializeTurn({ id, body, sentAt, reply }: AiTurnRow): AiTurn {
  return { id, body, sentAt: sentAt.toISOString(), reply };
}

function buildOwnerCondition(db: Queryable, userId: string): SQL {
  const threadIds = db
    .select({ id: aiThreads.id })
    .from(aiThreads)
    .where(eq(aiThreads.userId, userId));
  return inArray(aiTurns.aiThreadId, threadIds);
}

export async function findTurn(
  db: Queryable,
  userId: string,
  turnId: string,
): Promise<AiTurn | null> {
  const [row] = await db
    .select()
    .from(aiTurns)
    .where(and(buildOwnerCondition(db, userId), eq(aiTurns.id, turnId)));
  return row ? serializeTurn(row) : null;
}

/** Returns the latest `maxCount` turns, oldest first. */
export async function listRecentTurns(
  db: Queryable,
  userId: string,
  maxCount: number,
): Promise<AiTurn[]> {
  const rows = await db
    .select()
    .from(aiTurns)
    .where(buildOwnerCondition(db, userId))
    .orderBy(desc(aiTurns.sequence))
    .limit(maxCount);
  return rows.reverse().map(serializeTurn);
}

/** Returns the stored turn, which is an earlier one when a concurrent retry stored `turn.id` first. */
export async function saveTurn(
  db: Database,
  member: UserRow,
  turn: Pick<AiTurnRow, 'id' | 'body' | 'sentAt' | 'reply'>,
): Promise<AiTurn> {
  return db.transaction(async (transaction) => {
    const threadRows = await transaction
      .insert(aiThreads)
      .values({ userId: member.id, country: member.country, createdAt: turn.sentAt })
      .onConflictDoUpdate({ target: aiThreads.userId, set: { country: member.country } })
      .returning();
    const turnRows = await transaction
      .insert(aiTurns)
      .values({ ...turn, aiThreadId: getOnlyRow(threadRows).id })
      // The update changes nothing; it makes `returning` yield the existing row.
      .onConflictDoUpdate({ target: [aiTurns.aiThreadId, aiTurns.id], set: { id: turn.id } })
      .returning();
    return serializeTurn(getOnlyRow(turnRows));
  });
}

export async function deleteThread(db: Queryable, userId: string): Promise<void> {
  await db.delete(aiThreads).where(eq(aiThreads.userId, userId));
}
