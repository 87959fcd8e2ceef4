import type { Schemas } from '@/types/models';

type RequestErrorCode = Schemas['ErrorCode'] | 'offline' | 'timeout';

export class RequestError extends Error {
  readonly code: RequestErrorCode;
  readonly retryAfterSeconds?: number;

  constructor(code: RequestErrorCode, message: string, retryAfterSeconds?: number) {
    super(message);
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function hasErrorCode(error: unknown, ...codes: RequestErrorCode[]): boolean {
  return error instanceof RequestError && codes.includes(error.code);
}

/** True when the server did not answer. It may still have processed the request. */
export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'offline', 'timeout');
}
