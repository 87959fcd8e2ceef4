import { useStore } from 'zustand';

import {
  getSettings,
  listEntities,
  type Entity,
  type RecordSnapshot,
  type RecordType,
  type Settings,
  type SettingsType,
} from '@/lib/sync/records';
import { useAccount } from '@/providers/AccountProvider';

import { useShowError } from './useAction';

export function useRecords<Type extends RecordType>(type: Type): readonly Entity<Type>[] {
  return useStore(useAccount().records, (snapshot) => listEntities(snapshot, type));
}

export function useSettings<Type extends SettingsType>(type: Type): Settings[Type] {
  return useStore(useAccount().records, (snapshot) => getSettings(snapshot, type));
}

/** Returns a function that saves a change of settings and reports a failure. */
export function useSettingsUpdate<Type extends SettingsType>(
  type: Type,
): (patch: Partial<Settings[Type]>) => void {
  const { records } = useAccount();
  const showError = useShowError();
  return (patch) => void records.updateSettings(type, patch).catch(showError);
}

/** Renders again after any record changes. Prefer useRecords for a single type. */
export function useRecordSnapshot(): RecordSnapshot {
  return useStore(useAccount().records);
}
