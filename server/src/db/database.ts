import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

import { ConfigError } from '../config.ts';
import type { Logger } from '../logger.ts';

const POOL_SIZE = 12;
const CONNECTION_TIMEOUT_MS = 8000;

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database or an open transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

export async function connectDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });

  // Without these listeners, a PostgreSQL restart terminates the process.
  function logConnectionError(error: Error): void {
    logger.warn({ error }, 'database connection lost');
  }
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    const reason = (error instanceof Error && error.message) || 'connection refused';
    throw new ConfigError(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${reason}). Start it, or set DATABASE_URL to its address.`,
    );
  }
  return drizzle({ client: pool, casing: 'snake_case' });
}

/** Returns the row of a statement that always produces one, such as `insert ... returning`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`statement returned ${rows.length} rows, expected 1`);
  }
  return row;
}
