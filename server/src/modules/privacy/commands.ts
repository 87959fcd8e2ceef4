import type { Command } from 'commander';
import { isNotNull, or } from 'drizzle-orm';

import type { CliContext } from '../../cli/context.ts';
import { addMilliseconds } from '../../shared/time.ts';
import { users, type UserRow } from '../account/tables.ts';
import { PURGE_DELAY_MS } from './deletion.ts';

function formatDeletion({ id, role, deletionRequestedAt, deletionScheduledFor }: UserRow): string {
  if (!deletionRequestedAt) {
    return `${id}  ${role}  forgotten PIN, deletion on ${deletionScheduledFor?.toISOString()} unless cancelled`;
  }
  const purgeAt = addMilliseconds(deletionRequestedAt, PURGE_DELAY_MS);
  return `${id}  ${role}  requested ${deletionRequestedAt.toISOString()}, purge on ${purgeAt.toISOString()}`;
}

export function registerPrivacyCommands(program: Command, context: CliContext): void {
  program
    .command('deletions')
    .description('Inspect account deletions')
    .command('list')
    .description('List the accounts that await deletion or purge')
    .action(async () => {
      const db = await context.getDatabase();
      const rows = await db
        .select()
        .from(users)
        .where(or(isNotNull(users.deletionRequestedAt), isNotNull(users.deletionScheduledFor)))
        .orderBy(users.deletionRequestedAt, users.deletionScheduledFor);
      context.printLine(rows.map(formatDeletion).join('\n') || 'No pending deletions.');
    });
}
