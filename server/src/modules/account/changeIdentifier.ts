import { eq, sql } from 'drizzle-orm';
import pg from 'pg';

import { getOnlyRow } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createAuthError } from '../auth/errors.ts';
import { parseIdentifier } from '../auth/identifier.ts';
import { consumeCode, verifyCode } from '../auth/oneTimeCodes.ts';
import { verifyPin } from '../auth/pins.ts';
import type { IdentifierChange } from '../auth/schemas.ts';
import { findIdentifierOwner } from '../privacy/accountReset.ts';
import { users, type UserRow } from './tables.ts';

const UNIQUE_VIOLATION = '23505';

function isUniqueViolation(error: unknown): boolean {
  const cause = error instanceof Error ? error.cause : undefined;
  return cause instanceof pg.DatabaseError && cause.code === UNIQUE_VIOLATION;
}

/** Makes the new identifier the only one, so that a family number that she gives up opens nothing. */
export async function changeIdentifier(
  dependencies: Dependencies,
  userId: string,
  change: IdentifierChange,
): Promise<UserRow> {
  const identifier = parseIdentifier(change.identifier, change.country);
  const owner = await findIdentifierOwner(dependencies, identifier);
  if (owner?.id === userId) {
    return owner;
  }
  await verifyCode(dependencies, identifier, change.code);
  await verifyPin(dependencies, userId, change.pin);
  await consumeCode(dependencies, identifier, change.code);

  try {
    return getOnlyRow(
      await dependencies.db
        .update(users)
        .set({
          phone: null,
          email: null,
          [identifier.kind]: identifier.value,
          profileRevision: sql`${users.profileRevision} + 1`,
        })
        .where(eq(users.id, userId))
        .returning(),
    );
  } catch (error) {
    if (isUniqueViolation(error)) {
      throw createAuthError('identifier_taken', 'identifier belongs to another account');
    }
    throw error;
  }
}
