import { fileURLToPath } from 'node:url';

import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger as WorkerLogger, runMigrations } from 'graphile-worker';

import type { Database } from './database.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const MIGRATION_LOCK_ID = 1;

/** Applies pending migrations. An advisory lock serializes instances that start together. */
export async function migrateDatabase(db: Database): Promise<void> {
  const lockClient = await db.$client.connect();
  try {
    await lockClient.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: db.$client, logger: new WorkerLogger(() => () => undefined) });
  } finally {
    // Destroying the connection releases the lock.
    lockClient.release(true);
  }
}
