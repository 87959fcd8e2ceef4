import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import supertest from 'supertest';
import { expect, it, onTestFinished } from 'vitest';

import { dropDatabase, ensureDatabase, setDatabaseAvailability } from '../dev/databases.ts';
import { findLastCode } from '../dev/fakes/fakeSender.ts';
import { buildMutation, uploadMutations } from '../test/recordFactories.ts';
import { startSmtpServer } from '../test/smtpServer.ts';

const CODE_REQUEST = { identifier: 'afi@example.org', country: 'TG', language: 'fr' };

/** Runs the production entry point on an empty database, with a loopback SMTP server and no SMS gateway. */
async function startProductionServer() {
  const databaseName = `karite_test_${randomUUID()}`;
  const smtp = await startSmtpServer();
  const serverProcess = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    env: {
      DATABASE_URL: await ensureDatabase(databaseName),
      AUTH_SECRET: randomUUID(),
      SMTP_URL: smtp.url,
      EMAIL_FROM: 'karite@example.org',
      PORT: '0',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(serverProcess, 'exit');
  onTestFinished(async () => {
    serverProcess.kill('SIGKILL');
    await dropDatabase(databaseName);
  });

  const [firstLine] = await Promise.race([
    once(createInterface(serverProcess.stdout), 'line'),
    exited,
  ]);
  const client = supertest.agent(`http://127.0.0.1:${JSON.parse(firstLine).port}`);
  return { client, smtp, serverProcess, exited, databaseName };
}

async function signIn({ client, smtp }) {
  await client.post('/auth/request-code').send(CODE_REQUEST);
  const { body } = await client.post('/auth/verify').send({
    ...CODE_REQUEST,
    ageBand: '20-24',
    consentVersion: 1,
    code: findLastCode(smtp.messages),
  });
  client.auth(body.token, { type: 'bearer' });
}

it('signs a member in through SMTP', async () => {
  const server = await startProductionServer();

  await signIn(server);

  expect((await server.client.get('/me')).body.email).toBe(CODE_REQUEST.identifier);
});

it('has no test login route', async () => {
  const { client } = await startProductionServer();

  const response = await client.post('/dev/sessions').send({ email: 'member@karite.test' });

  expect(response.status).toBe(404);
});

it('says that the code was not sent when SMTP is stopped', async () => {
  const { client, smtp } = await startProductionServer();
  await smtp.stop();

  const response = await client.post('/auth/request-code').send(CODE_REQUEST);

  expect(response.body.error.code).toBe('delivery_failed');
});

it('stores a retried upload once after the database was down', async () => {
  const server = await startProductionServer();
  await signIn(server);
  const mutation = buildMutation({ updatedAt: '2026-01-01T00:00:00.000Z' });
  await setDatabaseAvailability(server.databaseName, false);
  expect((await uploadMutations(server, mutation)).error.code).toBe('internal_error');
  await setDatabaseAvailability(server.databaseName, true);

  await uploadMutations(server, mutation);

  expect((await server.client.get('/records')).body.records).toMatchObject([{ id: mutation.id }]);
});

it('exits with status 0 on SIGTERM', async () => {
  const { serverProcess, exited } = await startProductionServer();

  serverProcess.kill('SIGTERM');

  expect(await exited).toEqual([0, null]);
});
