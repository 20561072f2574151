import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';
import {
  destination as createDestination,
  pino,
  type DestinationStream,
  type LevelWithSilent,
  type Logger,
} from 'pino';

/** Batches the lines of many requests into one write. Pino also flushes when the process exits. */
const BUFFER_OPTIONS = { sync: false, minLength: 4096, periodicFlush: 200 };

export function createLogger(
  level: LevelWithSilent,
  destination: DestinationStream = createDestination(BUFFER_OPTIONS),
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Logs a fixed set of properties, because the others can hold row values or a request body. */
export function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };

  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: getLoggableMessage(error),
    stack: error.stack
      ?.split('\n')
      .slice(error.message.split('\n').length)
      .join('\n'),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** The messages of query errors quote bound parameters. */
function getLoggableMessage(error: Error): string {
  if (error instanceof DrizzleQueryError) return `Query failed: ${error.query}`;
  const isDataException =
    error instanceof DatabaseError && error.code?.startsWith('22');
  return isDataException
    ? `Data exception in routine=${error.routine}`
    : error.message;
}
