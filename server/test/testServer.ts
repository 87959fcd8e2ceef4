import { randomUUID } from 'node:crypto';

import { Command } from 'commander';
import supertest from 'supertest';
import { afterAll, afterEach, beforeAll, beforeEach, inject } from 'vitest';

import { createDevConfig } from '../dev/config.ts';
import { clearDatabase, dropDatabase, ensureDatabase, getDatabaseUrl } from '../dev/databases.ts';
import { createFrozenClock } from '../dev/fakes/adjustableClock.ts';
import { createFakeSender, type SentMessage } from '../dev/fakes/fakeSender.ts';
import { signInWithoutCode, type UserFields } from '../dev/testLogins.ts';
import { createApp } from '../src/app.ts';
import { createProgram } from '../src/cli/program.ts';
import { connectDatabase } from '../src/db/database.ts';
import type { Dependencies } from '../src/dependencies.ts';
import { createLogger } from '../src/logger.ts';
import { createMetrics } from '../src/metrics.ts';
import { startServer } from '../src/server.ts';

export const TEST_START_TIME = '2027-03-22T09:00:00.000Z';

/**
 * Gives each test of the calling file a running server on an empty database, with a frozen clock,
 * fake senders and a captured log.
 */
export function setUpTestServer() {
  const databaseName = `karite_test_${randomUUID()}`;
  const clock = createFrozenClock(TEST_START_TIME);
  const sentMessages: SentMessage[] = [];
  const logLines: string[] = [];
  const instances: Awaited<ReturnType<typeof createInstance>>[] = [];

  async function createInstance() {
    const config = createDevConfig({ DATABASE_URL: getDatabaseUrl(databaseName), PORT: '0' });
    const logger = createLogger('debug', { write: (line) => logLines.push(line) });
    const sender = createFakeSender((message) => sentMessages.push(message));
    const db = await connectDatabase(config.DATABASE_URL, logger);
    const dependencies: Dependencies = {
      config,
      db,
      clock,
      logger,
      metrics: createMetrics(),
      emailSender: sender,
      smsSender: sender,
      chatModel: null,
    };
    const server = await startServer(dependencies, createApp(dependencies));
    let stopping: Promise<void> | undefined;
    return {
      dependencies,
      url: `http://127.0.0.1:${server.port}`,
      stop: () => (stopping ??= server.stop().then(() => db.$client.end())),
    };
  }

  /** Starts one more instance on the same database. It stops when the test ends. */
  async function startInstance() {
    const instance = await createInstance();
    instances.push(instance);
    return instance;
  }

  function createClient(token?: string, url = instances[0].url) {
    const client = supertest.agent(url);
    return token ? client.auth(token, { type: 'bearer' }) : client;
  }

  /** Creates a signed-in user: a member unless `fields` says otherwise. A known e-mail adds a session. */
  async function createUser(fields: Partial<UserFields> = {}) {
    const { token, user } = await signInWithoutCode(instances[0].dependencies, {
      email: `${randomUUID()}@example.org`,
      ...fields,
    });
    return { ...user, token, client: createClient(token) };
  }

  /** Runs an operator command and returns its output. A failure rejects. */
  async function runCli(...cliArguments: string[]) {
    const lines: string[] = [];
    function printLine(line: string) {
      lines.push(line);
    }
    const program = new Command()
      .exitOverride()
      .configureOutput({ writeOut: printLine, writeErr: printLine });
    const context = { getDatabase: async () => instances[0].dependencies.db, clock, printLine };
    await createProgram(context, program).parseAsync(cliArguments, { from: 'user' });
    return lines.join('\n');
  }

  beforeAll(async () => {
    await ensureDatabase(databaseName, inject('templateName'));
  });
  beforeEach(async () => {
    clock.setTime(TEST_START_TIME);
    sentMessages.length = 0;
    logLines.length = 0;
    await clearDatabase((await startInstance()).dependencies.db);
  });
  afterEach(() => Promise.all(instances.splice(0).map((instance) => instance.stop())));
  afterAll(() => dropDatabase(databaseName));

  return {
    clock,
    sentMessages,
    logLines,
    startInstance,
    createClient,
    createUser,
    runCli,
    /** New for each test, so a test may replace a member, such as `smsSender` or `config`. */
    get dependencies() {
      return instances[0].dependencies;
    },
    get db() {
      return instances[0].dependencies.db;
    },
    get url() {
      return instances[0].url;
    },
  };
}
