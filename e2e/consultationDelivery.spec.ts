// Runs the app's own stores in Node, without screens, against a server process that is killed midway.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';

import { createFakePhone } from '@dev/fakes/fakePhone';
import { createFakeStorage } from '@dev/fakes/fakeStorage';
import { MINUTE_MS } from '@shared/time';
import fc from 'fast-check';

import { createApiClient } from '@/lib/api/client';
import { openEncryptedStorage } from '@/lib/storage/encryptedStorage';
import { createAccount } from '@/stores/account';
import { createConnectionStore } from '@/stores/connectionStore';
import { OUTBOX } from '@/stores/consultation/outbox';
import { createRoomStore } from '@/stores/consultation/roomStore';
import { storeServerProfile } from '@/stores/profileStore';

import { createConfirmedBooking, createProfessional } from './support/booking';
import { ROOT_DIRECTORY } from './support/exportPreview';
import { expect, test } from './support/fixtures';

const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const { WebSocket } = createRequire(path.join(SERVER_DIRECTORY, 'package.json'))('ws');

const MESSAGE_COUNT_PER_SENDER = 500;
const DELIVERY_TIMEOUT = { timeout: 240_000, intervals: [20] };

async function startInstance(databaseUrl: string, requestedPort = 0) {
  const child = fork('dev/instanceMain.ts', {
    cwd: SERVER_DIRECTORY,
    execArgv: ['--import', 'tsx'],
    env: { DATABASE_URL: databaseUrl, PORT: String(requestedPort), LOG_LEVEL: 'error' },
  });
  const exited = once(child, 'exit');
  const [port] = await once(child, 'message');
  async function killProcess() {
    child.kill('SIGKILL');
    await exited;
  }
  return { port, killProcess };
}

/** Each socket dies on a seeded received frame, which is lost, like those in flight. */
function createUnreliableNetwork(seed: number) {
  const frameLimits = fc.sample(fc.integer({ min: 1, max: 200 }), {
    seed,
    numRuns: 1000,
    unbiased: true,
  });
  const network = {
    dropCount: 0,
    createSocket(url: string) {
      const socket = new WebSocket(url).on('error', () => socket.terminate());
      let remainingFrameCount = frameLimits.pop();
      socket.on('message', () => {
        remainingFrameCount -= 1;
        if (remainingFrameCount === 0) {
          network.dropCount += 1;
          socket.terminate();
        }
      });
      return {
        send: (text: string) => socket.send(text),
        close: () => socket.terminate(),
        addEventListener: (type: string, listener) =>
          socket.addEventListener(type, (event) => {
            if (type !== 'message' || remainingFrameCount > 0) {
              listener(event);
            }
          }),
      };
    },
  };
  return network;
}

async function openRoom({ token, user }, apiUrl: string, bookingId: string, seed: number) {
  const network = createUnreliableNetwork(seed);
  const phone = createFakePhone();
  const unchangingSource = { subscribe: () => () => undefined };
  const services = {
    ...createFakeStorage(phone),
    apiUrl,
    clock: phone.clock,
    createSocket: network.createSocket,
  };
  const connection = createConnectionStore({
    network: unchangingSource,
    lifecycle: unchangingSource,
  });
  const storage = await openEncryptedStorage(services, user.id);
  const api = createApiClient({ apiUrl, fetch, token });
  const account = createAccount({ id: user.id, token, api, services, connection, storage });
  await storeServerProfile(account.values, user);
  const room = createRoomStore({ services, connection, account, bookingId }, (error) => {
    throw error;
  });
  return { role: user.role, room, account, network, close: room.openRoom() };
}

function listExpectedBodies(role: string) {
  return Array.from({ length: MESSAGE_COUNT_PER_SENDER }, (_, index) => `${role} ${index}`);
}

test('1,000 messages arrive once and in order through disconnects and a server crash', async ({
  backend,
}) => {
  test.setTimeout(300_000);
  await backend.setTime(new Date().toISOString());
  const member = await backend.createSession();
  const professional = await createProfessional(backend);
  const start = new Date(Date.now() + 5 * MINUTE_MS).toISOString();
  const booking = await createConfirmedBooking(backend, { member, professional, start });
  let instance = await startInstance(backend.databaseUrl);
  const apiUrl = `http://127.0.0.1:${instance.port}`;
  const clients = [
    await openRoom(member, apiUrl, booking.id, 1),
    await openRoom(professional, apiUrl, booking.id, 2),
  ];
  const listMessages = ({ room }) => room.getState().messages;

  try {
    const sending = Promise.all(
      clients.map(async ({ role, room }) => {
        for (const body of listExpectedBodies(role)) {
          await room.sendMessage(body);
        }
      }),
    );
    await expect.poll(() => listMessages(clients[0]).length, DELIVERY_TIMEOUT).toBeGreaterThan(300);
    await instance.killProcess();
    instance = await startInstance(backend.databaseUrl, instance.port);
    await sending;
    for (const client of clients) {
      await expect
        .poll(() => client.account.values.getValue(OUTBOX).length, DELIVERY_TIMEOUT)
        .toBe(0);
      await expect
        .poll(() => listMessages(client).length, DELIVERY_TIMEOUT)
        .toBeGreaterThanOrEqual(1000);
    }
  } finally {
    clients.forEach((client) => client.close());
    await instance.killProcess();
  }

  const transcript = listMessages(clients[0]);
  expect(listMessages(clients[1])).toEqual(transcript);
  for (const { role, network } of clients) {
    const bodies = transcript
      .filter(({ senderRole }) => senderRole === role)
      .map(({ body }) => body);
    expect(bodies).toEqual(listExpectedBodies(role));
    expect(network.dropCount).toBeGreaterThanOrEqual(5);
  }
});
