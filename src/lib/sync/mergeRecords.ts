import type { Schemas } from '@/types/models';

import { findLocalRecord, type LocalRecord, type RecordSnapshot } from './records';

/** A synced record has no mutation to retry. */
const NO_MUTATION_ID = '';

function markSynced(record: Schemas['ServerRecord']): LocalRecord {
  return { ...record, mutationId: NO_MUTATION_ID, syncState: 'synced' };
}

/** Returns the records to store after a download. */
export function mergeDownloadedRecords(
  snapshot: RecordSnapshot,
  downloaded: Schemas['ServerRecord'][],
): LocalRecord[] {
  return downloaded
    .filter((record) => {
      const local = findLocalRecord(snapshot, record);
      // A pending edit is settled by its upload, whose result carries the winning version.
      return (
        !local ||
        local.syncState === 'synced' ||
        (local.syncState === 'rejected' && record.updatedAt > local.updatedAt)
      );
    })
    .map(markSynced);
}

/** Returns the records to store after an upload. A record edited in the meantime stays pending. */
export function mergeUploadResults(
  snapshot: RecordSnapshot,
  uploaded: LocalRecord[],
  results: Schemas['MutationResult'][],
): LocalRecord[] {
  return uploaded.flatMap((record): LocalRecord[] => {
    const result = results.find(({ mutationId }) => mutationId === record.mutationId);
    if (!result || findLocalRecord(snapshot, record)?.mutationId !== record.mutationId) {
      return [];
    }
    return [
      result.status === 'rejected'
        ? { ...record, syncState: 'rejected' }
        : markSynced(result.current ?? record),
    ];
  });
}

/** True when the server sent a version older than one that it acknowledged, as after a restore. */
export function containsOutdatedVersion(
  snapshot: RecordSnapshot,
  downloaded: Schemas['ServerRecord'][],
): boolean {
  return downloaded.some((record) => {
    const local = findLocalRecord(snapshot, record);
    // An older `healthCard` can win a conflict, since the server compares the codes.
    return (
      record.type !== 'healthCard' &&
      local?.syncState === 'synced' &&
      record.updatedAt < local.updatedAt
    );
  });
}
