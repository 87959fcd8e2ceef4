import { json, Router } from 'express';

import type { Dependencies } from '../src/dependencies.ts';
import { runQueuedJobs } from '../src/jobs/worker.ts';
import { SERVER_MODULES } from '../src/modules/index.ts';
import { createChatModelRouter } from './chatModelRouter.ts';
import { clearDatabase } from './databases.ts';
import type { AdjustableClock } from './fakes/adjustableClock.ts';
import { findLastCode, type SentMessage } from './fakes/fakeSender.ts';
import { seedDatabase } from './seed/index.ts';
import { listTestLogins, signInWithoutCode } from './testLogins.ts';

const LOOPBACK_ADDRESSES = new Set(['127.0.0.1', '::1', '::ffff:127.0.0.1']);

/** Routes for the preview's developer menu and the end-to-end tests. */
export function createControlRouter(
  dependencies: Dependencies & { clock: AdjustableClock },
  sentMessages: SentMessage[],
): Router {
  const router = Router();

  // The development server listens on the LAN for phones, and these routes skip authentication.
  router.use((request, _response, next) => {
    next(LOOPBACK_ADDRESSES.has(request.socket.remoteAddress ?? '') ? undefined : 'router');
  });
  router.use(json());
  router.use('/chat-model', createChatModelRouter(dependencies));

  router.get('/logins', async (_request, response) => {
    response.json(await listTestLogins(dependencies));
  });
  router.post('/sessions', async (request, response) => {
    response.json(await signInWithoutCode(dependencies, request.body));
  });
  router.get('/messages', (_request, response) => {
    response.json({ messages: sentMessages, lastCode: findLastCode(sentMessages) });
  });
  router.post('/clock', (request, response) => {
    dependencies.clock.setTime(request.body.time);
    response.json({});
  });
  router.post('/jobs', async (_request, response) => {
    for (const job of SERVER_MODULES.flatMap((module) => module.periodicJobs ?? [])) {
      await job.run(dependencies);
    }
    await runQueuedJobs(dependencies);
    response.json({});
  });
  router.post('/reset', async (_request, response) => {
    sentMessages.length = 0;
    dependencies.chatModel = null;
    await clearDatabase(dependencies.db);
    response.json({});
  });
  router.post('/seed', async (request, response) => {
    await seedDatabase(dependencies, `http://${request.host}`);
    response.json({});
  });
  return router;
}
