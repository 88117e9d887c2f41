import type {Database, Queryable} from './database';
import {DEADLOCK, sqlState} from './sqlState';

/** A transaction that runs again if PostgreSQL gave it up to end a deadlock. */
export async function transact<Result>(
  db: Database,
  work: (tx: Queryable) => Promise<Result>,
  triesLeft = 2,
): Promise<Result> {
  try {
    return await db.transaction(work);
  } catch (error) {
    if (sqlState(error) === DEADLOCK && triesLeft > 0) {
      return transact(db, work, triesLeft - 1);
    }
    throw error;
  }
}
