import { eq } from 'drizzle-orm';

import { getOnlyRow, type Queryable } from '../../db/database.ts';
import { users } from '../account/tables.ts';
import { cardCodes } from '../card/tables.ts';
import { parseHealthCard } from './data/card.ts';
import type { RecordMutation } from './schemas.ts';
import { records, type RecordRow } from './tables.ts';

/** Counts records, tombstones and card codes. The batch that reaches it is stored whole. */
export const MAX_ROWS_PER_USER = 10_000;

export async function hasReachedQuota(db: Queryable, userId: string): Promise<boolean> {
  const { recordCount, cardCodeCount } = getOnlyRow(
    await db
      .select({
        recordCount: db.$count(records, eq(records.userId, userId)),
        cardCodeCount: db.$count(cardCodes, eq(cardCodes.userId, userId)),
      })
      .from(users)
      .where(eq(users.id, userId)),
  );
  return recordCount + cardCodeCount >= MAX_ROWS_PER_USER;
}

/** False for an edit or a deletion of `stored`, which a full account can still make. */
export function consumesQuota(mutation: RecordMutation, stored: RecordRow | undefined): boolean {
  if (!stored) {
    return true;
  }
  const card = parseHealthCard(mutation);
  return card !== undefined && card.cardCode !== parseHealthCard(stored)?.cardCode;
}
