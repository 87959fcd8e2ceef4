import { and, eq, inArray, isNotNull } from 'drizzle-orm';

import type { Queryable } from '../../db/database.ts';
import { buildCardSummary, type CardSummary } from '../../shared/cardSummary.ts';
import { getUser } from '../account/service.ts';
import { createBookingError } from '../booking/errors.ts';
import { findProfessionalProfile } from '../booking/professionals.ts';
import { CARD_DATA_SCHEMAS } from '../records/data/card.ts';
import { PREGNANCY_DATA_SCHEMAS } from '../records/data/pregnancy.ts';
import { records } from '../records/tables.ts';
import { recordAccess } from './accesses.ts';
import { createCardError } from './errors.ts';
import { findActiveShare } from './shares.ts';
import { cardShares } from './tables.ts';

async function readCardSummary(db: Queryable, memberId: string): Promise<CardSummary> {
  const rows = await db
    .select()
    .from(records)
    .where(
      and(
        eq(records.userId, memberId),
        inArray(records.type, ['pregnancy', 'visit', 'healthProfile']),
        isNotNull(records.data),
      ),
    );
  const pregnancies = rows
    .filter(({ type }) => type === 'pregnancy')
    .map(({ id, data }) => ({ ...PREGNANCY_DATA_SCHEMAS.pregnancy.parse(data), id }));
  const visits = rows
    .filter(({ type }) => type === 'visit')
    .map(({ data }) => PREGNANCY_DATA_SCHEMAS.visit.parse(data));
  const [healthProfile] = rows
    .filter(({ type }) => type === 'healthProfile')
    .map(({ data }) => CARD_DATA_SCHEMAS.healthProfile.parse(data));
  return buildCardSummary(pregnancies, visits, healthProfile);
}

/** The access is stored before the summary is read, so no summary leaves without a list entry. */
export async function lookUpCard(
  db: Queryable,
  proId: string,
  cardCode: string,
  now: Date,
): Promise<CardSummary> {
  const professional = await findProfessionalProfile(db, proId);
  if (professional?.status !== 'verified') {
    throw createBookingError('professional_not_verified', 'caller is not a verified professional');
  }
  const share = await findActiveShare(db, eq(cardShares.cardCode, cardCode), now);
  // A share request that was in flight during an account deletion can outlive `revokeCard`.
  if (!share || (await getUser(db, share.memberId)).deletionRequestedAt) {
    throw createCardError('card_not_shared', 'cardCode matches no shared card');
  }
  await recordAccess(db, {
    memberId: share.memberId,
    proId,
    specialty: professional.specialty,
    shareExpiresAt: share.expiresAt,
    accessedAt: now,
  });
  return readCardSummary(db, share.memberId);
}
