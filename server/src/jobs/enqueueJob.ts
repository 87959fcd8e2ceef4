import { sql } from 'drizzle-orm';

import type { Queryable } from '../db/database.ts';

const MAX_ATTEMPT_COUNT = 8;

/** Queues one of a module's `queuedJobs`. Inside a transaction, the job runs only after the commit. */
export async function enqueueJob(
  db: Queryable,
  jobName: string,
  payload: Record<string, string>,
): Promise<void> {
  await db.execute(
    sql`select graphile_worker.add_job(${jobName}, ${JSON.stringify(payload)}::json, max_attempts => ${MAX_ATTEMPT_COUNT})`,
  );
}
