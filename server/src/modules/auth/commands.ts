import type { Command } from 'commander';
import { and, eq, or } from 'drizzle-orm';

import { CliError, type CliContext } from '../../cli/context.ts';
import type { Database } from '../../db/database.ts';
import { users } from '../account/tables.ts';
import { pins, sessions } from './tables.ts';

/** Members are excluded: an operator cannot tell a member from a relative who holds her SIM. */
async function resetProfessionalPin(db: Database, identifier: string): Promise<void> {
  const value = identifier.replace(/\s/g, '').toLowerCase();
  const [professional] = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.role, 'pro'), or(eq(users.email, value), eq(users.phone, value))));
  if (!professional) {
    throw new CliError(`no professional has the identifier "${identifier}"`);
  }
  await db.transaction(async (transaction) => {
    await transaction.delete(pins).where(eq(pins.userId, professional.id));
    await transaction.delete(sessions).where(eq(sessions.userId, professional.id));
  });
}

export function registerAuthCommands(program: Command, context: CliContext): void {
  program
    .command('pin')
    .description("Manage professionals' PINs")
    .command('reset')
    .description("Remove a professional's PIN and sign out their devices")
    .argument('<identifier>', 'e-mail address, or phone number with its calling code')
    .action(async (identifier: string) => {
      await resetProfessionalPin(await context.getDatabase(), identifier);
      context.printLine('PIN removed. The professional can sign in with a one-time code.');
    });
}
