import { getOnlyRow } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { serializeUser } from '../account/service.ts';
import { users } from '../account/tables.ts';
import { findIdentifierOwner } from '../privacy/accountReset.ts';
import { createAuthError } from './errors.ts';
import { parseIdentifier } from './identifier.ts';
import { consumeCode, verifyCode } from './oneTimeCodes.ts';
import { verifyPin } from './pins.ts';
import type { SignInResult, Verification } from './schemas.ts';
import { createSession } from './sessions.ts';

/** Exchanges a code, and the account's PIN if it has one, for a session. An unknown identifier becomes a member. */
export async function signIn(
  dependencies: Dependencies,
  verification: Verification,
): Promise<SignInResult> {
  const { db, clock } = dependencies;
  const { country, language, consentVersion, code, pin, deviceName } = verification;
  const identifier = parseIdentifier(verification.identifier, country);

  // The code is checked first, so that only its recipient learns that the account has a PIN.
  await verifyCode(dependencies, identifier, code);
  const owner = await findIdentifierOwner(dependencies, identifier);
  if (owner) {
    await verifyPin(dependencies, owner.id, pin);
  }
  const ageBand = owner?.ageBand ?? verification.ageBand;
  if (!ageBand) {
    throw createAuthError(
      'account_not_found',
      'identifier has no account; send ageBand to create one',
    );
  }
  await consumeCode(dependencies, identifier, code);

  const now = clock.now();
  const consent = { consentVersion, consentedAt: now };
  const user = getOnlyRow(
    await db
      .insert(users)
      .values({
        role: 'member',
        country,
        language,
        ageBand,
        [identifier.kind]: identifier.value,
        createdAt: now,
        ...consent,
      })
      .onConflictDoUpdate({
        target: users[identifier.kind],
        set: { ...consent, deletionScheduledFor: null },
      })
      .returning(),
  );
  return {
    token: await createSession(db, user.id, now, deviceName),
    user: serializeUser(user),
    serverTime: now.toISOString(),
  };
}
