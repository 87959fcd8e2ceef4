// Entry point that each Playwright worker forks, with a temporary database's name and a loopback port.
import { runEntryPoint } from '../src/runEntryPoint.ts';
import { createDevConfig } from './config.ts';
import { dropDatabase, ensureDatabase } from './databases.ts';
import { startDevServer } from './devServer.ts';

await runEntryPoint(async () => {
  const [databaseName = 'karite_e2e', port = '0'] = process.argv.slice(2);
  const databaseUrl = await ensureDatabase(databaseName);
  const { server } = await startDevServer(
    createDevConfig({ DATABASE_URL: databaseUrl, PORT: port }),
  );

  process.once('disconnect', async () => {
    await dropDatabase(databaseName);
    process.exit(0);
  });
  process.send?.({ url: `http://127.0.0.1:${server.port}`, databaseUrl });
});
