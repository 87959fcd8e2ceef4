import { sql } from 'drizzle-orm';
import { z } from 'zod';

import { createHttpError } from '../../http/errors.ts';
import { definePublicRoute } from '../../http/route.ts';
import type { ServerModule } from '../serverModule.ts';

const healthSchema = z.object({ status: z.literal('ok') });
const HEALTHY = { status: 'ok' } as const;

const livenessRoute = definePublicRoute({
  operationId: 'getLiveness',
  method: 'get',
  path: '/health/live',
  summary: 'Report that the process is running',
  response: healthSchema,
  handle: async () => HEALTHY,
});

const readinessRoute = definePublicRoute({
  operationId: 'getReadiness',
  method: 'get',
  path: '/health/ready',
  summary: 'Report that the database is reachable',
  response: healthSchema,
  async handle(_input, { db, logger }) {
    try {
      await db.execute(sql`select 1`);
    } catch (error) {
      logger.warn({ error }, 'readiness check failed');
      throw createHttpError('service_unavailable', 'database is unreachable');
    }
    return HEALTHY;
  },
});

export const healthModule: ServerModule = { routes: [livenessRoute, readinessRoute] };
