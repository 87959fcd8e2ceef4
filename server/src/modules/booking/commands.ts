import type { Command } from 'commander';
import { eq, isNull } from 'drizzle-orm';

import { CliError, type CliContext } from '../../cli/context.ts';
import type { Queryable } from '../../db/database.ts';
import { COUNTRIES, type Role } from '../../shared/profile.ts';
import { users } from '../account/tables.ts';
import { parseIdentifier, type Identifier } from '../auth/identifier.ts';
import {
  addProfessional,
  suspendProfessional,
  updateProfessional,
  verifyProfessional,
  type ProfessionalFields,
} from './administration.ts';
import { createProfessionalOptions } from './commandOptions.ts';
import { listProfessionalAccounts } from './professionals.ts';
import type { ProfessionalProfile } from './schemas.ts';

const LIST_COLUMNS = [
  'IDENTIFIER',
  'NAME',
  'STATUS',
  'SPECIALTY',
  'COUNTRIES',
  'TOPICS',
  'LANGUAGES',
];

const CONFLICT_INSTRUCTIONS: Record<Role, string> = {
  member: [
    'A member account is never converted. Either:',
    '- add her under another e-mail address or number, which keeps her member account; or',
    '- ask her to delete that account in the app (Me > Delete my account), which erases its records and frees the identifier at once, then run this command again before she signs in.',
  ].join('\n'),
  pro: 'Use "pros update" to change it.',
};

/** Togo and Burkina Faso share a number length, so a national number could name two people. */
function parseFullIdentifier(input: string): Identifier {
  if (!/@|^\s*\+/.test(input)) {
    throw new CliError(
      `identifier "${input}" is neither an e-mail address nor a number that starts with +`,
    );
  }
  return parseIdentifier(input, COUNTRIES[0]);
}

async function getProfileByIdentifier(db: Queryable, input: string): Promise<ProfessionalProfile> {
  const { kind, value } = parseFullIdentifier(input);
  const [account] = await listProfessionalAccounts(db, eq(users[kind], value));
  if (!account) {
    throw new CliError(`no professional has identifier "${value}"`);
  }
  return account.profile;
}

async function runAdd(
  context: CliContext,
  input: string,
  fields: ProfessionalFields,
): Promise<void> {
  const identifier = parseFullIdentifier(input);
  const db = await context.getDatabase();
  const [existing] = await db
    .select()
    .from(users)
    .where(eq(users[identifier.kind], identifier.value));
  // A member's account is never converted: it holds her own health records.
  if (existing) {
    throw new CliError(
      `identifier "${identifier.value}" already belongs to an account with role "${existing.role}". ${CONFLICT_INSTRUCTIONS[existing.role]}`,
    );
  }
  await addProfessional(db, identifier, fields, context.clock.now());
  context.printLine(
    `Added ${fields.displayName}, unverified. Next: pros verify ${identifier.value}`,
  );
}

async function runList({ getDatabase, printLine }: CliContext): Promise<void> {
  const accounts = await listProfessionalAccounts(
    await getDatabase(),
    isNull(users.deletionRequestedAt),
  );
  printLine(LIST_COLUMNS.join('\t'));
  for (const { user, profile } of accounts) {
    const { displayName, status, specialty, countries, topics, languages } = profile;
    const lists = [countries, topics, languages].map((values) => values.join(','));
    printLine([user.email ?? user.phone, displayName, status, specialty, ...lists].join('\t'));
  }
}

async function runUpdate(
  context: CliContext,
  input: string,
  changes: Partial<ProfessionalFields>,
): Promise<void> {
  if (Object.keys(changes).length === 0) {
    throw new CliError('no option given, expected at least one field to change');
  }
  const db = await context.getDatabase();
  const profile = { ...(await getProfileByIdentifier(db, input)), ...changes };
  await updateProfessional(db, profile.id, profile, context.clock.now());
  context.printLine(`Updated ${profile.displayName}.`);
}

async function runVerify(context: CliContext, input: string): Promise<void> {
  const db = await context.getDatabase();
  const { id, displayName } = await getProfileByIdentifier(db, input);
  await verifyProfessional(db, id);
  context.printLine(`Verified ${displayName}.`);
}

async function runSuspend(context: CliContext, input: string): Promise<void> {
  const db = await context.getDatabase();
  const { id, displayName } = await getProfileByIdentifier(db, input);
  await suspendProfessional(db, id, context.clock.now());
  context.printLine(
    `Suspended ${displayName}. Open bookings are cancelled and upcoming slots removed.`,
  );
}

export function registerProfessionalCommands(program: Command, context: CliContext): void {
  const group = program.command('pros').description('manage health professionals');

  function addAccountCommand(name: string, description: string): Command {
    return group
      .command(name)
      .description(description)
      .argument('<identifier>', 'sign-in e-mail address, or phone number with its + prefix');
  }

  const add = addAccountCommand('add', 'create an unverified professional');
  createProfessionalOptions().forEach((option) => add.addOption(option.makeOptionMandatory()));
  add.action((input, fields) => runAdd(context, input, fields));

  const update = addAccountCommand(
    'update',
    'change fields; cancels open bookings in removed countries',
  );
  createProfessionalOptions().forEach((option) => update.addOption(option));
  update.action((input, changes) => runUpdate(context, input, changes));

  const verify = addAccountCommand('verify', 'allow slots and bookings; also ends a suspension');
  verify.action((input) => runVerify(context, input));

  const suspend = addAccountCommand('suspend', 'cancel open bookings, remove slots and end access');
  suspend.action((input) => runSuspend(context, input));

  const list = group.command('list').description('print every professional, tab-separated');
  list.action(() => runList(context));
}
