// Entry point that each Playwright worker forks: a temporary database and a free loopback port.
import { randomUUID } from 'node:crypto';

import { runEntryPoint } from '../src/runEntryPoint.ts';
import { createDevConfig } from './config.ts';
import { dropDatabase, ensureDatabase } from './databases.ts';
import { startDevServer } from './devServer.ts';

await runEntryPoint(async () => {
  const databaseName = `karite_e2e_${randomUUID()}`;
  const databaseUrl = await ensureDatabase(databaseName);
  const { server } = await startDevServer(
    createDevConfig({ DATABASE_URL: databaseUrl, PORT: '0' }),
  );

  process.once('disconnect', async () => {
    await dropDatabase(databaseName);
    process.exit(0);
  });
  process.send?.({ url: `http://127.0.0.1:${server.port}`, databaseUrl });
});
