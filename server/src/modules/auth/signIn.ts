import { getOnlyRow } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { serializeUser } from '../account/service.ts';
import { users } from '../account/tables.ts';
import { parseIdentifier } from './identifier.ts';
import { consumeCode } from './oneTimeCodes.ts';
import type { SignInResult, Verification } from './schemas.ts';
import { createSession } from './sessions.ts';

/** Exchanges a code for a session. An unknown identifier becomes a member account. */
export async function signIn(
  dependencies: Dependencies,
  verification: Verification,
): Promise<SignInResult> {
  const { db, clock } = dependencies;
  const { country, language, ageBand, consentVersion } = verification;
  const identifier = parseIdentifier(verification.identifier, country);
  await consumeCode(dependencies, identifier, verification.code);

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
      .onConflictDoUpdate({ target: users[identifier.kind], set: consent })
      .returning(),
  );
  return {
    token: await createSession(db, user.id, now),
    user: serializeUser(user),
    serverTime: now.toISOString(),
  };
}
