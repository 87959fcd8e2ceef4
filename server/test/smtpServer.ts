import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

import type { SentMessage } from '../dev/fakes/fakeSender.ts';
import { getListeningPort } from '../src/server.ts';

/** Starts a loopback SMTP server that collects message bodies until the test ends. */
export async function startSmtpServer() {
  const messages: SentMessage[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      const source = await text(stream);
      messages.push({
        to: session.envelope.rcptTo[0].address,
        text: source.slice(source.indexOf('\r\n\r\n')).trim(),
      });
      callback();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  function stopServer() {
    return new Promise<void>((resolve) => smtp.close(resolve));
  }
  onTestFinished(stopServer);
  return { url: `smtp://127.0.0.1:${getListeningPort(smtp.server)}`, messages, stop: stopServer };
}
