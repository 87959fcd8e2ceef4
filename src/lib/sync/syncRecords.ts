import { MAX_UPLOAD_BATCH_SIZE } from '@shared/records';

import type { Schemas } from '@/types/models';

import { readData, type ApiClient } from '../api/client';
import {
  containsOutdatedVersion,
  mergeDownloadedRecords,
  mergeUploadResults,
} from './mergeRecords';
import { listLocalRecords, type LocalRecord, type RecordSnapshot } from './records';

/** The device's side of a sync. */
export interface Replica {
  getSnapshot(): RecordSnapshot;
  /** Persists the records that `selectRecords` computes from the latest snapshot. */
  commitRecords(selectRecords: (snapshot: RecordSnapshot) => LocalRecord[]): Promise<void>;
  getCursor(): number;
  setCursor(cursor: number): Promise<void>;
  /** Queues every record for upload with its existing `updatedAt`, and resets the cursor. */
  resetSync(): Promise<void>;
}

interface SyncSummary {
  serverTime: string;
  revisions: Schemas['Revisions'];
}

function getNextBatch(replica: Replica): LocalRecord[] {
  return listLocalRecords(replica.getSnapshot())
    .filter((record) => record.syncState === 'pending')
    .slice(0, MAX_UPLOAD_BATCH_SIZE);
}

async function uploadPendingRecords(api: ApiClient, replica: Replica): Promise<void> {
  for (let batch = getNextBatch(replica); batch.length > 0; batch = getNextBatch(replica)) {
    const mutations = batch.map(({ syncState, ...mutation }) => mutation);
    const upload = await readData(api.PUT('/records', { body: { mutations } }));
    await replica.commitRecords((snapshot) => mergeUploadResults(snapshot, batch, upload.results));

    if (upload.previousCursor < replica.getCursor()) {
      await replica.resetSync();
    } else if (upload.previousCursor === replica.getCursor()) {
      await replica.setCursor(upload.cursor);
    }
  }
}

/** Another device's uploads can move a restored server's cursor past this one's, so versions count too. */
function isFromRestoredBackup(
  page: { cursor: number; records: Schemas['ServerRecord'][] },
  replica: Replica,
): boolean {
  const cursor = replica.getCursor();
  return (
    page.cursor < cursor ||
    (cursor > 0 && containsOutdatedVersion(replica.getSnapshot(), page.records))
  );
}

/**
 * Uploads pending records, then downloads changes. With nothing to do, it makes one request.
 * When the server was restored from a backup, the device uploads everything.
 */
export async function syncRecords(api: ApiClient, replica: Replica): Promise<SyncSummary> {
  while (true) {
    await uploadPendingRecords(api, replica);

    const cursor = replica.getCursor();
    const page = await readData(api.GET('/records', { params: { query: { cursor } } }));
    if (isFromRestoredBackup(page, replica)) {
      await replica.resetSync();
      continue;
    }
    await replica.commitRecords((snapshot) => mergeDownloadedRecords(snapshot, page.records));
    await replica.setCursor(page.cursor);
    if (!page.hasMore) {
      return page;
    }
  }
}
