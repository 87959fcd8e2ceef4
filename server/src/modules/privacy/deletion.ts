import { and, eq, isNull, lte } from 'drizzle-orm';

import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, DAY_MS } from '../../shared/time.ts';
import { users } from '../account/tables.ts';
import { revokeSessionsOfDeletedUser } from '../auth/sessions.ts';
import { cancelBookingsOfUser } from '../booking/cancelBookings.ts';
import { revokeCard } from '../card/shares.ts';

/** Lets the other party see a cancelled booking, and leaves the rest of the 30 days for backups to expire. */
export const PURGE_DELAY_MS = 7 * DAY_MS;

/** Closes the account and frees its identifier. `purgeDeletedUsers` removes its rows later. */
export function requestDeletion({ db, clock }: Dependencies, userId: string): Promise<void> {
  const now = clock.now();
  return db.transaction(async (transaction) => {
    await cancelBookingsOfUser(transaction, userId, now);
    await revokeCard(transaction, userId);
    await revokeSessionsOfDeletedUser(transaction, userId);
    await transaction
      .update(users)
      .set({ deletionRequestedAt: now, deletionScheduledFor: null, phone: null, email: null })
      .where(and(eq(users.id, userId), isNull(users.deletionRequestedAt)));
  });
}

/** Foreign keys delete the user's rows, and unlink a professional from her members' bookings. */
export async function purgeDeletedUsers({ db, clock }: Dependencies): Promise<void> {
  const dueUsers = await db
    .select({ id: users.id })
    .from(users)
    .where(lte(users.deletionRequestedAt, addMilliseconds(clock.now(), -PURGE_DELAY_MS)));
  for (const { id } of dueUsers) {
    await db.delete(users).where(eq(users.id, id));
  }
}
