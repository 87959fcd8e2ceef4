import { sql, type SQL } from 'drizzle-orm';

import { connectDatabase, type Database } from '../src/db/database.ts';
import { createLogger } from '../src/logger.ts';

const DEFAULT_SERVER_URL = 'postgres://postgres:postgres@localhost:5432/';

/** Development and tests use DATABASE_URL's server, but never the database that it names. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_SERVER_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function executeOnServer(statement: SQL): Promise<number> {
  const db = await connectDatabase(
    getDatabaseUrl('postgres'),
    createLogger('silent', process.stderr),
  );
  try {
    return (await db.execute(statement)).rows.length;
  } finally {
    await db.$client.end();
  }
}

/** Creates the database unless it exists, and returns its URL. */
export async function ensureDatabase(
  databaseName: string,
  templateName = 'template0',
): Promise<string> {
  const matchCount = await executeOnServer(
    sql`select from pg_database where datname = ${databaseName}`,
  );
  if (matchCount === 0) {
    await executeOnServer(
      sql`create database ${sql.identifier(databaseName)} template ${sql.identifier(templateName)} encoding 'UTF8'`,
    );
  }
  return getDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await executeOnServer(sql`drop database if exists ${sql.identifier(databaseName)} with (force)`);
}

/** While unavailable, the database refuses connections, as it does during a restart. */
export async function setDatabaseAvailability(
  databaseName: string,
  isAvailable: boolean,
): Promise<void> {
  await executeOnServer(
    sql`alter database ${sql.identifier(databaseName)} allow_connections ${sql.raw(String(isAvailable))}`,
  );
  if (!isAvailable) {
    await executeOnServer(
      sql`select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = ${databaseName}`,
    );
  }
}

/** Deletes every row and queued job, and keeps the schema. */
export async function clearDatabase(db: Database): Promise<void> {
  const { rows } = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const tables = sql.join(
    rows.map(({ name }) => sql.identifier(name)),
    sql`, `,
  );
  await db.execute(sql`truncate ${tables} restart identity`);
  await db.execute(
    sql`select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`,
  );
}
