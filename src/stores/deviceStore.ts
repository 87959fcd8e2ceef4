import type { AgeBand, Country, Language } from '@shared/profile';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTaskQueue } from '@/lib/createTaskQueue';
import type { LocalAccount } from '@/lib/privacy/localAccounts';
import { StorageWriteError } from '@/lib/storage/errors';
import { parseEntry, serializeEntry } from '@/lib/storage/format';
import type { Services } from '@/services/Services';

const STORAGE_KEY = 'karite/device';

/** The only unencrypted state: what screens need before an account is open. It holds no health data. */
export interface DeviceState {
  language: Language;
  country: Country | null;
  /** The answer given on Welcome. It moves into the encrypted profile when an account opens. */
  ageBand: AgeBand | null;
  /** The accepted privacy notice. It has no date, which would tell when she began to use the app. */
  consent: { version: number } | null;
  activeAccountId: string | null;
  /** The last session ended with its records kept, so the app starts at Sign-in. */
  hasSessionExpired: boolean;
  localAccounts: LocalAccount[];
}

export interface DeviceStore extends StoreApi<DeviceState> {
  loadState(): Promise<void>;
  updateState(patch: Partial<DeviceState>): Promise<void>;
}

/** A damaged value leads back to Welcome. Each account's data is stored apart and stays whole. */
function parseDeviceState(text: string): Partial<DeviceState> {
  try {
    return parseEntry(text).value as DeviceState;
  } catch {
    return {};
  }
}

export function createDeviceStore({ keyValues, system }: Services): DeviceStore {
  const enqueueTask = createTaskQueue();
  const store = createStore<DeviceState>(() => ({
    language: system.languageCode === 'en' ? 'en' : 'fr',
    country: null,
    ageBand: null,
    consent: null,
    activeAccountId: null,
    hasSessionExpired: false,
    localAccounts: [],
  }));

  return {
    ...store,
    async loadState() {
      const [entry] = await keyValues.readValues([STORAGE_KEY]);
      const text = entry?.[1];
      if (text) {
        store.setState(parseDeviceState(text));
      }
    },
    updateState: (patch) =>
      enqueueTask(async () => {
        const value = { ...store.getState(), ...patch };
        await keyValues
          .writeValues([[STORAGE_KEY, serializeEntry({ key: 'device', value })]])
          .catch((cause: unknown) => {
            throw new StorageWriteError('writing the device state failed', { cause });
          });
        store.setState(value);
      }),
  };
}
