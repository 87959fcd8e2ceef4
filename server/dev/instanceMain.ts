// Entry point that tests and benchmarks fork for one more instance on the database at DATABASE_URL.
// It exits with its parent.
import { runEntryPoint } from '../src/runEntryPoint.ts';
import { createDevConfig } from './config.ts';
import { startDevServer } from './devServer.ts';

process.once('disconnect', () => process.exit(0));

await runEntryPoint(async () => {
  const { server } = await startDevServer(createDevConfig(process.env));
  process.send?.(server.port);
});
