import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  runOnce,
  type Runner,
  type RunnerOptions,
  type TaskList,
} from 'graphile-worker';

import type { Dependencies } from '../dependencies.ts';
import { SERVER_MODULES } from '../modules/index.ts';
import type { QueuedJob } from '../modules/serverModule.ts';

const PERIODIC_JOBS = SERVER_MODULES.flatMap((module) => module.periodicJobs ?? []);
const ALL_JOBS: QueuedJob[] = [
  ...PERIODIC_JOBS,
  ...SERVER_MODULES.flatMap((module) => module.queuedJobs ?? []),
];

function createTaskList(dependencies: Dependencies): TaskList {
  const taskList: TaskList = {};
  for (const job of ALL_JOBS) {
    taskList[job.name] = (payload) =>
      job.run(dependencies, payload).catch((error: unknown) => {
        dependencies.logger.error({ error, job: job.name }, 'job failed');
        // graphile-worker stores the thrown message, and the original can quote user data.
        throw new Error(`job ${job.name} failed; the server log has the error type`);
      });
  }
  return taskList;
}

function createRunnerOptions(dependencies: Dependencies): RunnerOptions {
  return {
    pgPool: dependencies.db.$client,
    taskList: createTaskList(dependencies),
    concurrency: 2,
    noHandleSignals: true,
    logger: new WorkerLogger(() => (level, _message, metadata) => {
      if (level === 'error') {
        dependencies.logger.warn({ error: metadata?.error }, 'job worker error');
      }
    }),
  };
}

export function startWorker(dependencies: Dependencies): Promise<Runner> {
  const cronItems = PERIODIC_JOBS.map(({ name, schedule }) => ({
    task: name,
    match: schedule,
    options: { maxAttempts: 1, jobKey: name },
  }));
  return run({ ...createRunnerOptions(dependencies), parsedCronItems: parseCronItems(cronItems) });
}

/** Runs the jobs that are due and resolves when the queue is empty. */
export function runQueuedJobs(dependencies: Dependencies): Promise<void> {
  return runOnce(createRunnerOptions(dependencies));
}
