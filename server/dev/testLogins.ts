import { eq, like } from 'drizzle-orm';

import { getOnlyRow } from '../src/db/database.ts';
import type { Dependencies } from '../src/dependencies.ts';
import type { User } from '../src/modules/account/schemas.ts';
import { serializeUser } from '../src/modules/account/service.ts';
import { users, type UserRow } from '../src/modules/account/tables.ts';
import type { SignInResult } from '../src/modules/auth/schemas.ts';
import { createSession } from '../src/modules/auth/sessions.ts';

export const TEST_LOGIN_DOMAIN = 'karite.test';

export type UserFields = Partial<UserRow> & { email: string };

/** Returns the user with this e-mail address, creating a Togolese member aged 20-24 by default. */
export async function ensureUser(
  { db, clock }: Dependencies,
  fields: UserFields,
): Promise<UserRow> {
  await db
    .insert(users)
    .values({
      role: 'member',
      country: 'TG',
      language: 'fr',
      ageBand: '20-24',
      createdAt: clock.now(),
      ...fields,
    })
    .onConflictDoNothing();
  return getOnlyRow(await db.select().from(users).where(eq(users.email, fields.email)));
}

export async function signInWithoutCode(
  dependencies: Dependencies,
  fields: UserFields,
): Promise<SignInResult> {
  const user = await ensureUser(dependencies, fields);
  const now = dependencies.clock.now();
  const token = await createSession(dependencies.db, user.id, now);
  return { token, user: serializeUser(user), serverTime: now.toISOString() };
}

export async function listTestLogins({ db }: Dependencies): Promise<User[]> {
  const rows = await db
    .select()
    .from(users)
    .where(like(users.email, `%@${TEST_LOGIN_DOMAIN}`))
    .orderBy(users.role, users.email);
  return rows.map(serializeUser);
}
