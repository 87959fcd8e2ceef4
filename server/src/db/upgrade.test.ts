import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { beforeEach, expect, it } from 'vitest';

import { buildMutation, uploadMutations } from '../../test/recordFactories.ts';
import { setUpTestServer } from '../../test/testServer.ts';
import { validateMutation } from '../modules/records/validateMutation.ts';
import { migrateDatabase } from './migrate.ts';

const server = setUpTestServer();
const FIXTURE_URL = new URL('../../test/fixtures/rowsBeforeChildRecords.sql', import.meta.url);
const FIXTURE_EMAIL = 'afi@example.org';
const FIXTURE_REVISION = 10;

async function applyFirstMigration() {
  const migrationsFolder = await mkdtemp(path.join(tmpdir(), 'karite-migrations-'));
  try {
    await cp(new URL('../../migrations', import.meta.url), migrationsFolder, { recursive: true });
    const journalPath = path.join(migrationsFolder, 'meta/_journal.json');
    const journal = JSON.parse(await readFile(journalPath, 'utf8'));
    await writeFile(
      journalPath,
      JSON.stringify({ ...journal, entries: journal.entries.slice(0, 1) }),
    );
    await migrate(server.db, { migrationsFolder });
  } finally {
    await rm(migrationsFolder, { recursive: true });
  }
}

async function downloadRecords() {
  const member = await server.createUser({ email: FIXTURE_EMAIL });
  return (await member.client.get('/records').query({ cursor: 0 })).body.records;
}

beforeEach(async () => {
  await server.db.$client.query('drop schema public, drizzle cascade; create schema public');
  await applyFirstMigration();
  await server.db.$client.query(await readFile(FIXTURE_URL, 'utf8'));
});

it('serves every record of the first schema unchanged after all migrations', async () => {
  const { rows } = await server.db.$client.query(
    'select type, id, data from records order by revision',
  );

  await migrateDatabase(server.db);

  expect(rows).toHaveLength(7);
  expect(await downloadRecords()).toMatchObject(rows);
});

it('still validates every stored record without dropping a field', async () => {
  await migrateDatabase(server.db);

  const records = await downloadRecords();

  expect(records.map(validateMutation)).toEqual(
    records.map(({ data }) => ({ isValid: true, data })),
  );
});

it('appends a child record to the stored revisions', async () => {
  await migrateDatabase(server.db);
  const member = await server.createUser({ email: FIXTURE_EMAIL });
  const data = {
    birthId: crypto.randomUUID(),
    birthOrder: 1,
    birthDate: '2027-03-19',
    country: 'TG',
    name: null,
  };

  const { cursor } = await uploadMutations(member, buildMutation({ type: 'child', data }));

  expect(cursor).toBe(FIXTURE_REVISION + 1);
});
