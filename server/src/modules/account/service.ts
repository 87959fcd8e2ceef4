import { eq, sql } from 'drizzle-orm';

import { getOnlyRow, type Queryable } from '../../db/database.ts';
import type { ProfilePatch, User } from './schemas.ts';
import { users, type UserRow } from './tables.ts';

export function serializeUser(row: UserRow): User {
  const { id, role, country, language, ageBand, displayName, phone, email, profileRevision } = row;
  const createdAt = row.createdAt.toISOString();
  return {
    id,
    role,
    country,
    language,
    ageBand,
    displayName,
    phone,
    email,
    createdAt,
    profileRevision,
  };
}

export async function getUser(db: Queryable, userId: string): Promise<UserRow> {
  return getOnlyRow(await db.select().from(users).where(eq(users.id, userId)));
}

export async function updateProfile(
  db: Queryable,
  userId: string,
  patch: ProfilePatch,
): Promise<UserRow> {
  return getOnlyRow(
    await db
      .update(users)
      .set({ ...patch, profileRevision: sql`${users.profileRevision} + 1` })
      .where(eq(users.id, userId))
      .returning(),
  );
}
