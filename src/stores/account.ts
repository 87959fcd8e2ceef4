import { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/lib/api/client';
import type { EncryptedStorage } from '@/lib/storage/encryptedStorage';
import { listLocalRecords } from '@/lib/sync/records';
import {
  estimateServerTime,
  sampleServerClock,
  type ServerClockSample,
} from '@/lib/sync/serverClock';
import { syncRecords } from '@/lib/sync/syncRecords';
import type { Services } from '@/services/Services';
import type { Schemas } from '@/types/models';

import type { ConnectionStore } from './connectionStore';
import {
  patchProfile,
  STORED_PROFILE,
  syncProfile,
  type Profile,
  type ProfilePatch,
} from './profileStore';
import { createRecordStore, type RecordStore } from './recordStore';
import { createSyncScheduler, type SyncScheduler } from './syncScheduler';
import { createValueStore, type StoredValue, type ValueStore } from './valueStore';

export const GUEST_ACCOUNT_ID = 'guest';

export const SERVER_CLOCK: StoredValue<ServerClockSample> = {
  key: 'serverClock',
  initialValue: { serverTimeMs: 0, offsetMs: 0 },
};

/** The server's change counters at the last sync. Null until this device has synced once. */
export const SERVER_REVISIONS: StoredValue<Schemas['Revisions'] | null> = {
  key: 'serverRevisions',
  initialValue: null,
};

const RECOVERED_UNREADABLE_COUNT: StoredValue<number> = {
  key: 'recoveredUnreadableCount',
  initialValue: 0,
};

/** The open account's data and connections. Nothing in it outlives the account. */
export interface Account {
  id: string;
  /** True for "continue without an account": there is no token and nothing syncs. */
  isGuest: boolean;
  token: string | null;
  api: ApiClient;
  queryClient: QueryClient;
  values: ValueStore;
  records: RecordStore;
  sync: SyncScheduler;
  unreadableCount: number;
  getProfile(): Profile;
  /** Applies at once, offline too, and uploads with the next sync. */
  updateProfile(patch: ProfilePatch): Promise<void>;
  /** The device time, corrected by the server's clock offset. */
  getServerTime(): Date;
  close(): Promise<void>;
}

interface AccountOptions extends Pick<Account, 'id' | 'token' | 'api'> {
  services: Pick<Services, 'clock' | 'crypto'>;
  connection: ConnectionStore;
  storage: EncryptedStorage;
}

/** Nothing refetches by itself: data costs money, and a sync already reports what changed. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function createAccount({
  id,
  token,
  api,
  services,
  connection,
  storage,
}: AccountOptions): Account {
  const values = createValueStore(storage);
  const queryClient = createQueryClient();

  function getServerTime(): Date {
    return estimateServerTime(values.getValue(SERVER_CLOCK), services.clock.now());
  }

  const records = createRecordStore({
    storage,
    values,
    getServerTime,
    generateUuid: services.crypto.generateUuid,
  });

  const sync = createSyncScheduler(connection, async () => {
    // A full download brings back the server's copy of a record that was damaged on this device.
    if (storage.unreadableCount > values.getValue(RECOVERED_UNREADABLE_COUNT)) {
      await records.replica.setCursor(0);
      await values.setValue(RECOVERED_UNREADABLE_COUNT, storage.unreadableCount);
    }
    const { serverTime, revisions } = await syncRecords(api, records.replica);
    await values.setValue(SERVER_CLOCK, sampleServerClock(serverTime, services.clock.now()));
    await values.setValue(SERVER_REVISIONS, revisions);
    await syncProfile(api, values, revisions.profile);
  });

  records.subscribe((snapshot) => {
    if (listLocalRecords(snapshot).some((record) => record.syncState === 'pending')) {
      sync.requestSync();
    }
  });

  return {
    id,
    isGuest: id === GUEST_ACCOUNT_ID,
    token,
    api,
    queryClient,
    values,
    records,
    sync,
    unreadableCount: storage.unreadableCount,
    getServerTime,
    getProfile() {
      const stored = values.getValue(STORED_PROFILE);
      if (!stored) {
        throw new Error('account has no stored profile, expected one before activation');
      }
      return stored.profile;
    },
    async updateProfile(patch) {
      await patchProfile(values, patch);
      sync.requestSync();
    },
    async close() {
      sync.stop();
      queryClient.clear();
      await storage.close();
    },
  };
}
