import { isDeepStrictEqual } from 'node:util';

import { resolveCardConflict } from './data/card.ts';
import { serializeRecord } from './download.ts';
import { consumesQuota, MAX_ROWS_PER_USER } from './quota.ts';
import type { MutationResult, RecordMutation } from './schemas.ts';
import type { RecordMutationRow, RecordRow } from './tables.ts';
import { validateMutation } from './validateMutation.ts';

interface MergeInput {
  userId: string;
  revision: number;
  now: Date;
  isQuotaReached: boolean;
  mutations: RecordMutation[];
  storedRecords: RecordRow[];
  storedMutations: RecordMutationRow[];
}

interface MergeOutput {
  revision: number;
  results: MutationResult[];
  changedRecords: RecordRow[];
  newMutations: RecordMutationRow[];
  /** The applied and superseded mutations, without retries. */
  acceptedMutations: RecordMutation[];
}

function getRecordKey({ type, id }: { type: string; id: string }): string {
  return `${type}/${id}`;
}

/**
 * Clamps a future `updatedAt` to the present. The limit stays above the stored version, so an edit
 * of a version stamped in this same millisecond still wins.
 */
function clampUpdatedAt(updatedAt: string, now: Date, stored: RecordRow | undefined): Date {
  const limitMs = Math.max(now.getTime(), stored ? stored.updatedAt.getTime() + 1 : 0);
  return new Date(Math.min(Date.parse(updatedAt), limitMs));
}

/** The later `updatedAt` wins. The mutation id breaks a tie, whatever the order of arrival. */
function isNewerVersion(candidate: RecordRow, stored: RecordRow): boolean {
  const differenceMs = candidate.updatedAt.getTime() - stored.updatedAt.getTime();
  return differenceMs === 0 ? candidate.mutationId > stored.mutationId : differenceMs > 0;
}

function describeResult(
  { mutationId, ...uploaded }: RecordMutation,
  status: MutationResult['status'],
  stored: RecordRow | undefined,
): MutationResult {
  const current = stored && serializeRecord(stored);
  return isDeepStrictEqual(current, uploaded)
    ? { mutationId, status }
    : { mutationId, status, current };
}

/** Decides the outcome of each mutation, in order, without touching the database. */
export function mergeMutations(input: MergeInput): MergeOutput {
  const { userId, now } = input;
  const recordsByKey = new Map(input.storedRecords.map((row) => [getRecordKey(row), row]));
  const statusByMutationId = new Map(
    input.storedMutations.map((row) => [row.mutationId, row.status]),
  );
  const newMutations: RecordMutationRow[] = [];
  const acceptedMutations: RecordMutation[] = [];
  const results: MutationResult[] = [];
  let { revision } = input;

  for (const mutation of input.mutations) {
    const { mutationId, type, id } = mutation;
    const key = getRecordKey(mutation);
    const stored = recordsByKey.get(key);

    const firstStatus = statusByMutationId.get(mutationId);
    if (firstStatus) {
      results.push(describeResult(mutation, firstStatus, stored));
      continue;
    }
    const validation = validateMutation(mutation);
    if (!validation.isValid) {
      results.push({ mutationId, status: 'rejected', reason: validation.reason });
      continue;
    }
    if (input.isQuotaReached && consumesQuota(mutation, stored)) {
      const reason = `account has reached its quota of ${MAX_ROWS_PER_USER} rows`;
      results.push({ mutationId, status: 'rejected', reason });
      continue;
    }

    const updatedAt = clampUpdatedAt(mutation.updatedAt, now, stored);
    const candidate = {
      userId,
      type,
      id,
      data: validation.data,
      updatedAt,
      mutationId,
      revision: revision + 1,
    };
    const isWinner =
      !stored || (resolveCardConflict(candidate, stored) ?? isNewerVersion(candidate, stored));
    const status = isWinner ? 'applied' : 'superseded';
    if (isWinner) {
      revision = candidate.revision;
      recordsByKey.set(key, candidate);
    }
    statusByMutationId.set(mutationId, status);
    newMutations.push({ userId, mutationId, status, createdAt: now });
    acceptedMutations.push(mutation);
    results.push(describeResult(mutation, status, recordsByKey.get(key)));
  }

  const changedRecords = [...recordsByKey.values()].filter((row) => row.revision > input.revision);
  return { revision, results, changedRecords, newMutations, acceptedMutations };
}
