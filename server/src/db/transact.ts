import {onConnection, type Database, type Queryable} from './database';
import {DEADLOCK, sqlState} from './sqlState';

/** A transaction that runs again if PostgreSQL gave it up to end a deadlock. */
export async function transact<Result>(
  db: Database,
  work: (tx: Queryable) => Promise<Result>,
  triesLeft = 2,
): Promise<Result> {
  // Given the pool, Drizzle never releases a connection on which `begin` fails.
  const client = await db.$client.connect();
  try {
    return await onConnection(client)
      .transaction(work)
      .finally(() => client.release());
  } catch (error) {
    if (sqlState(error) === DEADLOCK && triesLeft > 0) {
      return transact(db, work, triesLeft - 1);
    }
    throw error;
  }
}
