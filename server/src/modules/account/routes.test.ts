import { expect, it } from 'vitest';

import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();

it('changes only the given profile fields', async () => {
  const { client } = await server.createUser();

  await client.patch('/me').send({ displayName: '  Afi ', country: 'BJ' });

  expect((await client.get('/me')).body).toMatchObject({
    displayName: 'Afi',
    country: 'BJ',
    language: 'fr',
  });
});

it('reports a profile change in the next sync', async () => {
  const { client } = await server.createUser();

  await client.patch('/me').send({ language: 'en' });

  expect((await client.get('/records')).body.revisions.profile).toBe(1);
});

it.each([
  { role: 'pro' },
  { displayName: 'x'.repeat(41) },
  { displayName: 'a\0b' },
  { ageBand: '12' },
])('refuses the patch %j', async (patch) => {
  const { client } = await server.createUser();

  expect((await client.patch('/me').send(patch)).status).toBe(400);
});

it('does not let a professional change the verified name', async () => {
  const { client } = await server.createUser({ role: 'pro' });

  expect((await client.patch('/me').send({ displayName: 'Dr X' })).status).toBe(403);
});
