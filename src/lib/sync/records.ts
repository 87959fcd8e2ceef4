import { CYCLE_LENGTH, PERIOD_LENGTH } from '@shared/cycle';

import type { Schemas } from '@/types/models';

export type RecordType = keyof Schemas['RecordDataByType'];
export type RecordData<Type extends RecordType> = Schemas['RecordDataByType'][Type];

/** A record as features see it: its data and its id. */
export type Entity<Type extends RecordType> = RecordData<Type> & { id: string };

/** A write, or a deletion when `data` is null. */
export type RecordChange = {
  [Type in RecordType]: { type: Type; id: string; data: RecordData<Type> | null };
}[RecordType];

/** A record with its sync queue entry. They are one stored value, so they persist together. */
export type LocalRecord = Schemas['RecordMutation'] & {
  syncState: 'pending' | 'synced' | 'rejected';
};

type RecordTable = ReadonlyMap<string, LocalRecord>;

/** An immutable view of an account's records, by type and then id. Unknown types are kept. */
export type RecordSnapshot = ReadonlyMap<string, RecordTable>;

const EMPTY_TABLE: RecordTable = new Map();
const entitiesByTable = new WeakMap<RecordTable, object[]>();

export function putRecords(snapshot: RecordSnapshot, records: LocalRecord[]): RecordSnapshot {
  const changedTables = new Map<string, Map<string, LocalRecord>>();
  for (const record of records) {
    const table = changedTables.get(record.type) ?? new Map(snapshot.get(record.type));
    changedTables.set(record.type, table.set(record.id, record));
  }
  return new Map([...snapshot, ...changedTables]);
}

export function findLocalRecord(
  snapshot: RecordSnapshot,
  { type, id }: { type: string; id: string },
): LocalRecord | undefined {
  return snapshot.get(type)?.get(id);
}

/** Includes tombstones. */
export function listLocalRecords(snapshot: RecordSnapshot): LocalRecord[] {
  return [...snapshot.values()].flatMap((table) => [...table.values()]);
}

/** Leaves out reminders, which the app derives: they are not changes that the user made. */
export function listUserChanges(
  snapshot: RecordSnapshot,
  syncState: LocalRecord['syncState'],
): LocalRecord[] {
  return listLocalRecords(snapshot).filter(
    (record) => record.syncState === syncState && record.type !== 'reminder',
  );
}

/** Returns the same array, in no particular order, until a record of this type changes. */
export function listEntities<Type extends RecordType>(
  snapshot: RecordSnapshot,
  type: Type,
): readonly Entity<Type>[] {
  const table = snapshot.get(type) ?? EMPTY_TABLE;
  const entities =
    entitiesByTable.get(table) ??
    [...table.values()].flatMap(({ id, data }) => (data ? [{ ...data, id }] : []));
  entitiesByTable.set(table, entities);
  // `data` was type-checked when this device wrote it, or validated by the server.
  return entities as Entity<Type>[];
}

/** The record types that exist once per account and have defaults. */
export type Settings = Pick<Schemas['RecordDataByType'], 'cycleSettings' | 'preferences'>;
export type SettingsType = keyof Settings;

const DEFAULT_SETTINGS: Settings = {
  cycleSettings: {
    avgCycleLength: CYCLE_LENGTH.default,
    avgPeriodLength: PERIOD_LENGTH.default,
    remindPeriod: true,
    remindFertile: true,
  },
  preferences: {
    isTrackingEnabled: true,
    remindVisits: true,
    remindBookings: true,
    notificationTopics: [],
  },
};

export function getSettings<Type extends SettingsType>(
  snapshot: RecordSnapshot,
  type: Type,
): Settings[Type] {
  return listEntities(snapshot, type)[0] ?? DEFAULT_SETTINGS[type];
}
