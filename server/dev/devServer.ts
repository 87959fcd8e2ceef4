import cors from 'cors';
import express from 'express';

import { createApp } from '../src/app.ts';
import type { Config } from '../src/config.ts';
import { connectDatabase } from '../src/db/database.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import type { Dependencies } from '../src/dependencies.ts';
import { createLogger } from '../src/logger.ts';
import { createMetrics } from '../src/metrics.ts';
import { createChatModel } from '../src/modules/assistant/chatModel.ts';
import { startServer, type RunningServer } from '../src/server.ts';
import { createControlRouter } from './controlRouter.ts';
import { createAdjustableClock } from './fakes/adjustableClock.ts';
import { createFakeSender, type SentMessage } from './fakes/fakeSender.ts';
import { createMediaRouter } from './media/router.ts';

/** Starts the real app with fake senders, an adjustable clock, `/dev` routes and CORS for the preview. */
export async function startDevServer(
  config: Config,
  onMessage?: (message: SentMessage) => void,
): Promise<{ server: RunningServer; dependencies: Dependencies }> {
  const logger = createLogger(config.LOG_LEVEL, process.stdout);
  const db = await connectDatabase(config.DATABASE_URL, logger);
  await migrateDatabase(db);

  const sentMessages: SentMessage[] = [];
  const sender = createFakeSender((message) => {
    sentMessages.push(message);
    onMessage?.(message);
  });
  const dependencies = {
    config,
    db,
    logger,
    clock: createAdjustableClock(),
    metrics: createMetrics(),
    emailSender: sender,
    smsSender: sender,
    chatModel: createChatModel(config),
  };

  const app = express()
    .disable('x-powered-by')
    .use(cors({ origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/, maxAge: 600 }))
    .use('/dev/media', createMediaRouter())
    .use('/dev', createControlRouter(dependencies, sentMessages))
    .use(createApp(dependencies));
  return { server: await startServer(dependencies, app), dependencies };
}
