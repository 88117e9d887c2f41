import {DrizzleQueryError} from 'drizzle-orm';
import pg from 'pg';

export const DEADLOCK = '40P01';
export const FOREIGN_KEY_VIOLATION = '23503';

export function sqlState(error: unknown): string | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof pg.DatabaseError ? cause.code : undefined;
}
