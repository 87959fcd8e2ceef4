import { parseDatabaseUrl } from '../config.ts';
import { connectDatabase, type Database } from '../db/database.ts';
import { migrateDatabase } from '../db/migrate.ts';
import { HttpError } from '../http/errors.ts';
import { createLogger } from '../logger.ts';
import { runEntryPoint } from '../runEntryPoint.ts';
import { systemClock } from '../shared/time.ts';
import { CliError } from './context.ts';
import { createProgram } from './program.ts';

let db: Database | undefined;

async function getDatabase(): Promise<Database> {
  if (!db) {
    db = await connectDatabase(parseDatabaseUrl(process.env), createLogger('warn'));
    await migrateDatabase(db);
  }
  return db;
}

await runEntryPoint(async () => {
  try {
    await createProgram({ getDatabase, clock: systemClock, printLine: console.log }).parseAsync();
  } catch (error) {
    if (!(error instanceof CliError || error instanceof HttpError)) {
      throw error;
    }
    console.error(`error: ${error.message}`);
    process.exitCode = 1;
  } finally {
    await db?.$client.end();
  }
});
