import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { createRecordingChatModel } from '../../../dev/fakes/recordingChatModel.ts';
import { getReply, listQuestions, postQuestion } from '../../../test/assistantFactories.ts';
import { setUpTestServer, TEST_START_TIME } from '../../../test/testServer.ts';
import { enforceRateLimit } from '../../http/rateLimit.ts';
import { users } from '../account/tables.ts';
import { QUESTION_RATE_LIMIT } from './answerQuestion.ts';
import { exportAiThread } from './export.ts';
import { aiTurns } from './tables.ts';

const server = setUpTestServer();

async function createMemberWithQuestions(...questions: string[]) {
  const member = await server.createUser();
  for (const question of questions) {
    await getReply(member, question);
  }
  return member;
}

describe('POST /ai/messages', () => {
  it.each([
    ['a blank body', { body: '  ' }],
    ['a body over 2,000 characters', { body: 'a'.repeat(2001) }],
    ['NUL', { body: 'a\0' }],
    ['an id that is not a UUID', { id: '1' }],
  ])('rejects %s', async (_description, fields) => {
    const response = await postQuestion(await server.createUser(), 'capote', fields);

    expect(response.status).toBe(400);
  });

  it('needs a session', async () => {
    expect((await postQuestion({ client: server.createClient() }, 'capote')).status).toBe(401);
  });

  it('refuses a professional', async () => {
    expect((await postQuestion(await server.createUser({ role: 'pro' }), 'capote')).status).toBe(
      403,
    );
  });

  it('answers a retry with the first reply', async () => {
    const member = await server.createUser();
    const id = randomUUID();
    const firstReply = await getReply(member, 'capote', { id });
    server.dependencies.chatModel = createRecordingChatModel('Autre réponse.');

    expect(await getReply(member, 'capote', { id })).toEqual(firstReply);
  });

  it('stores concurrent retries once', async () => {
    const member = await server.createUser();
    const id = randomUUID();

    await Promise.all([1, 2, 3].map(() => getReply(member, 'capote', { id })));

    expect(await listQuestions(member)).toEqual(['capote']);
  });

  it("does not return another member's turn for the same id", async () => {
    const id = randomUUID();
    await getReply(await server.createUser(), 'capote', { id });

    const response = await postQuestion(await server.createUser(), 'pilule', { id });

    expect(response.body.body).toBe('pilule');
  });
});

describe('past the rate limit', () => {
  async function createLimitedMember() {
    const member = await server.createUser();
    for (let count = 0; count < QUESTION_RATE_LIMIT.maxCount; count += 1) {
      await enforceRateLimit(server.dependencies, QUESTION_RATE_LIMIT, member.id);
    }
    return member;
  }

  it('refuses a question', async () => {
    const response = await postQuestion(await createLimitedMember(), 'capote');

    expect(response.body.error.code).toBe('rate_limited');
  });

  it('still gives emergency guidance', async () => {
    expect(await getReply(await createLimitedMember(), 'heavy bleeding pregnant')).toMatchObject({
      emergencyCategory: 'pregnancy',
      body: expect.stringContaining('Allez tout de suite'),
    });
  });

  it('still answers another member', async () => {
    await createLimitedMember();

    expect((await postQuestion(await server.createUser(), 'capote')).status).toBe(200);
  });
});

describe('GET /ai/messages', () => {
  it("lists only the caller's turns, oldest first", async () => {
    await createMemberWithQuestions('implant');
    const member = await createMemberWithQuestions('capote', 'pilule');

    expect(await listQuestions(member)).toEqual(['capote', 'pilule']);
  });

  it('sends no turns when the app has the latest one', async () => {
    const member = await createMemberWithQuestions('capote');

    const response = await member.client.get('/ai/messages').query({ lastSentAt: TEST_START_TIME });

    expect(response.body).toEqual({ turns: null });
  });

  it('sends an empty list when another device cleared the thread', async () => {
    const member = await createMemberWithQuestions('capote');
    await member.client.delete('/ai/messages');

    const response = await member.client.get('/ai/messages').query({ lastSentAt: TEST_START_TIME });

    expect(response.body).toEqual({ turns: [] });
  });
});

describe('export and deletion', () => {
  it("deletes only the caller's turns", async () => {
    await createMemberWithQuestions('implant');
    const member = await createMemberWithQuestions('capote');

    await member.client.delete('/ai/messages').expect(204);

    expect(await server.db.select().from(aiTurns)).toMatchObject([{ body: 'implant' }]);
  });

  it('deletes the turns with the account', async () => {
    const member = await createMemberWithQuestions('capote');

    await server.db.delete(users).where(eq(users.id, member.id));

    expect(await server.db.select().from(aiTurns)).toEqual([]);
  });

  it('exports the thread with its replies', async () => {
    const member = await createMemberWithQuestions('capote');

    expect(await exportAiThread(server.db, member.id)).toMatchObject({
      country: member.country,
      createdAt: TEST_START_TIME,
      turns: [{ body: 'capote', reply: { kind: 'noAnswer' } }],
    });
  });
});
