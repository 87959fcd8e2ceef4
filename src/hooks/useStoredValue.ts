import { useStore } from 'zustand';

import { useAccount } from '@/providers/AccountProvider';
import type { StoredValue } from '@/stores/valueStore';

export function useStoredValue<Value>(definition: StoredValue<Value>): Value {
  const { values } = useAccount();
  return useStore(values, () => values.getValue(definition));
}
