import {
  drizzle,
  type NodePgDatabase,
  type NodePgQueryResultHKT,
} from 'drizzle-orm/node-postgres';
import type {PgDatabase} from 'drizzle-orm/pg-core';
import pg from 'pg';
import type {Log} from '../log';

export type Database = NodePgDatabase & {$client: pg.Pool};

/** The database or a transaction on it. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

const naming = {casing: 'snake_case'} as const;

export function openDatabase(
  url: string,
  poolSize: number,
  log: Log,
): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: 15_000,
    keepAlive: true,
  });
  // Unheard, the error of a dropped connection would end the process.
  pool.on('connect', client =>
    client.on('error', err => log.warn({err}, 'A database connection dropped')),
  );
  pool.on('error', () => log.debug('The pool let go of a dropped connection'));
  return drizzle(pool, naming);
}

// Kept, because Drizzle works out the column names afresh for each instance.
const byConnection = new WeakMap<pg.PoolClient, Queryable>();

export function onConnection(client: pg.PoolClient): Queryable {
  const db = byConnection.get(client) ?? drizzle(client, naming);
  byConnection.set(client, db);
  return db;
}

/** The row that a statement is certain to return. */
export function theRow<Row>([row]: Row[]): Row {
  if (row === undefined) {
    throw new Error('A statement returned no row');
  }
  return row;
}
