import {DrizzleQueryError} from 'drizzle-orm';
import {pino, type Logger} from 'pino';

export type Log = Logger;

interface ErrorReport {
  message: string;
  stack?: string;
}

/** An error's words alone: its other fields, and Drizzle's own message, can hold secrets. */
export function describeError(error: unknown): ErrorReport {
  if (error instanceof DrizzleQueryError) {
    return describeError(error.cause);
  }
  if (error instanceof AggregateError) {
    return describeError(error.errors[0]);
  }
  return error instanceof Error
    ? {message: error.message, stack: error.stack}
    : {message: String(error)};
}

export function createLog(level: string): Log {
  return pino({level, serializers: {err: describeError}});
}
