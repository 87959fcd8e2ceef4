import { describe, expect, it } from 'vitest';

import {
  createAuthRequests,
  EMAIL,
  getIncorrectCode,
  OTHER_PIN,
  PIN,
} from '../../../test/authRequests.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { SECOND_MS } from '../../shared/time.ts';
import { pins } from './tables.ts';

const server = setUpTestServer();
const { createUserWithPin, postVerification, requestProof, signIn } = createAuthRequests(server);

function sendIncorrectPins(proof, attemptCount) {
  return Promise.all(
    Array.from({ length: attemptCount }, () => postVerification({ ...proof, pin: OTHER_PIN })),
  );
}

describe('sign-in to an account with a PIN', () => {
  it.each([
    [undefined, 'pin_required'],
    [OTHER_PIN, 'pin_incorrect'],
  ])('with the code and PIN %s answers only %s', async (pin, expectedCode) => {
    await createUserWithPin();

    const response = await signIn({ pin });

    expect(response.body).toEqual({ error: expect.objectContaining({ code: expectedCode }) });
  });

  it('accepts the same code again with the correct PIN', async () => {
    const member = await createUserWithPin();
    const proof = await requestProof();
    await postVerification(proof);

    const response = await postVerification({ ...proof, pin: PIN });

    expect(response.body.user.id).toBe(member.id);
  });

  it('does not check a PIN that comes with an incorrect code', async () => {
    await createUserWithPin();
    const proof = await requestProof();

    const response = await postVerification({
      ...proof,
      code: getIncorrectCode(proof.code),
      pin: OTHER_PIN,
    });

    expect(response.body.error.code).toBe('code_incorrect');
  });

  it('checks only five of many simultaneous PINs', async () => {
    await createUserWithPin();

    const responses = await sendIncorrectPins(await requestProof(), 10);

    expect(responses.filter(({ body }) => body.error.code === 'pin_incorrect')).toHaveLength(5);
  });

  it.each([
    [29, 429],
    [30, 200],
  ])(
    '%i s after five failures, answers a new code and the correct PIN with %i',
    async (seconds, expectedStatus) => {
      await createUserWithPin();
      await sendIncorrectPins(await requestProof(), 5);
      server.clock.advanceBy(seconds * SECOND_MS);

      expect((await signIn({ pin: PIN })).status).toBe(expectedStatus);
    },
  );

  it('forgets earlier failures after the correct PIN', async () => {
    await createUserWithPin();
    await sendIncorrectPins(await requestProof(), 4);
    await signIn({ pin: PIN });

    const response = await signIn({ pin: OTHER_PIN });

    expect(response.body.error.retryAfterSeconds).toBe(0);
  });
});

describe('PUT /me/pin', () => {
  it('stores different hashes for two users with one PIN', async () => {
    await createUserWithPin();
    await createUserWithPin({ email: 'ama@example.org' });

    const rows = await server.db.select().from(pins);

    expect(rows[0].pinHash).not.toBe(rows[1].pinHash);
  });

  it('signs out a device that signed in before the PIN existed', async () => {
    const relative = await server.createUser({ email: EMAIL });

    await createUserWithPin();

    expect((await relative.client.get('/records')).body.error.code).toBe('unauthorized');
  });

  it.each([
    ['a change', { currentPin: PIN, newPin: OTHER_PIN }, OTHER_PIN],
    ['a removal', { currentPin: PIN, newPin: null }, undefined],
  ])('applies %s to the next sign-in', async (_description, body, pin) => {
    const { client } = await createUserWithPin();

    await client.put('/me/pin').send(body);

    expect((await signIn({ pin })).status).toBe(200);
  });

  it.each([{ newPin: OTHER_PIN }, { newPin: null }, { currentPin: OTHER_PIN, newPin: null }])(
    'refuses %j, which lacks the current PIN',
    async (body) => {
      const { client } = await createUserWithPin();

      expect((await client.put('/me/pin').send(body)).status).toBe(403);
    },
  );

  it('accepts a retry of a change that was already applied', async () => {
    const { client } = await createUserWithPin();
    const body = { currentPin: PIN, newPin: OTHER_PIN };
    await client.put('/me/pin').send(body);

    expect((await client.put('/me/pin').send(body)).status).toBe(204);
  });

  it.each(['1234', '258', '25801', 'abcd', 2580, undefined])(
    'refuses the new PIN %j',
    async (newPin) => {
      const { client } = await server.createUser();

      const response = await client.put('/me/pin').send({ newPin });

      expect(response.body.error).toMatchObject({ code: 'invalid_request', field: 'newPin' });
    },
  );
});

describe('pin reset', () => {
  it('lets a professional sign in without a PIN', async () => {
    await createUserWithPin({ role: 'pro' });

    await server.runCli('pin', 'reset', EMAIL.toUpperCase());

    expect((await signIn()).status).toBe(200);
  });

  it("signs out the professional's devices", async () => {
    const { client } = await createUserWithPin({ role: 'pro' });

    await server.runCli('pin', 'reset', EMAIL);

    expect((await client.get('/me')).status).toBe(401);
  });

  it('refuses a member', async () => {
    await createUserWithPin();

    await expect(server.runCli('pin', 'reset', EMAIL)).rejects.toThrow('no professional');
  });
});
