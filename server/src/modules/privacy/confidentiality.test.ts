import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { createAuthRequests, OTHER_PIN, PIN } from '../../../test/authRequests.ts';
import { CARD_CODE, createUsersWithAllData, MESSAGE_BODY } from '../../../test/privacyFactories.ts';
import { CYCLE_ENTRY } from '../../../test/recordFactories.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();

const { paths } = JSON.parse(
  readFileSync(new URL('../../../openapi.json', import.meta.url), 'utf8'),
);
const OPERATIONS = Object.entries(paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, { security }]) => ({
    method,
    path,
    isPublic: security.length === 0,
  })),
);

describe('the OpenAPI file', () => {
  it('has no public route but these', () => {
    const publicPaths = OPERATIONS.filter(({ isPublic }) => isPublic).map(({ path }) => path);

    expect(publicPaths.sort()).toEqual([
      '/auth/account-reset',
      '/auth/request-code',
      '/auth/verify',
      '/content',
      '/health/live',
      '/health/ready',
    ]);
  });

  it.each(OPERATIONS.filter(({ isPublic }) => !isPublic))(
    '$method $path refuses a missing token',
    async ({ method, path }) => {
      const url = path.replace(/\{\w+\}/g, randomUUID());

      const { status, body } = await server.createClient()[method](url);

      expect([status, body.error.code]).toEqual([401, 'unauthorized']);
    },
  );
});

describe('the log of a run through every feature', () => {
  it('holds no identifier, token, code, PIN or health value', async () => {
    const { requestProof, postVerification } = createAuthRequests(server);
    const { member, professional } = await createUsersWithAllData(server);
    const emailProof = await requestProof();
    await postVerification({ ...emailProof, pin: OTHER_PIN }).expect(403);
    await postVerification({ ...emailProof, pin: PIN }).expect(200);
    const phoneProof = await requestProof('90123456');
    await member.client
      .put('/me/identifier')
      .send({ ...phoneProof, pin: PIN })
      .expect(200);
    await member.client.get('/me/export').expect(200);
    await member.client.post('/me/deletion').expect(204);

    // A timestamp or a duration can contain any short digit sequence.
    const log = server.logLines.join('').replace(/"(time|durationMs)":\d+/g, '');
    const secrets = [
      ...[member, professional].flatMap(({ id, email, displayName, token }) => [
        id,
        email,
        displayName,
        token,
      ]),
      ...[emailProof, phoneProof].flatMap(({ identifier, code }) => [identifier, code]),
      ...[
        PIN,
        OTHER_PIN,
        CARD_CODE,
        MESSAGE_BODY,
        CYCLE_ENTRY.startDate,
        'cramps',
        'contraception',
        '127.0.0.1',
      ],
    ];
    expect(log).toContain('requestDeletion');
    expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
  });
});
