import { randomUUID } from 'node:crypto';

import type { TestProject } from 'vitest/node';

import { dropDatabase, ensureDatabase } from '../dev/databases.ts';
import { connectDatabase } from '../src/db/database.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { createLogger } from '../src/logger.ts';

declare module 'vitest' {
  interface ProvidedContext {
    templateName: string;
  }
}

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project: TestProject) {
  const templateName = `karite_template_${randomUUID()}`;
  const db = await connectDatabase(await ensureDatabase(templateName), createLogger('silent'));
  await migrateDatabase(db);
  await db.$client.end();
  project.provide('templateName', templateName);
  return () => dropDatabase(templateName);
}
