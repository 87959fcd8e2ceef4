import { startWorker } from '../src/jobs/worker.ts';
import { runEntryPoint } from '../src/runEntryPoint.ts';
import { createDevConfig } from './config.ts';
import { ensureDatabase } from './databases.ts';
import { startDevServer } from './devServer.ts';
import { seedDatabase } from './seed/index.ts';

await runEntryPoint(async () => {
  const config = createDevConfig({
    HOST: '0.0.0.0',
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: await ensureDatabase('karite_dev'),
  });
  const { server, dependencies } = await startDevServer(config, ({ text }) =>
    console.log(`Fake sender: ${text}`),
  );
  await seedDatabase(
    dependencies,
    process.env.EXPO_PUBLIC_API_URL ?? `http://localhost:${server.port}`,
  );
  await startWorker(dependencies);
  console.log(`Server ready on port ${server.port}`);
});
