import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { createInterface } from 'node:readline';

import sirv from 'sirv';

import { PREVIEW_DIRECTORY, ROOT_DIRECTORY } from './exportPreview';

export type Backend = Awaited<ReturnType<typeof startBackend>>;

async function forkServer(databaseName: string, port: string, logLines: string[]) {
  const child = fork('dev/e2eMain.ts', [databaseName, port], {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    execArgv: ['--import', 'tsx'],
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  createInterface(child.stdout).on('line', (line) => logLines.push(line));
  const exited = once(child, 'exit');
  const [startup] = await Promise.race([once(child, 'message'), exited]);
  if (!startup?.url) {
    throw new Error(`server exited with status ${startup} before listening`);
  }
  return { child, exited, startup };
}

/** Starts the real server on a database of its own, and a static server for the exported preview. */
export async function startBackend() {
  const databaseName = `karite_e2e_${randomUUID()}`;
  const logLines: string[] = [];
  let server = await forkServer(databaseName, '0', logLines);
  const { startup } = server;

  const previewServer = createServer(sirv(PREVIEW_DIRECTORY, { single: true, dev: true })).listen(
    0,
    '127.0.0.1',
  );
  await once(previewServer, 'listening');

  /** Calls the API, and throws unless the status is 2xx. */
  async function callApi(
    method: string,
    route: string,
    { token, body }: { token?: string; body?: object } = {},
  ) {
    const response = await fetch(startup.url + route, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${route} returned status ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : undefined;
  }

  return {
    apiUrl: startup.url as string,
    databaseUrl: startup.databaseUrl as string,
    previewUrl: `http://127.0.0.1:${previewServer.address().port}`,
    logLines,
    callApi,
    setTime: (time: string) => callApi('POST', '/dev/clock', { body: { time } }),
    /** Adds the development seed: professionals, slots, test logins and the library. */
    seedDatabase: () => callApi('POST', '/dev/seed'),
    runJobs: () => callApi('POST', '/dev/jobs'),
    getLastCode: async (): Promise<string> => (await callApi('GET', '/dev/messages')).lastCode,
    /** Returns `{ token, user }` for this e-mail address, creating a Togolese member by default. */
    createSession: (fields: object = {}) =>
      callApi('POST', '/dev/sessions', { body: { email: 'afi@example.org', ...fields } }),
    async killServer() {
      server.child.kill('SIGKILL');
      await server.exited;
    },
    /** Starts a killed server again on the same port and database, with its clock at `time`. */
    async restartServer(time: string) {
      server = await forkServer(databaseName, new URL(startup.url).port, logLines);
      await callApi('POST', '/dev/clock', { body: { time } });
    },
    async stop() {
      previewServer.close();
      server.child.disconnect();
      await server.exited;
    },
  };
}
