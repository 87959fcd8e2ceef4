import type { Server } from 'node:http';

import type { Command } from 'commander';
import type { z } from 'zod';

import type { CliContext } from '../cli/context.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Route } from '../http/route.ts';

export interface QueuedJob {
  name: string;
  run(dependencies: Dependencies, payload: unknown): Promise<void>;
}

/** Must be idempotent: a run can be skipped or repeated. */
export interface PeriodicJob {
  name: string;
  /** Crontab expression, in UTC. */
  schedule: string;
  run(dependencies: Dependencies): Promise<void>;
}

/** What one feature contributes to the API, the OpenAPI file, the job worker and the CLI. */
export interface ServerModule {
  routes: Route[];
  errorStatuses?: Record<string, number>;
  /** Schemas that no route references but the app needs types for. */
  componentSchemas?: Record<string, z.ZodType>;
  queuedJobs?: QueuedJob[];
  periodicJobs?: PeriodicJob[];
  registerCommands?(program: Command, context: CliContext): void;
  /** Adds a protocol upgrade to the HTTP server before it listens. */
  attach?(httpServer: Server, dependencies: Dependencies): Promise<{ stop(): Promise<void> }>;
}
