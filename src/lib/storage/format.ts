/** Converts the value stored under `key` from one format version to the next. */
type Migration = (key: string, value: unknown) => unknown;

/** The migration at index N converts version N + 1 to N + 2. Append one for each format change. */
const MIGRATIONS: Migration[] = [];

export interface StoredEntry {
  key: string;
  value: unknown;
}

export function serializeEntry(entry: StoredEntry, migrations = MIGRATIONS): string {
  return JSON.stringify({ formatVersion: migrations.length + 1, ...entry });
}

/** Parses a stored entry and migrates it. Throws for an entry that a newer app wrote. */
export function parseEntry(text: string, migrations = MIGRATIONS): StoredEntry {
  const { formatVersion, key, value }: StoredEntry & { formatVersion: number } = JSON.parse(text);
  const currentVersion = migrations.length + 1;
  if (!(formatVersion <= currentVersion)) {
    throw new RangeError(`formatVersion is ${formatVersion}, expected at most ${currentVersion}`);
  }
  let migratedValue = value;
  for (const migrateValue of migrations.slice(formatVersion - 1)) {
    migratedValue = migrateValue(key, migratedValue);
  }
  return { key, value: migratedValue };
}
