import { desc, eq } from 'drizzle-orm';

import type { Queryable } from '../../db/database.ts';
import { users } from '../account/tables.ts';
import type { CardAccess } from './schemas.ts';
import { cardAccesses } from './tables.ts';

export async function recordAccess(
  db: Queryable,
  access: typeof cardAccesses.$inferInsert,
): Promise<void> {
  await db
    .insert(cardAccesses)
    .values(access)
    .onConflictDoUpdate({
      target: [cardAccesses.proId, cardAccesses.memberId, cardAccesses.shareExpiresAt],
      set: { accessedAt: access.accessedAt },
    });
}

/** Newest first. Without `maxCount`, returns all of them. */
export async function listAccesses(
  db: Queryable,
  memberId: string,
  maxCount?: number,
): Promise<CardAccess[]> {
  const query = db
    .select({
      id: cardAccesses.id,
      professionalName: users.displayName,
      specialty: cardAccesses.specialty,
      accessedAt: cardAccesses.accessedAt,
    })
    .from(cardAccesses)
    .leftJoin(users, eq(users.id, cardAccesses.proId))
    .where(eq(cardAccesses.memberId, memberId))
    .orderBy(desc(cardAccesses.accessedAt));
  const rows = await (maxCount === undefined ? query : query.limit(maxCount));
  return rows.map((row) => ({ ...row, accessedAt: row.accessedAt.toISOString() }));
}
