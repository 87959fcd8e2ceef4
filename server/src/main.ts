import { createApp } from './app.ts';
import { parseConfig } from './config.ts';
import { connectDatabase } from './db/database.ts';
import { migrateDatabase } from './db/migrate.ts';
import { createSmtpEmailSender } from './delivery/emailSender.ts';
import { createKannelSmsSender } from './delivery/smsSender.ts';
import type { Dependencies } from './dependencies.ts';
import { startWorker } from './jobs/worker.ts';
import { createLogger } from './logger.ts';
import { createMetrics, createMetricsServer } from './metrics.ts';
import { createChatModel } from './modules/assistant/chatModel.ts';
import { runEntryPoint, stopOnSignal } from './runEntryPoint.ts';
import { startServer } from './server.ts';
import { systemClock } from './shared/time.ts';

await runEntryPoint(async () => {
  const config = parseConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const db = await connectDatabase(config.DATABASE_URL, logger);
  await migrateDatabase(db);

  const dependencies: Dependencies = {
    config,
    db,
    logger,
    clock: systemClock,
    metrics: createMetrics(),
    emailSender: createSmtpEmailSender(config.SMTP_URL, config.EMAIL_FROM),
    smsSender: createKannelSmsSender(config),
    chatModel: createChatModel(config),
  };
  const server = await startServer(dependencies, createApp(dependencies));
  const worker = await startWorker(dependencies);
  if (config.METRICS_PORT !== undefined) {
    createMetricsServer(dependencies.metrics).listen(config.METRICS_PORT, config.HOST);
  }

  // Node's default handler prints the error's message, which can quote user data.
  process.on('uncaughtException', (error) => {
    logger.fatal({ error }, 'uncaught exception');
    process.exit(1);
  });
  stopOnSignal(async () => {
    await Promise.all([server.stop(), worker.stop()]);
    await db.$client.end();
    logger.info('server stopped');
  });
  logger.info({ port: server.port }, 'server started');
});
