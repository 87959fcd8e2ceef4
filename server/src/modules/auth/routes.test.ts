import { describe, expect, it } from 'vitest';

import { findLastCode } from '../../../dev/fakes/fakeSender.ts';
import { setUpTestServer, TEST_START_TIME } from '../../../test/testServer.ts';
import { DAY_MS, MINUTE_MS } from '../../shared/time.ts';
import { users } from '../account/tables.ts';
import { oneTimeCodes, sessions } from './tables.ts';

const server = setUpTestServer();
const CODE_REQUEST = { identifier: 'afi@example.org', country: 'TG', language: 'fr' };

function requestCode(fields = {}) {
  return server
    .createClient()
    .post('/auth/request-code')
    .send({ ...CODE_REQUEST, ...fields });
}

function verifyCode(fields = {}) {
  const code = findLastCode(server.sentMessages);
  return server
    .createClient()
    .post('/auth/verify')
    .send({ ...CODE_REQUEST, ageBand: '20-24', consentVersion: 1, code, ...fields });
}

function sendIncorrectCodes(attemptCount) {
  const code = findLastCode(server.sentMessages) === '000000' ? '111111' : '000000';
  return Promise.all(Array.from({ length: attemptCount }, () => verifyCode({ code })));
}

describe('POST /auth/request-code', () => {
  it('sends a neutral SMS to the normalized number', async () => {
    await requestCode({ identifier: '90 12 34 56' });

    expect(server.sentMessages).toMatchObject([
      {
        to: '+22890123456',
        text: expect.stringMatching(/^\d{6} est votre code Karite\. Il expire dans 10 minutes\.$/),
      },
    ]);
  });

  it('gives the same answer before and after the account exists', async () => {
    const unknownResponse = await requestCode();
    await verifyCode();

    const knownResponse = await requestCode();

    expect([knownResponse.status, knownResponse.body]).toEqual([
      unknownResponse.status,
      unknownResponse.body,
    ]);
  });

  it('stores neither the code nor the identifier', async () => {
    await requestCode();

    const storedText = JSON.stringify(await server.db.select().from(oneTimeCodes));
    expect(storedText).not.toMatch(new RegExp(`${findLastCode(server.sentMessages)}|afi@`));
  });

  it('answers sms_unavailable without a gateway', async () => {
    server.dependencies.smsSender = null;

    const response = await requestCode({ identifier: '90123456' });

    expect(response.body.error.code).toBe('sms_unavailable');
  });

  it('answers delivery_failed when the sender fails', async () => {
    server.dependencies.emailSender = {
      send: () => Promise.reject(new Error('connection refused')),
    };

    const response = await requestCode();

    expect(response.body.error.code).toBe('delivery_failed');
  });

  it('refuses the sixth request for one identifier in an hour, however it is spelled', async () => {
    await Promise.all(Array.from({ length: 5 }, () => requestCode()));

    const response = await requestCode({ identifier: ' AFI@example.org' });

    expect(response.body.error).toMatchObject({
      code: 'rate_limited',
      retryAfterSeconds: expect.any(Number),
    });
  });
});

describe('POST /auth/verify without ageBand', () => {
  it('opens an existing account', async () => {
    const member = await server.createUser({ email: CODE_REQUEST.identifier });
    await requestCode();

    const response = await verifyCode({ ageBand: undefined });

    expect(response.body.user.id).toBe(member.id);
  });

  it('refuses to create an account', async () => {
    await requestCode();

    const response = await verifyCode({ ageBand: undefined });

    expect(response.body.error.code).toBe('account_not_found');
  });
});

describe('POST /auth/verify', () => {
  it('creates a member with the chosen profile and consent', async () => {
    await requestCode();

    await verifyCode();

    expect(await server.db.select().from(users)).toMatchObject([
      {
        role: 'member',
        country: 'TG',
        ageBand: '20-24',
        consentVersion: 1,
        consentedAt: new Date(TEST_START_TIME),
      },
    ]);
  });

  it("keeps an existing account's profile", async () => {
    const member = await server.createUser({ email: CODE_REQUEST.identifier, ageBand: '25+' });
    await requestCode();

    const response = await verifyCode({ ageBand: '15-19' });

    expect(response.body.user).toMatchObject({ id: member.id, ageBand: '25+' });
  });

  it('accepts a code typed with a space', async () => {
    await requestCode();

    const response = await verifyCode({
      code: findLastCode(server.sentMessages).replace(/^\d{3}/, '$& '),
    });

    expect(response.status).toBe(200);
  });

  it('accepts a code once, even from simultaneous requests', async () => {
    await requestCode();

    const responses = await Promise.all([verifyCode(), verifyCode(), verifyCode()]);

    expect(responses.filter((response) => response.ok)).toHaveLength(1);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])(
    'after %i incorrect attempts, answers the correct code with %i',
    async (attemptCount, expectedStatus) => {
      await requestCode();
      await sendIncorrectCodes(attemptCount);

      expect((await verifyCode()).status).toBe(expectedStatus);
    },
  );

  it.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 400],
  ])('after %i ms, answers the correct code with %i', async (elapsedMs, expectedStatus) => {
    await requestCode();
    server.clock.advanceBy(elapsedMs);

    expect((await verifyCode()).status).toBe(expectedStatus);
  });
});

describe('sessions', () => {
  it('stores the token hashed', async () => {
    const { token } = await server.createUser();

    expect(JSON.stringify(await server.db.select().from(sessions))).not.toContain(token);
  });

  it('refuses a token after sign-out', async () => {
    const { client } = await server.createUser();

    await client.post('/auth/sign-out');

    expect((await client.get('/me')).status).toBe(401);
  });

  it('refuses a token unused for 90 days', async () => {
    const { client } = await server.createUser();

    server.clock.advanceBy(90 * DAY_MS);

    expect((await client.get('/me')).status).toBe(401);
  });

  it('extends a token each time it is used', async () => {
    const { client } = await server.createUser();
    server.clock.advanceBy(89 * DAY_MS);
    await client.get('/me');

    server.clock.advanceBy(89 * DAY_MS);

    expect((await client.get('/me')).status).toBe(200);
  });
});
