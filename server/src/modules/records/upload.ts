import { and, eq, inArray, lt, sql } from 'drizzle-orm';

import { getOnlyRow, type Queryable } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, DAY_MS } from '../../shared/time.ts';
import { users } from '../account/tables.ts';
import { registerCardCodes } from '../card/codes.ts';
import { mergeMutations } from './mergeMutations.ts';
import { hasReachedQuota } from './quota.ts';
import type { RecordMutation, UploadResult } from './schemas.ts';
import { recordMutations, records, type RecordRow } from './tables.ts';

/** Equal to the session idle timeout: a device that retries later must sign in again first. */
const MUTATION_RETENTION_MS = 90 * DAY_MS;

async function upsertRecords(db: Queryable, rows: RecordRow[]): Promise<void> {
  await db
    .insert(records)
    .values(rows)
    .onConflictDoUpdate({
      target: [records.userId, records.id, records.type],
      set: {
        data: sql`excluded.data`,
        updatedAt: sql`excluded.updated_at`,
        mutationId: sql`excluded.mutation_id`,
        revision: sql`excluded.revision`,
      },
    });
}

export function uploadRecords(
  { db, clock }: Pick<Dependencies, 'db' | 'clock'>,
  userId: string,
  mutations: RecordMutation[],
): Promise<UploadResult> {
  const recordIds = mutations.map((mutation) => mutation.id);
  const mutationIds = mutations.map((mutation) => mutation.mutationId);

  return db.transaction(async (transaction) => {
    // The row lock makes revisions commit in order, so a cursor never skips a change.
    const { revision } = getOnlyRow(
      await transaction
        .select({ revision: users.recordsRevision })
        .from(users)
        .where(eq(users.id, userId))
        .for('no key update'),
    );
    const storedRecords = await transaction
      .select()
      .from(records)
      .where(and(eq(records.userId, userId), inArray(records.id, recordIds)));
    const storedMutations = await transaction
      .select()
      .from(recordMutations)
      .where(
        and(eq(recordMutations.userId, userId), inArray(recordMutations.mutationId, mutationIds)),
      );

    const merged = mergeMutations({
      userId,
      revision,
      now: clock.now(),
      isQuotaReached: await hasReachedQuota(transaction, userId),
      mutations,
      storedRecords,
      storedMutations,
    });

    if (merged.newMutations.length > 0) {
      await transaction.insert(recordMutations).values(merged.newMutations);
    }
    if (merged.changedRecords.length > 0) {
      await upsertRecords(transaction, merged.changedRecords);
      await transaction
        .update(users)
        .set({ recordsRevision: merged.revision })
        .where(eq(users.id, userId));
    }
    await registerCardCodes(transaction, userId, merged.acceptedMutations);
    return { results: merged.results, previousCursor: revision, cursor: merged.revision };
  });
}

export async function deleteOldMutations({ db, clock }: Dependencies): Promise<void> {
  await db
    .delete(recordMutations)
    .where(lt(recordMutations.createdAt, addMilliseconds(clock.now(), -MUTATION_RETENTION_MS)));
}
