import { eq, type SQL } from 'drizzle-orm';

import type { Queryable } from '../../db/database.ts';
import { createHttpError } from '../../http/errors.ts';
import { users, type UserRow } from '../account/tables.ts';
import type { ProfessionalProfile } from './schemas.ts';
import { professionals, type ProfessionalRow } from './tables.ts';

interface ProfessionalAccount {
  user: UserRow;
  profile: ProfessionalProfile;
}

function getStatus({ verified, suspendedAt }: ProfessionalRow): ProfessionalProfile['status'] {
  if (verified) {
    return 'verified';
  }
  return suspendedAt ? 'suspended' : 'unverified';
}

export async function listProfessionalAccounts(
  db: Queryable,
  condition: SQL,
): Promise<ProfessionalAccount[]> {
  const rows = await db
    .select({ user: users, professional: professionals })
    .from(professionals)
    .innerJoin(users, eq(users.id, professionals.id))
    .where(condition)
    .orderBy(users.displayName);
  return rows.map(({ user, professional }) => {
    const { id, specialty, topics, countries, languages } = professional;
    const { displayName } = user;
    const status = getStatus(professional);
    return { user, profile: { id, displayName, specialty, topics, countries, languages, status } };
  });
}

export async function findProfessionalProfile(
  db: Queryable,
  userId: string,
): Promise<ProfessionalProfile | null> {
  const [account] = await listProfessionalAccounts(db, eq(professionals.id, userId));
  return account?.profile ?? null;
}

export async function getProfessionalProfile(
  db: Queryable,
  userId: string,
): Promise<ProfessionalProfile> {
  const profile = await findProfessionalProfile(db, userId);
  if (!profile) {
    throw createHttpError('not_found', `user ${userId} has no professional profile`);
  }
  return profile;
}

/** False for a member, and for a professional who is not yet verified or is suspended. */
export async function isVerifiedProfessional(db: Queryable, userId: string): Promise<boolean> {
  return (await findProfessionalProfile(db, userId))?.status === 'verified';
}
