import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTaskQueue } from '@/lib/createTaskQueue';
import type { EncryptedStorage } from '@/lib/storage/encryptedStorage';

/** Names an encrypted value that belongs to one account on this device and does not sync. */
export interface StoredValue<Value> {
  key: string;
  /** Must be the same object on every read, or components render in a loop. */
  initialValue: Value;
}

export interface ValueStore extends StoreApi<ReadonlyMap<string, unknown>> {
  getValue<Value>(definition: StoredValue<Value>): Value;
  /** Persists the new value, then publishes it. Updates run one at a time. */
  updateValue<Value>(
    definition: StoredValue<Value>,
    getNextValue: (value: Value) => NoInfer<Value>,
  ): Promise<void>;
  setValue<Value>(definition: StoredValue<Value>, value: NoInfer<Value>): Promise<void>;
}

export function createValueStore(storage: EncryptedStorage): ValueStore {
  const store = createStore<ReadonlyMap<string, unknown>>(
    () => new Map(storage.initialEntries.map(({ key, value }) => [key, value])),
  );
  const enqueueTask = createTaskQueue();

  function getValue<Value>({ key, initialValue }: StoredValue<Value>): Value {
    const values = store.getState();
    // Only updateValue writes this key, and it takes the same definition.
    return values.has(key) ? (values.get(key) as Value) : initialValue;
  }

  function updateValue<Value>(
    definition: StoredValue<Value>,
    getNextValue: (value: Value) => Value,
  ): Promise<void> {
    return enqueueTask(async () => {
      const previousValue = getValue(definition);
      const value = getNextValue(previousValue);
      if (value !== previousValue) {
        await storage.writeEntries([{ key: definition.key, value }]);
        store.setState(new Map(store.getState()).set(definition.key, value), true);
      }
    });
  }

  return {
    ...store,
    getValue,
    updateValue,
    setValue: (definition, value) => updateValue(definition, () => value),
  };
}
