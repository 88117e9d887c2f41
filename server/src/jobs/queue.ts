import {sql} from 'drizzle-orm';
import type {Queryable} from '../db/database';
import type {Task} from './task';

export interface Job<Payload> {
  payload: Payload;
  runAt?: string;
  /** Replaces the waiting job that has the same key. */
  key?: string;
  maxAttempts?: number;
}

/** Sets jobs in the caller's transaction, so that they exist only if it commits. */
export async function addJobs<Payload>(
  tx: Queryable,
  task: Pick<Task<Payload>, 'name'> & Partial<Task<Payload>>,
  jobs: Job<Payload>[],
): Promise<void> {
  if (jobs.length === 0) {
    return;
  }
  const specs = jobs.map(({payload, runAt, key, maxAttempts}) => ({
    identifier: task.name,
    payload,
    run_at: runAt,
    job_key: key,
    max_attempts: maxAttempts,
    priority: task.isUrgent ? -1 : 0,
  }));
  await tx.execute(sql`
    select count(*) from graphile_worker.add_jobs(array(
      select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(specs)}::json)
    ))`);
}
