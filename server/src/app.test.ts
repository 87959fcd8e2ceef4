import { describe, expect, it, vi } from 'vitest';

import { setUpTestServer } from '../test/testServer.ts';

const server = setUpTestServer();

describe('error format', () => {
  it('answers an unknown path with not_found', async () => {
    const response = await server.createClient().get('/unknown');

    expect([response.status, response.body.error.code]).toEqual([404, 'not_found']);
  });

  it('answers malformed JSON with invalid_request', async () => {
    const response = await server.createClient().post('/auth/verify').type('json').send('{"code":');

    expect([response.status, response.body.error.code]).toEqual([400, 'invalid_request']);
  });

  it('names the invalid field', async () => {
    const response = await server
      .createClient()
      .post('/auth/request-code')
      .send({ identifier: 'afi@example.org', country: 'FR', language: 'fr' });

    expect(response.body.error).toMatchObject({ code: 'invalid_request', field: 'country' });
  });

  it('refuses a body over the size limit', async () => {
    const response = await server
      .createClient()
      .post('/auth/verify')
      .send({ code: 'x'.repeat(300_000) });

    expect([response.status, response.body.error.code]).toEqual([413, 'payload_too_large']);
  });
});

describe('an unexpected error', () => {
  async function sendFailingRequest() {
    const member = await server.createUser();
    vi.spyOn(server.db, 'update').mockImplementation(() => {
      throw new Error('query failed with params: afi@example.org\n    at home');
    });
    return member.client.patch('/me').send({ language: 'en' });
  }

  it('is answered without its message', async () => {
    const response = await sendFailingRequest();

    expect(response.body).toEqual({
      error: { code: 'internal_error', message: 'unexpected server error' },
    });
  });

  it('is logged without its message', async () => {
    await sendFailingRequest();

    const errorLine = server.logLines.find((line) => line.includes('request failed'));
    expect(errorLine).not.toMatch(/afi@example\.org|"home"/);
  });
});

describe('request log', () => {
  it('holds only the operation, status and duration', async () => {
    const member = await server.createUser();

    await member.client.get('/records?cursor=0');

    expect(JSON.parse(server.logLines.at(-1))).toEqual({
      level: 30,
      time: expect.any(Number),
      msg: 'request',
      operation: 'listRecordChanges',
      status: 200,
      durationMs: expect.any(Number),
    });
  });
});

describe('health checks', () => {
  it.each(['/health/live', '/health/ready'])('%s answers ok', async (path) => {
    const response = await server.createClient().get(path);

    expect(response.body).toEqual({ status: 'ok' });
  });

  it('is not ready when the database is unreachable', async () => {
    vi.spyOn(server.db, 'execute').mockRejectedValue(new Error('connection refused'));

    const response = await server.createClient().get('/health/ready');

    expect(response.status).toBe(503);
  });
});

describe('shutdown', () => {
  it('lets a running request finish', async () => {
    const instance = await server.startInstance();
    instance.dependencies.emailSender = { send: async () => void instance.stop() };

    const response = await server
      .createClient(undefined, instance.url)
      .post('/auth/request-code')
      .send({ identifier: 'afi@example.org', country: 'TG', language: 'fr' });

    expect(response.status).toBe(200);
  });
});
