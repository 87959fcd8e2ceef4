import { randomUUID } from 'node:crypto';

import { expect, it, onTestFinished } from 'vitest';

import { dropDatabase, ensureDatabase, getDatabaseUrl } from '../../dev/databases.ts';
import { createLogger } from '../logger.ts';
import { users } from '../modules/account/tables.ts';
import { connectDatabase } from './database.ts';
import { migrateDatabase } from './migrate.ts';

const logger = createLogger('silent');

it('migrates an empty database from two instances that start together', async () => {
  const databaseName = `karite_test_${randomUUID()}`;
  const databaseUrl = await ensureDatabase(databaseName);
  const databases = [
    await connectDatabase(databaseUrl, logger),
    await connectDatabase(databaseUrl, logger),
  ];
  onTestFinished(async () => {
    await Promise.all(databases.map((db) => db.$client.end()));
    await dropDatabase(databaseName);
  });

  await Promise.all(databases.map(migrateDatabase));

  expect(await databases[0].select().from(users)).toEqual([]);
});

it('names DATABASE_URL when the connection fails', async () => {
  await expect(connectDatabase(getDatabaseUrl(`missing_${randomUUID()}`), logger)).rejects.toThrow(
    'DATABASE_URL',
  );
});
