import { describe, expect, it } from 'vitest';

import {
  createAuthRequests,
  getIncorrectCode,
  OTHER_PIN,
  PIN,
} from '../../../test/authRequests.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();
const { createUserWithPin, requestProof, signIn } = createAuthRequests(server);
const NEW_NUMBER = '90 12 34 56';

function putIdentifier({ client }, fields) {
  return client.put('/me/identifier').send({ pin: PIN, ...fields });
}

describe('PUT /me/identifier', () => {
  it('replaces an e-mail address with a normalized number', async () => {
    const response = await putIdentifier(await createUserWithPin(), await requestProof(NEW_NUMBER));

    expect(response.body).toMatchObject({ phone: '+22890123456', email: null, profileRevision: 1 });
  });

  it('leaves the old identifier to a new account', async () => {
    const member = await createUserWithPin();

    await putIdentifier(member, await requestProof(NEW_NUMBER));

    expect((await signIn()).body.user.id).not.toBe(member.id);
  });

  it('refuses an incorrect code', async () => {
    const proof = await requestProof(NEW_NUMBER);

    const response = await putIdentifier(await createUserWithPin(), {
      ...proof,
      code: getIncorrectCode(proof.code),
    });

    expect(response.body.error.code).toBe('code_incorrect');
  });

  it.each([undefined, OTHER_PIN])('refuses the PIN %s', async (pin) => {
    const response = await putIdentifier(await createUserWithPin(), {
      ...(await requestProof(NEW_NUMBER)),
      pin,
    });

    expect(response.status).toBe(403);
  });

  it("refuses another account's identifier", async () => {
    const otherUser = await server.createUser();

    const response = await putIdentifier(
      await createUserWithPin(),
      await requestProof(otherUser.email),
    );

    expect(response.body.error.code).toBe('identifier_taken');
  });

  it('accepts a retry of a change that was already applied', async () => {
    const member = await createUserWithPin();
    const proof = await requestProof(NEW_NUMBER);
    await putIdentifier(member, proof);

    expect((await putIdentifier(member, proof)).status).toBe(200);
  });
});
