import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {runMigrations} from 'graphile-worker';
import {MIGRATIONS_DIR} from '../paths';
import type {Database} from './database';

/** Server copies that start together take turns. */
export async function migrateDatabase(db: Database): Promise<void> {
  const turn = await db.$client.connect();
  try {
    await turn.query(
      "select pg_advisory_lock(hashtext('ninefold migrations'))",
    );
    // Label search is indexed by it. drizzle-kit writes no extensions.
    await turn.query('create extension if not exists pg_trgm');
    await migrate(db, {migrationsFolder: MIGRATIONS_DIR});
    await runMigrations({pgPool: db.$client});
  } finally {
    // Closing the connection frees the lock.
    turn.release(true);
  }
}
