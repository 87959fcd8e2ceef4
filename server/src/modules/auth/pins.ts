import { eq } from 'drizzle-orm';

import type { Queryable } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { hashWithSecret } from '../../hashing.ts';
import { getPinDelayMs } from '../../shared/pin.ts';
import { addMilliseconds, SECOND_MS } from '../../shared/time.ts';
import { createAuthError } from './errors.ts';
import type { PinChange } from './schemas.ts';
import { revokeOtherSessions, type Caller } from './sessions.ts';
import { pins } from './tables.ts';

function hashPin({ config }: Dependencies, userId: string, pin: string): string {
  return hashWithSecret(config, `pin:${userId}:${pin}`);
}

export async function hasPin(db: Queryable, userId: string): Promise<boolean> {
  return (await db.$count(pins, eq(pins.userId, userId))) > 0;
}

/** Counts one attempt and returns the consecutive failures. The row lock serializes parallel attempts. */
function recordAttempt(
  dependencies: Dependencies,
  userId: string,
  candidates: string[],
): Promise<number> {
  return dependencies.db.transaction(async (transaction) => {
    const [row] = await transaction
      .select()
      .from(pins)
      .where(eq(pins.userId, userId))
      .for('update');
    if (!row) {
      return 0;
    }
    if (candidates.length === 0) {
      throw createAuthError('pin_required', 'account has a PIN and the request has none');
    }
    const now = dependencies.clock.now();
    if (row.throttledUntil && row.throttledUntil > now) {
      throw createAuthError('pin_throttled', `PIN was incorrect ${row.failureCount} times`, {
        retryAfterSeconds: Math.ceil((row.throttledUntil.getTime() - now.getTime()) / SECOND_MS),
      });
    }

    const isCorrect = candidates.some((pin) => hashPin(dependencies, userId, pin) === row.pinHash);
    const failureCount = isCorrect ? 0 : row.failureCount + 1;
    const delayMs = getPinDelayMs(failureCount);
    await transaction
      .update(pins)
      .set({ failureCount, throttledUntil: delayMs > 0 ? addMilliseconds(now, delayMs) : null })
      .where(eq(pins.userId, userId));
    return failureCount;
  });
}

/** Resolves if the user has no PIN or one of `candidates` is the PIN. Otherwise throws a `pin_*` error. */
export async function verifyPin(
  dependencies: Dependencies,
  userId: string,
  ...candidates: (string | null | undefined)[]
): Promise<void> {
  const givenPins = candidates.filter((pin) => typeof pin === 'string');
  const failureCount = await recordAttempt(dependencies, userId, givenPins);
  if (failureCount > 0) {
    throw createAuthError('pin_incorrect', "PIN does not match the account's PIN", {
      retryAfterSeconds: getPinDelayMs(failureCount) / SECOND_MS,
    });
  }
}

/** Also revokes the other sessions: whoever signed in earlier must now know the new PIN. */
export async function changePin(
  dependencies: Dependencies,
  caller: Caller,
  { currentPin, newPin }: PinChange,
): Promise<void> {
  const { userId } = caller;
  // A retry after a lost response finds `newPin` already stored.
  await verifyPin(dependencies, userId, currentPin, newPin);
  await dependencies.db.transaction(async (transaction) => {
    if (newPin === null) {
      await transaction.delete(pins).where(eq(pins.userId, userId));
    } else {
      const pinHash = hashPin(dependencies, userId, newPin);
      await transaction
        .insert(pins)
        .values({ userId, pinHash })
        .onConflictDoUpdate({ target: pins.userId, set: { pinHash } });
    }
    await revokeOtherSessions(transaction, caller);
  });
}
