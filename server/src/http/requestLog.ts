import type { RequestHandler } from 'express';

import type { Dependencies } from '../dependencies.ts';
import { SECOND_MS } from '../shared/time.ts';

/** Records operation, status and duration only: URLs, headers and addresses identify people. */
export function createRequestLog({ logger, metrics }: Dependencies): RequestHandler {
  return (_request, response, next) => {
    const startedAt = performance.now();
    response.once('finish', () => {
      const durationMs = performance.now() - startedAt;
      const labels = {
        operation: String(response.locals.operationId ?? 'unmatched'),
        status: response.statusCode,
      };
      metrics.requestDuration.observe(labels, durationMs / SECOND_MS);
      logger.info({ ...labels, durationMs: Math.round(durationMs) }, 'request');
    });
    next();
  };
}
