import { expect, it } from 'vitest';

import { sendCompletion, startModelStub } from '../../../test/assistantFactories.ts';
import { createChatModel } from './chatModel.ts';

it('has no default host', () => {
  expect(createChatModel({})).toBeNull();
});

it.each(['', '/', '/chat/completions'])(
  'accepts MODEL_URL with the suffix "%s"',
  async (suffix) => {
    const { config, requests } = await startModelStub();

    await createChatModel({ ...config, MODEL_URL: config.MODEL_URL + suffix }).generateReply([]);

    expect(requests[0].url).toBe('/v1/chat/completions');
  },
);

it('sends no Authorization header without MODEL_API_KEY', async () => {
  const { config, requests } = await startModelStub();

  await createChatModel(config).generateReply([]);

  expect(requests[0].headers).not.toHaveProperty('authorization');
});

it.each([
  ['an error status', (response) => response.writeHead(503).end()],
  ['a body that is not JSON', (response) => response.end('<html>')],
  ['no choice', (response) => response.end('{"choices":[]}')],
  ['a truncated reply', (response) => sendCompletion(response, 'Il ne faut', 'length')],
])('rejects %s', async (_description, respond) => {
  const { config } = await startModelStub(respond);

  await expect(createChatModel(config).generateReply([])).rejects.toThrow();
});

it('does not follow a redirect', async () => {
  const { config, requests } = await startModelStub((response) =>
    response.writeHead(307, { Location: '/other' }).end(),
  );

  await expect(createChatModel(config).generateReply([])).rejects.toThrow();

  expect(requests).toHaveLength(1);
});

it.each([
  ['headers', () => undefined],
  ['end of the body', (response) => response.write('{')],
])('times out while waiting for the %s', async (_description, respond) => {
  const { config } = await startModelStub(respond);

  await expect(createChatModel(config, 100).generateReply([])).rejects.toThrow(/abort/);
});
