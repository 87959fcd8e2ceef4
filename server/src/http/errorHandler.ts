import type { ErrorRequestHandler } from 'express';

import type { Logger } from '../logger.ts';
import { createHttpError, HttpError } from './errors.ts';

export const MAX_BODY_BYTES = 256 * 1024;

/** Express and its body parser mark the errors that a client caused with a 4xx `status`. */
function getFrameworkStatus(error: unknown): number {
  return error instanceof Error && 'status' in error ? Number(error.status) : 500;
}

function convertToHttpError(error: unknown, logger: Logger): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  const status = getFrameworkStatus(error);
  if (status === 413) {
    return createHttpError('payload_too_large', `request body exceeds ${MAX_BODY_BYTES} bytes`);
  }
  if (status < 500) {
    return createHttpError('invalid_request', 'request URL or JSON body is malformed');
  }
  logger.error({ error }, 'request failed');
  return createHttpError('internal_error', 'unexpected server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const { status, code, message, details } = convertToHttpError(error, logger);
    if (details.retryAfterSeconds !== undefined) {
      response.set('Retry-After', String(details.retryAfterSeconds));
    }
    response.status(status).json({ error: { code, message, ...details } });
  };
}
