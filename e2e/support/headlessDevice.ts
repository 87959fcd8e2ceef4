import { randomUUID } from 'node:crypto';

import { createFakePhone } from '@dev/fakes/fakePhone';
import { createFakeStorage } from '@dev/fakes/fakeStorage';

import { createApiClient } from '@/lib/api/client';
import { openEncryptedStorage } from '@/lib/storage/encryptedStorage';
import { syncRecords } from '@/lib/sync/syncRecords';
import { createRecordStore } from '@/stores/recordStore';
import { createValueStore } from '@/stores/valueStore';

/** The app's real storage, API client and sync code, without screens or timers. */
export async function createHeadlessDevice({ apiUrl, token, getServerTime }) {
  const storage = await openEncryptedStorage(createFakeStorage(createFakePhone()), 'account');
  const records = createRecordStore({
    storage,
    values: createValueStore(storage),
    generateUuid: randomUUID,
    getServerTime,
  });
  return {
    records,
    syncThrough: (fetchResponse = fetch) =>
      syncRecords(createApiClient({ apiUrl, token, fetch: fetchResponse }), records.replica),
  };
}
