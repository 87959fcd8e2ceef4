import { once } from 'node:events';

import express from 'express';
import { expect, it, onTestFinished } from 'vitest';

import { getListeningPort } from '../server.ts';
import { createKannelSmsSender } from './smsSender.ts';

async function startGateway(status = 202) {
  const queries = [];
  const gateway = express()
    .get('/cgi-bin/sendsms', (request, response) => {
      queries.push({ ...request.query });
      response.status(status).send('0: Accepted for delivery');
    })
    .listen(0, '127.0.0.1');
  await once(gateway, 'listening');
  onTestFinished(() => void gateway.close());
  const sender = createKannelSmsSender({
    KANNEL_URL: `http://127.0.0.1:${getListeningPort(gateway)}/cgi-bin/sendsms`,
    KANNEL_USERNAME: 'karite',
    KANNEL_PASSWORD: 'a&b=c',
    KANNEL_SENDER: 'Karite',
  });
  return { sender, queries };
}

it('passes credentials, number and text as escaped query parameters', async () => {
  const { sender, queries } = await startGateway();

  await sender.send({ to: '+22890123456', text: '123456 & co' });

  expect(queries).toEqual([
    {
      username: 'karite',
      password: 'a&b=c',
      from: 'Karite',
      to: '+22890123456',
      text: '123456 & co',
    },
  ]);
});

it('requests UCS-2 for text with accents', async () => {
  const { sender, queries } = await startGateway();

  await sender.send({ to: '+22890123456', text: 'Karité' });

  expect(queries[0]).toMatchObject({ text: 'Karité', coding: '2', charset: 'UTF-8' });
});

it('rejects when the gateway refuses the message', async () => {
  const { sender } = await startGateway(403);

  await expect(sender.send({ to: '+22890123456', text: '123456' })).rejects.toThrow('status 403');
});

it('is null without a gateway URL', () => {
  expect(createKannelSmsSender({ KANNEL_SENDER: 'Karite' })).toBeNull();
});
