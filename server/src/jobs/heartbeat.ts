import {sql} from 'drizzle-orm';
import {now} from '../db/columns';
import type {Queryable} from '../db/database';
import {heartbeats} from '../db/schema/publishing';

/** Says that this pool lives, and frees the jobs of silent ones, which graphile-worker would hold for 4 hours. */
export async function beat(
  db: Queryable,
  poolId: string,
  leaseMs: number,
): Promise<void> {
  await db
    .insert(heartbeats)
    .values({poolId})
    .onConflictDoUpdate({target: heartbeats.poolId, set: {beatAt: now}});
  await db.execute(sql`
    with silent as (
      delete from ${heartbeats}
      where beat_at < now() - ${leaseMs} * interval '1 millisecond'
      returning pool_id
    )
    select graphile_worker.force_unlock_workers(array_agg(pool_id))
    from silent having count(*) > 0`);
}
