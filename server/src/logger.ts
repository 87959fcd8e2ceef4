import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

interface SerializedError {
  type: string;
  code?: string;
  frames?: string[];
  cause?: SerializedError;
}

/** Keeps an allow-list of fields: the messages of SQL, SMTP and HTTP errors quote user data. */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  return {
    type: error.constructor.name,
    code: 'code' in error && typeof error.code === 'string' ? error.code : undefined,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ +at ).*/gm) ?? undefined,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log an error as `logger.error({ error }, 'fixed message')`, so that the allow-list applies. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    { level, base: null, serializers: { error: serializeError, err: serializeError } },
    destination ?? pino.destination({ sync: false }),
  );
}
