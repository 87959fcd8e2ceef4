import { Command } from 'commander';

import { SERVER_MODULES } from '../modules/index.ts';
import type { CliContext } from './context.ts';

export function createProgram(context: CliContext, program: Command = new Command()): Command {
  program
    .name('npm run cli --')
    .description('Karité operator commands. DATABASE_URL selects the database.')
    .showHelpAfterError();
  for (const module of SERVER_MODULES) {
    module.registerCommands?.(program, context);
  }
  return program;
}
