import { and, eq, ne } from 'drizzle-orm';

import type { Queryable } from '../../db/database.ts';
import { SINGLETON_RECORD_ID } from '../../shared/records.ts';
import { parseHealthCard } from '../records/data/card.ts';
import type { RecordMutation } from '../records/schemas.ts';
import { records } from '../records/tables.ts';
import { cardCodes } from './tables.ts';

/** Stores the card codes in an upload, also those that lose a conflict. */
export async function registerCardCodes(
  db: Queryable,
  userId: string,
  mutations: RecordMutation[],
): Promise<void> {
  const rows = mutations
    .flatMap((mutation) => parseHealthCard(mutation) ?? [])
    .map(({ cardCode }) => ({ cardCode, userId }));
  if (rows.length > 0) {
    await db.insert(cardCodes).values(rows).onConflictDoNothing();
  }
}

export async function findCurrentCode(db: Queryable, userId: string): Promise<string | undefined> {
  const [record] = await db
    .select()
    .from(records)
    .where(
      and(
        eq(records.userId, userId),
        eq(records.id, SINGLETON_RECORD_ID),
        eq(records.type, 'healthCard'),
      ),
    );
  return record && parseHealthCard(record)?.cardCode;
}

/**
 * True when an account other than `userId` has ever uploaded `cardCode`. Codes are generated
 * offline, so the order of uploads does not prove ownership: a duplicated code works for nobody.
 */
export async function isCodeDuplicated(
  db: Queryable,
  userId: string,
  cardCode: string,
): Promise<boolean> {
  const otherAccountCount = await db.$count(
    cardCodes,
    and(eq(cardCodes.cardCode, cardCode), ne(cardCodes.userId, userId)),
  );
  return otherAccountCount > 0;
}
