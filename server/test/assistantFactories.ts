import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

import { buildContentFile } from './contentFactories.ts';

export const CONDOM_FILES = {
  'condoms.fr.md': buildContentFile(
    { title: 'Le préservatif' },
    'Il **protège** des infections.\n\n## Le ranger\n\n- À l’ombre.\n- Au sec.',
  ),
  'condoms.en.md': buildContentFile({ language: 'en', title: 'Condoms' }, 'They stop infections.'),
};

export function postQuestion(member, body: string, fields: object = {}) {
  return member.client.post('/ai/messages').send({ id: randomUUID(), body, ...fields });
}

export async function getReply(member, body: string, fields: object = {}) {
  return (await postQuestion(member, body, fields).expect(200)).body.reply;
}

export async function listQuestions(member) {
  const { body } = await member.client.get('/ai/messages').expect(200);
  return body.turns.map((turn) => turn.body);
}

export function sendCompletion(response: ServerResponse, content = 'Oui.', finishReason = 'stop') {
  response.end(
    JSON.stringify({ choices: [{ message: { content }, finish_reason: finishReason }] }),
  );
}

/** Starts a local endpoint that records its requests. It stops when the test ends. */
export async function startModelStub(respond: (response: ServerResponse) => void = sendCompletion) {
  const requests = [];
  const stub = createServer(async (request, response) => {
    const { method, url, headers } = request;
    requests.push({ method, url, headers, body: await json(request) });
    respond(response);
  }).listen(0, '127.0.0.1');
  await once(stub, 'listening');
  onTestFinished(() => stub.close().closeAllConnections());
  return {
    requests,
    config: { MODEL_URL: `http://127.0.0.1:${stub.address().port}/v1`, MODEL_NAME: 'local' },
  };
}
