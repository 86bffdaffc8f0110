import { DrizzleQueryError } from 'drizzle-orm';
import { type DestinationStream, type Level, type Logger, pino } from 'pino';

/** Keeps known fields only: Drizzle and pg errors carry bound parameters and whole rows. */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { ...serializeError(error.cause), query: error.query };
  }
  if (!(error instanceof Error)) return { message: String(error) };
  return {
    type: error.constructor.name,
    message: error.message,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
  };
}

export const errorSerializers = { err: serializeError };

export function createLogger(level: Level, destination?: DestinationStream): Logger {
  return pino({ level, serializers: errorSerializers }, destination);
}
