import { and, asc, eq, gt, isNotNull } from 'drizzle-orm';

import type { Queryable } from '../../db/database.ts';
import type { Caller } from '../auth/sessions.ts';
import type { ChangesPage, ServerRecord } from './schemas.ts';
import { records, type RecordRow } from './tables.ts';

/** About 10 KB compressed, which a 2G connection transfers inside the app's timeout. */
const PAGE_SIZE = 200;

export function serializeRecord({ type, id, data, updatedAt }: RecordRow): ServerRecord {
  return { type, id, data, updatedAt: updatedAt.toISOString() };
}

export async function listChanges(
  db: Queryable,
  caller: Caller,
  cursor: number,
): Promise<Pick<ChangesPage, 'records' | 'cursor' | 'hasMore'>> {
  if (cursor >= caller.recordsRevision) {
    return { records: [], cursor: caller.recordsRevision, hasMore: false };
  }
  const rows = await db
    .select()
    .from(records)
    .where(and(eq(records.userId, caller.userId), gt(records.revision, cursor)))
    .orderBy(asc(records.revision))
    .limit(PAGE_SIZE);
  const nextCursor = rows.at(-1)?.revision ?? caller.recordsRevision;
  return {
    records: rows.map(serializeRecord),
    cursor: nextCursor,
    hasMore: nextCursor < caller.recordsRevision,
  };
}

/** Returns the user's records without tombstones. */
export async function listUserRecords(db: Queryable, userId: string): Promise<ServerRecord[]> {
  const rows = await db
    .select()
    .from(records)
    .where(and(eq(records.userId, userId), isNotNull(records.data)))
    .orderBy(asc(records.revision));
  return rows.map(serializeRecord);
}
