import type { Database } from '../db/database.ts';
import type { Clock } from '../shared/time.ts';

export interface CliContext {
  /** Connects on first use, so that `--help` needs no database. */
  getDatabase(): Promise<Database>;
  clock: Clock;
  printLine(line: string): void;
}

/** An operator mistake: the CLI prints the message without a stack and exits with status 1. */
export class CliError extends Error {}
