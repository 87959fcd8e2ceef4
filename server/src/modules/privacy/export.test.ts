import { describe, expect, it } from 'vitest';

import { EMAIL } from '../../../test/authRequests.ts';
import {
  CARD_CODE,
  countUserDataRows,
  createUsersWithAllData,
  MESSAGE_BODY,
} from '../../../test/privacyFactories.ts';
import { CYCLE_ENTRY } from '../../../test/recordFactories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { serverExportSchema } from './export.ts';

const server = setUpTestServer();

/** For each table: whose export shows its row, and how. */
const EXPORTED_TABLES = [
  ['users', 'member', { profile: { email: EMAIL } }],
  ['pins', 'member', { hasPin: true }],
  ['sessions', 'member', { sessions: [{ isCurrent: true }] }],
  ['records', 'member', { records: [{ data: CYCLE_ENTRY }, { type: 'healthCard' }] }],
  ['bookings', 'member', { bookings: [{ topic: 'contraception' }] }],
  ['room_messages', 'member', { consultationMessages: [{ body: MESSAGE_BODY }] }],
  ['ai_threads', 'member', { assistantThread: { country: 'TG' } }],
  ['ai_turns', 'member', { assistantThread: { turns: [{ body: MESSAGE_BODY }] } }],
  ['card_codes', 'member', { card: { codes: [CARD_CODE] } }],
  ['card_shares', 'member', { card: { lastShareExpiresAt: expect.any(String) } }],
  ['card_accesses', 'member', { card: { accesses: [{ specialty: 'midwife' }] } }],
  ['professionals', 'professional', { professional: { specialty: 'midwife' } }],
  ['slots', 'professional', { slots: [{ mode: 'chat' }] }],
];

/** Retry and connection state, which expires by itself. */
const TRANSIENT_TABLES = ['record_mutations', 'room_connections', 'room_signals'];

describe('GET /me/export', () => {
  it('accounts for every table of the schema', async () => {
    const tableNames = Object.keys(await countUserDataRows(server.db));

    expect([...EXPORTED_TABLES.map(([name]) => name), ...TRANSIENT_TABLES].sort()).toEqual(
      tableNames.sort(),
    );
  });

  it.each(EXPORTED_TABLES)('includes the table %s for a %s', async (_tableName, role, expected) => {
    const users = await createUsersWithAllData(server);

    expect((await users[role].client.get('/me/export')).body).toMatchObject(expected);
  });

  it('has exactly the documented fields', async () => {
    const { member } = await createUsersWithAllData(server);

    const { body } = await member.client.get('/me/export');

    expect(serverExportSchema.parse(body)).toEqual(body);
  });

  it("gives a professional none of a member's data", async () => {
    const { member, professional } = await createUsersWithAllData(server);

    const { text } = await professional.client.get('/me/export').expect(200);

    expect(text).not.toMatch(
      new RegExp([member.id, member.displayName, MESSAGE_BODY, CARD_CODE].join('|')),
    );
  });
});
