import { once } from 'node:events';
import { createServer } from 'node:net';

import { expect, it, onTestFinished } from 'vitest';

import { startSmtpServer } from '../../test/smtpServer.ts';
import { getListeningPort } from '../server.ts';
import { createSmtpEmailSender } from './emailSender.ts';

const MESSAGE = { to: 'afi@example.org', subject: 'Votre code', text: '123456 est votre code' };

it('delivers a message to an SMTP server', async () => {
  const smtp = await startSmtpServer();

  await createSmtpEmailSender(smtp.url, 'karite@example.org').send(MESSAGE);

  expect(smtp.messages).toEqual([{ to: MESSAGE.to, text: expect.stringContaining(MESSAGE.text) }]);
});

it('rejects when the SMTP server is stopped', async () => {
  const smtp = await startSmtpServer();
  await smtp.stop();

  await expect(createSmtpEmailSender(smtp.url, 'karite@example.org').send(MESSAGE)).rejects.toThrow(
    'ECONNREFUSED',
  );
});

it('times out when the SMTP server sends no greeting', async () => {
  const silentServer = createServer().listen(0, '127.0.0.1');
  await once(silentServer, 'listening');
  onTestFinished(() => void silentServer.close());
  const sender = createSmtpEmailSender(
    `smtp://127.0.0.1:${getListeningPort(silentServer)}`,
    'karite@example.org',
  );

  await expect(sender.send(MESSAGE)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});
