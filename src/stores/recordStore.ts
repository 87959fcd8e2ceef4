import { SINGLETON_RECORD_ID } from '@shared/records';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTaskQueue } from '@/lib/createTaskQueue';
import type { EncryptedStorage } from '@/lib/storage/encryptedStorage';
import {
  findLocalRecord,
  getSettings,
  listLocalRecords,
  putRecords,
  type LocalRecord,
  type RecordChange,
  type RecordData,
  type RecordSnapshot,
  type RecordType,
  type Settings,
  type SettingsType,
} from '@/lib/sync/records';
import { createUpdatedAt } from '@/lib/sync/serverClock';
import type { Replica } from '@/lib/sync/syncRecords';

import type { StoredValue, ValueStore } from './valueStore';

export const RECORD_KEY_PREFIX = 'record/';
const SYNC_CURSOR: StoredValue<number> = { key: 'syncCursor', initialValue: 0 };

/** An account's synced records. Each write persists first, and updates the screen only then. */
export interface RecordStore extends StoreApi<RecordSnapshot> {
  /** Replaces the record with this `id`, or creates one. Returns the id. */
  saveRecord<Type extends RecordType>(
    type: Type,
    entity: RecordData<Type> & { id?: string },
  ): Promise<string>;
  deleteRecord(type: RecordType, id: string): Promise<void>;
  /** Persists several changes in one write. */
  applyChanges(changes: RecordChange[]): Promise<void>;
  updateSettings<Type extends SettingsType>(
    type: Type,
    patch: Partial<Settings[Type]>,
  ): Promise<void>;
  /** Queues the records that the server rejected for another upload. */
  requeueRejectedRecords(): Promise<void>;
  replica: Replica;
}

interface RecordStoreOptions {
  storage: EncryptedStorage;
  values: ValueStore;
  generateUuid(): string;
  getServerTime(): Date;
}

export function readStoredRecords(storage: EncryptedStorage): LocalRecord[] {
  return storage.initialEntries
    .filter(({ key }) => key.startsWith(RECORD_KEY_PREFIX))
    .map(({ value }) => value as LocalRecord);
}

/** Features pass entities, whose `id` is not part of the stored data. */
function omitId({ id, ...data }: Record<string, unknown>): Record<string, unknown> {
  return data;
}

export function createRecordStore({
  storage,
  values,
  generateUuid,
  getServerTime,
}: RecordStoreOptions): RecordStore {
  const store = createStore(() => putRecords(new Map(), readStoredRecords(storage)));
  const enqueueTask = createTaskQueue();

  function commitRecords(
    selectRecords: (snapshot: RecordSnapshot) => LocalRecord[],
  ): Promise<void> {
    return enqueueTask(async () => {
      const records = selectRecords(store.getState());
      if (records.length > 0) {
        await storage.writeEntries(
          records.map((record) => ({
            key: `${RECORD_KEY_PREFIX}${record.type}/${record.id}`,
            value: record,
          })),
        );
        store.setState(putRecords(store.getState(), records), true);
      }
    });
  }

  function createVersion(
    snapshot: RecordSnapshot,
    { type, id, data }: Pick<LocalRecord, 'type' | 'id' | 'data'>,
  ): LocalRecord {
    const updatedAt = createUpdatedAt(
      getServerTime(),
      findLocalRecord(snapshot, { type, id })?.updatedAt,
    );
    return {
      type,
      id,
      data: data && omitId(data),
      updatedAt,
      mutationId: generateUuid(),
      syncState: 'pending',
    };
  }

  function requeueRecords(syncStates: LocalRecord['syncState'][]): Promise<void> {
    return commitRecords((snapshot) =>
      listLocalRecords(snapshot)
        .filter((record) => syncStates.includes(record.syncState))
        .map((record) => ({ ...record, mutationId: generateUuid(), syncState: 'pending' })),
    );
  }

  return {
    ...store,
    async saveRecord(type, entity) {
      const id = entity.id ?? generateUuid();
      await commitRecords((snapshot) => [createVersion(snapshot, { type, id, data: entity })]);
      return id;
    },
    deleteRecord: (type, id) =>
      commitRecords((snapshot) => [createVersion(snapshot, { type, id, data: null })]),
    applyChanges: (changes) =>
      commitRecords((snapshot) => changes.map((change) => createVersion(snapshot, change))),
    updateSettings: (type, patch) =>
      commitRecords((snapshot) => {
        const data = { ...getSettings(snapshot, type), ...patch };
        return [createVersion(snapshot, { type, id: SINGLETON_RECORD_ID, data })];
      }),
    requeueRejectedRecords: () => requeueRecords(['rejected']),
    replica: {
      getSnapshot: store.getState,
      commitRecords,
      getCursor: () => values.getValue(SYNC_CURSOR),
      setCursor: (cursor) => values.setValue(SYNC_CURSOR, cursor),
      async resetSync() {
        await requeueRecords(['synced', 'rejected']);
        await values.setValue(SYNC_CURSOR, 0);
      },
    },
  };
}
