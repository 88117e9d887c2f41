import {and, eq, inArray, lte, sql, type SQL} from 'drizzle-orm';
import type {Queryable} from '../../db/database';
import {posts} from '../../db/schema/posts';
import {
  nextLookOf,
  nextStepOf,
  type Step,
} from '../../db/schema/publishingColumns';
import {at} from '../decide/outcome';
import type {Turn} from '../turn';
import {isAnyOf} from './isAnyOf';

export type LaneName = Step | 'notify';

const nextStep = nextStepOf(posts);
export const nextLook = nextLookOf(posts);

export function needsStepBy(step: LaneName, time: number): SQL | undefined {
  return and(eq(nextStep, step), lte(nextLook, at(time)));
}

/** The earliest time at which a post needs each of these steps. */
export async function readAgenda(
  db: Queryable,
  steps: LaneName[],
): Promise<{step: LaneName; time: number}[]> {
  const {rows} = await db.execute<{step: LaneName; time: number}>(sql`
    select lane.step, (extract(epoch from first.time) * 1000)::float8 as time
    from unnest(${sql.param(steps)}::text[]) lane(step), lateral (
      select ${nextLook} as time from ${posts}
      where ${nextStep} = lane.step and ${nextLook} is not null
      order by 1 limit 1
    ) first`);
  return rows;
}

/** Keeps other workers off the posts whose calls are still in flight here. */
export async function renewLeases(
  db: Queryable,
  turns: Turn[],
  until: number,
): Promise<void> {
  const held = db
    .select({id: posts.id})
    .from(posts)
    .where(
      and(
        isAnyOf(
          posts.id,
          turns.map(({post}) => post.id),
        ),
        isAnyOf(
          posts.claim,
          turns.flatMap(({post}) => post.claim ?? []),
        ),
      ),
    )
    .for('no key update', {skipLocked: true});
  await db
    .update(posts)
    .set({...unseen, lookAt: at(until)})
    .where(inArray(posts.id, held));
}

/** For an update that changes nothing that users can see. */
export const unseen = {
  version: sql`${posts.version}`,
  updatedAt: sql`${posts.updatedAt}`,
};
