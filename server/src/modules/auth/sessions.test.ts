import { describe, expect, it } from 'vitest';

import { createAuthRequests, EMAIL } from '../../../test/authRequests.ts';
import { setUpTestServer } from '../../../test/testServer.ts';
import { MINUTE_MS } from '../../shared/time.ts';

const server = setUpTestServer();

async function getSessionId({ client }) {
  const { sessions } = (await client.get('/me/sessions')).body;
  return sessions.find((session) => session.isCurrent).id;
}

describe('GET /me/sessions', () => {
  it("lists the caller's devices and no one else's", async () => {
    const { client } = await server.createUser({ email: EMAIL });
    await server.createUser();
    server.clock.advanceBy(MINUTE_MS);
    await createAuthRequests(server).signIn({ deviceName: 'itel A60' });

    const response = await client.get('/me/sessions');

    expect(response.body.sessions).toMatchObject([
      { deviceName: 'itel A60', isCurrent: false },
      { isCurrent: true },
    ]);
  });
});

describe('DELETE /me/sessions/:id', () => {
  it("signs out the caller's other device", async () => {
    const { client } = await server.createUser({ email: EMAIL });
    const otherDevice = await server.createUser({ email: EMAIL });

    await client.delete(`/me/sessions/${await getSessionId(otherDevice)}`);

    expect((await otherDevice.client.get('/me')).body.error.code).toBe('unauthorized');
  });

  it("leaves another user's session active", async () => {
    const { client } = await server.createUser();
    const otherUser = await server.createUser();

    await client.delete(`/me/sessions/${await getSessionId(otherUser)}`);

    expect((await otherUser.client.get('/me')).status).toBe(200);
  });
});
