import { and, eq, gt, type SQL } from 'drizzle-orm';

import type { Queryable } from '../../db/database.ts';
import { CARD_SHARE_DURATION_MINUTES } from '../../shared/cardSummary.ts';
import { addMilliseconds, MINUTE_MS } from '../../shared/time.ts';
import { listAccesses } from './accesses.ts';
import { findCurrentCode, isCodeDuplicated } from './codes.ts';
import { createCardError } from './errors.ts';
import type { CardSharing } from './schemas.ts';
import { cardShares, type CardShareRow } from './tables.ts';

export const MAX_LISTED_ACCESS_COUNT = 50;

/** Returns the share that matches `condition`, unless it expired or its code was replaced or duplicated. */
export async function findActiveShare(
  db: Queryable,
  condition: SQL,
  now: Date,
): Promise<CardShareRow | undefined> {
  const [share] = await db
    .select()
    .from(cardShares)
    .where(and(condition, gt(cardShares.expiresAt, now)));
  if (!share || share.cardCode !== (await findCurrentCode(db, share.memberId))) {
    return undefined;
  }
  return (await isCodeDuplicated(db, share.memberId, share.cardCode)) ? undefined : share;
}

export async function getSharing(db: Queryable, memberId: string, now: Date): Promise<CardSharing> {
  const share = await findActiveShare(db, eq(cardShares.memberId, memberId), now);
  return {
    sharedUntil: share?.expiresAt.toISOString() ?? null,
    accesses: await listAccesses(db, memberId, MAX_LISTED_ACCESS_COUNT),
  };
}

/** `cardCode` is the code on her screen, which must be the one that the server holds. */
export async function startShare(
  db: Queryable,
  memberId: string,
  cardCode: string,
  now: Date,
): Promise<void> {
  if (cardCode !== (await findCurrentCode(db, memberId))) {
    throw createCardError('card_code_outdated', "cardCode differs from the caller's healthCard");
  }
  if (await isCodeDuplicated(db, memberId, cardCode)) {
    throw createCardError('card_code_duplicated', 'cardCode is not unique and must be replaced');
  }
  const expiresAt = addMilliseconds(now, CARD_SHARE_DURATION_MINUTES * MINUTE_MS);
  await db
    .insert(cardShares)
    .values({ memberId, cardCode, expiresAt })
    .onConflictDoUpdate({ target: cardShares.memberId, set: { cardCode, expiresAt } });
}

/** Ends the member's share window, if she has one. */
export async function revokeCard(db: Queryable, memberId: string): Promise<void> {
  await db.delete(cardShares).where(eq(cardShares.memberId, memberId));
}
