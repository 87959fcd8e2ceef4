// "Start again": whoever holds an identifier but not its account's PIN gets the identifier after a delay.
import { eq, lte } from 'drizzle-orm';

import type { Dependencies } from '../../dependencies.ts';
import { createHttpError } from '../../http/errors.ts';
import { addMilliseconds, DAY_MS } from '../../shared/time.ts';
import { users, type UserRow } from '../account/tables.ts';
import { createAuthError } from '../auth/errors.ts';
import { parseIdentifier, type Identifier } from '../auth/identifier.ts';
import { verifyCode } from '../auth/oneTimeCodes.ts';
import { hasPin } from '../auth/pins.ts';
import type { IdentifierProof } from '../auth/schemas.ts';
import { requestDeletion } from './deletion.ts';

const RESET_DELAY_MS = 30 * DAY_MS;

export async function applyDueResets(dependencies: Dependencies): Promise<void> {
  const dueUsers = await dependencies.db
    .select({ id: users.id })
    .from(users)
    .where(lte(users.deletionScheduledFor, dependencies.clock.now()));
  for (const { id } of dueUsers) {
    await requestDeletion(dependencies, id);
  }
}

/** Returns the account that `identifier` opens. A due reset applies first, without waiting for the job. */
export async function findIdentifierOwner(
  dependencies: Dependencies,
  { kind, value }: Identifier,
): Promise<UserRow | undefined> {
  const [user] = await dependencies.db.select().from(users).where(eq(users[kind], value));
  if (user?.deletionScheduledFor && user.deletionScheduledFor <= dependencies.clock.now()) {
    await requestDeletion(dependencies, user.id);
    return undefined;
  }
  return user;
}

/** Returns the time of the deletion. A repeated request keeps the first one's time. */
export async function scheduleAccountReset(
  dependencies: Dependencies,
  proof: IdentifierProof,
): Promise<Date> {
  const { db, clock } = dependencies;
  const identifier = parseIdentifier(proof.identifier, proof.country);
  await verifyCode(dependencies, identifier, proof.code);

  const owner = await findIdentifierOwner(dependencies, identifier);
  if (!owner || !(await hasPin(db, owner.id))) {
    throw createHttpError('not_found', 'identifier has no account with a PIN; sign in instead');
  }
  if (owner.role === 'pro') {
    throw createAuthError(
      'pin_reset_needs_operator',
      "only an operator resets a professional's PIN",
    );
  }
  const deletionScheduledFor =
    owner.deletionScheduledFor ?? addMilliseconds(clock.now(), RESET_DELAY_MS);
  await db.update(users).set({ deletionScheduledFor }).where(eq(users.id, owner.id));
  return deletionScheduledFor;
}
