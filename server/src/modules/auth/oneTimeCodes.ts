import { randomInt } from 'node:crypto';

import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';

import type { Dependencies } from '../../dependencies.ts';
import { hashWithSecret } from '../../hashing.ts';
import { enforceRateLimit, type RateLimit } from '../../http/rateLimit.ts';
import { CODE_LENGTH, CODE_LIFETIME_MS } from '../../shared/oneTimeCode.ts';
import type { Language } from '../../shared/profile.ts';
import { addMilliseconds, HOUR_MS } from '../../shared/time.ts';
import { createAuthError } from './errors.ts';
import type { Identifier } from './identifier.ts';
import { oneTimeCodes } from './tables.ts';

const MAX_ATTEMPT_COUNT = 5;
const CODES_PER_IDENTIFIER: RateLimit = {
  name: 'codes-per-identifier',
  maxCount: 5,
  windowMs: HOUR_MS,
};

/** Relatives may read these messages, so they say nothing about health. ASCII keeps an SMS to one part. */
const CODE_MESSAGES: Record<Language, { subject: string; formatText(code: string): string }> = {
  fr: {
    subject: 'Votre code',
    formatText: (code) => `${code} est votre code Karite. Il expire dans 10 minutes.`,
  },
  en: {
    subject: 'Your code',
    formatText: (code) => `${code} is your Karite code. It expires in 10 minutes.`,
  },
};

function hashCode(
  { config }: Dependencies,
  identifier: Identifier,
  code: string,
): { identifierHash: string; codeHash: string } {
  return {
    identifierHash: hashWithSecret(config, identifier.value),
    codeHash: hashWithSecret(config, `${identifier.value}:${code}`),
  };
}

async function deliverCode(
  { emailSender, smsSender, logger }: Dependencies,
  identifier: Identifier,
  language: Language,
  code: string,
): Promise<void> {
  const sender = identifier.kind === 'email' ? emailSender : smsSender;
  if (!sender) {
    throw createAuthError(
      'sms_unavailable',
      'no SMS gateway is configured; use an e-mail identifier',
    );
  }
  const { subject, formatText } = CODE_MESSAGES[language];
  try {
    await sender.send({ to: identifier.value, subject, text: formatText(code) });
  } catch (error) {
    logger.error({ error, channel: identifier.kind }, 'code delivery failed');
    throw createAuthError(
      'delivery_failed',
      `the ${identifier.kind} gateway did not accept the message`,
    );
  }
}

/** Sends a new code. It replaces the identifier's previous code only once the gateway accepted it. */
export async function sendCode(
  dependencies: Dependencies,
  identifier: Identifier,
  language: Language,
): Promise<void> {
  const { db, clock } = dependencies;
  await enforceRateLimit(dependencies, CODES_PER_IDENTIFIER, identifier.value);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await deliverCode(dependencies, identifier, language, code);

  const row = {
    ...hashCode(dependencies, identifier, code),
    attemptCount: 0,
    expiresAt: addMilliseconds(clock.now(), CODE_LIFETIME_MS),
  };
  await db
    .insert(oneTimeCodes)
    .values(row)
    .onConflictDoUpdate({ target: oneTimeCodes.identifierHash, set: row });
}

/** Counts an incorrect attempt and leaves a correct code active. Throws `code_expired` or `code_incorrect`. */
export async function verifyCode(
  dependencies: Dependencies,
  identifier: Identifier,
  code: string,
): Promise<void> {
  const { identifierHash, codeHash } = hashCode(dependencies, identifier, code);
  const [activeCode] = await dependencies.db
    .update(oneTimeCodes)
    .set({
      attemptCount: sql`${oneTimeCodes.attemptCount} + (${oneTimeCodes.codeHash} <> ${codeHash})::int`,
    })
    .where(
      and(
        eq(oneTimeCodes.identifierHash, identifierHash),
        gt(oneTimeCodes.expiresAt, dependencies.clock.now()),
        lt(oneTimeCodes.attemptCount, MAX_ATTEMPT_COUNT),
      ),
    )
    .returning();
  if (!activeCode) {
    throw createAuthError('code_expired', 'identifier has no active code; request a new one');
  }
  if (activeCode.codeHash !== codeHash) {
    throw createAuthError('code_incorrect', 'code does not match the active code');
  }
}

/** Deletes a code that passed `verifyCode`. Of simultaneous calls, all but one throw `code_expired`. */
export async function consumeCode(
  dependencies: Dependencies,
  identifier: Identifier,
  code: string,
): Promise<void> {
  const { identifierHash, codeHash } = hashCode(dependencies, identifier, code);
  const deletedRows = await dependencies.db
    .delete(oneTimeCodes)
    .where(
      and(eq(oneTimeCodes.identifierHash, identifierHash), eq(oneTimeCodes.codeHash, codeHash)),
    )
    .returning();
  if (deletedRows.length === 0) {
    throw createAuthError('code_expired', 'code was already used; request a new one');
  }
}

export async function deleteExpiredCodes({ db, clock }: Dependencies): Promise<void> {
  await db.delete(oneTimeCodes).where(lte(oneTimeCodes.expiresAt, clock.now()));
}
