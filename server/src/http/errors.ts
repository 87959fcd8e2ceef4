export const COMMON_ERROR_STATUSES = {
  invalid_request: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

interface ErrorDetails {
  /** Dotted path of the invalid request field. */
  field?: string;
  retryAfterSeconds?: number;
}

/** An error whose status, code and message are sent to the client. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

type ErrorFactory<Code> = (code: Code, message: string, details?: ErrorDetails) => HttpError;

/** Returns a factory that accepts only the codes in `statuses`, which the OpenAPI file lists. */
export function createErrorFactory<Code extends string>(
  statuses: Record<Code, number>,
): ErrorFactory<Code> {
  return (code, message, details) => new HttpError(statuses[code], code, message, details);
}

export const createHttpError = createErrorFactory(COMMON_ERROR_STATUSES);
