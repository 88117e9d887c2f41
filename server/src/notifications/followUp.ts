import {and, eq, inArray, lte, sql} from 'drizzle-orm';
import {fromNow, MINUTE_MS} from '@ninefold/core';
import {now} from '../db/columns';
import type {Queryable} from '../db/database';
import type {FollowUp} from '../db/schema/handPostingColumns';
import {posts, type PostRow} from '../db/schema/posts';
import {transact} from '../db/transact';
import {addJobs} from '../jobs/queue';
import type {Task} from '../jobs/task';
import {sendReminders, type Round} from './reminders';

const NUDGE_AFTER_MS = 15 * MINUTE_MS;
const TELL_OWNER_AFTER_MS = 60 * MINUTE_MS;

export type FollowUpPlan = Pick<PostRow, 'followUp' | 'followUpAt'>;

/** Counted from now, so that a server that was down does not send two steps at once. */
export function planAfter(step: FollowUp): FollowUpPlan {
  switch (step) {
    case 'remind':
      return {followUp: 'nudge', followUpAt: fromNow(NUDGE_AFTER_MS)};
    case 'nudge':
      return {
        followUp: 'tellOwner',
        followUpAt: fromNow(TELL_OWNER_AFTER_MS - NUDGE_AFTER_MS),
      };
    case 'tellOwner':
      return {followUp: null, followUpAt: null};
  }
}

/** Sets the job for a plan that these posts' rows now hold. */
export async function awaitFollowUp(
  tx: Queryable,
  postIds: string[],
  {followUpAt}: FollowUpPlan,
): Promise<void> {
  if (followUpAt) {
    await addJobs(tx, followUpPosts, [{payload: {postIds}, runAt: followUpAt}]);
  }
}

async function lockDueRounds(
  tx: Queryable,
  postIds: string[],
): Promise<Round[]> {
  const rows = await tx
    .select()
    .from(posts)
    .where(
      and(
        inArray(posts.id, postIds),
        eq(posts.status, 'notified'),
        lte(posts.followUpAt, now),
      ),
    )
    .orderBy(posts.id)
    .for('no key update');
  return rows.flatMap(post =>
    post.followUp && post.followUpAt
      ? {post, step: post.followUp, at: post.followUpAt}
      : [],
  );
}

/** The row says what is due, so the job of a post that was snoozed or dealt with does nothing. */
export const followUpPosts: Task<{postIds: string[]}> = {
  name: 'followUpPosts',
  run: ({db}, {postIds}) =>
    transact(db, async tx => {
      const rounds = await lockDueRounds(tx, postIds);
      await sendReminders(tx, rounds);
      for (const taken of new Set(rounds.map(({step}) => step))) {
        const ids = rounds
          .filter(({step}) => step === taken)
          .map(({post}) => post.id);
        const plan = planAfter(taken);
        await tx
          .update(posts)
          // Nothing that people see has changed.
          .set({...plan, version: sql`version`, updatedAt: sql`updated_at`})
          .where(inArray(posts.id, ids));
        await awaitFollowUp(tx, ids, plan);
      }
    }),
};
