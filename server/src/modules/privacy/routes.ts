import { z } from 'zod';

import { enforceRateLimit, type RateLimit } from '../../http/rateLimit.ts';
import { definePublicRoute, defineRoute } from '../../http/route.ts';
import { instantSchema } from '../../http/schemas.ts';
import { HOUR_MS } from '../../shared/time.ts';
import { VERIFICATIONS_PER_ADDRESS } from '../auth/routes.ts';
import { identifierProofSchema } from '../auth/schemas.ts';
import { scheduleAccountReset } from './accountReset.ts';
import { requestDeletion } from './deletion.ts';
import { exportUserData, serverExportSchema } from './export.ts';

const EXPORTS_PER_USER: RateLimit = { name: 'exports-per-user', maxCount: 20, windowMs: HOUR_MS };

export const exportDataRoute = defineRoute({
  operationId: 'exportData',
  method: 'get',
  path: '/me/export',
  summary: 'Get everything that the server holds about the caller',
  response: serverExportSchema,
  async handle({ caller }, dependencies) {
    await enforceRateLimit(dependencies, EXPORTS_PER_USER, caller.userId);
    return exportUserData(dependencies.db, caller);
  },
});

export const requestDeletionRoute = defineRoute({
  operationId: 'requestDeletion',
  method: 'post',
  path: '/me/deletion',
  summary: "Close the caller's account at once, and purge its data within 30 days",
  handle: ({ caller }, dependencies) => requestDeletion(dependencies, caller.userId),
});

export const resetAccountRoute = definePublicRoute({
  operationId: 'resetAccount',
  method: 'post',
  path: '/auth/account-reset',
  summary: 'Schedule the deletion of an account whose PIN is unknown',
  body: identifierProofSchema,
  response: z.object({ deletionScheduledFor: instantSchema }),
  async handle({ body, ipAddress }, dependencies) {
    await enforceRateLimit(dependencies, VERIFICATIONS_PER_ADDRESS, ipAddress);
    const deletionTime = await scheduleAccountReset(dependencies, body);
    return { deletionScheduledFor: deletionTime.toISOString() };
  },
});
