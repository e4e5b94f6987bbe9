import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

export interface SerializedError {
  type: string;
  message: string;
  code?: string;
  stack?: string;
}

/**
 * Keeps an allowlist of fields. Library errors carry query parameters, row values, request
 * bodies and mail recipients, which hold phone numbers, codes and transcripts.
 */
export function serializeError(error: unknown): SerializedError {
  if (error instanceof DrizzleQueryError) return serializeError(error.cause);
  if (!(error instanceof Error)) return { type: typeof error, message: 'non-Error value thrown' };
  const code = 'code' in error ? String(error.code) : undefined;
  return { type: error.name, message: error.message, code, stack: error.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: { err: serializeError },
      hooks: {
        // Given no message, pino would log err.message without passing it to the serializer.
        logMethod(parameters, log) {
          log.apply(this, parameters.length === 1 ? [parameters[0], ''] : parameters);
        },
      },
    },
    destination,
  );
}
