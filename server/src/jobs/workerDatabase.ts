import {sql} from 'drizzle-orm';
import {onConnection, openDatabase, type Queryable} from '../db/database';
import type {Services} from '../services';

type Runner = <Result>(
  work: (db: Queryable) => Promise<Result>,
) => Promise<Result>;

/** Connections that API traffic cannot use up, on which nothing hangs for longer than a limit. */
export interface WorkerDatabase {
  run: Runner;
  transact: Runner;
  close(): Promise<void>;
}

export function openWorkerDatabase(
  {settings, log}: Services,
  size: number,
  limitMs: number,
): WorkerDatabase {
  const pool = openDatabase(settings.DATABASE_URL, size, log).$client;
  // With these, PostgreSQL frees the locks of a worker that is frozen or cut off.
  const begin = sql.raw(`begin;
    set local idle_in_transaction_session_timeout = ${limitMs};
    set local statement_timeout = ${limitMs}`);

  const run: Runner = async work => {
    const client = await pool.connect();
    let timer: NodeJS.Timeout | undefined;
    const silence = new Promise<never>((_resolve, reject) => {
      timer = setTimeout(
        () => reject(new Error('The database did not answer in time')),
        limitMs,
      );
    });
    try {
      const result = await Promise.race([work(onConnection(client)), silence]);
      client.release();
      return result;
    } catch (error) {
      // Closing the connection also rolls back, and works on one that has gone dead.
      client.release(true);
      throw error;
    } finally {
      clearTimeout(timer);
    }
  };

  return {
    run,
    transact: work =>
      run(async tx => {
        await tx.execute(begin);
        const result = await work(tx);
        await tx.execute(sql`commit`);
        return result;
      }),
    close: () => pool.end(),
  };
}
