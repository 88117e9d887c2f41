import {inArray} from 'drizzle-orm';
import {fromNow} from '@ninefold/core';
import type {Queryable} from '../db/database';
import {posts, type PostRow} from '../db/schema/posts';
import {inOrderOf} from '../posts/findPosts';
import {settleChanges} from '../posts/savePosts';
import {awaitFollowUp, planAfter} from './followUp';
import {sendReminders} from './reminders';

/** Hands due Notify posts, which the caller has locked, over to their approvers. */
export async function notifyDue(tx: Queryable, rows: PostRow[]): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const ids = rows.map(({id}) => id);
  const notifiedAt = fromNow();
  const plan = planAfter('remind');
  const notified = await tx
    .update(posts)
    .set({status: 'notified', notifiedAt, ...plan})
    .where(inArray(posts.id, ids))
    .returning();
  await settleChanges(
    tx,
    null,
    inOrderOf(ids, notified, 'post').map((after, index) => ({
      before: rows[index] ?? null,
      after,
    })),
  );
  await sendReminders(
    tx,
    rows.map(post => ({
      post,
      step: 'remind',
      at: post.scheduledAt ?? notifiedAt,
    })),
  );
  await awaitFollowUp(tx, ids, plan);
}
