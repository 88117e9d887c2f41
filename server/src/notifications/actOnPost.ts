import {
  fromNow,
  notFound,
  type HandChange,
  type HandScene,
} from '@ninefold/core';
import {eq} from 'drizzle-orm';
import type {Queryable} from '../db/database';
import {accounts} from '../db/schema/accounts';
import {workspaces} from '../db/schema/people';
import type {PostRow} from '../db/schema/posts';
import type {Actor} from '../http/route';
import {lockPost} from '../posts/findPosts';
import {savePost} from '../posts/savePosts';
import {alertUsers} from './alertUsers';
import {awaitFollowUp, planAfter, type FollowUpPlan} from './followUp';

function planFor(post: PostRow, change: HandChange): FollowUpPlan | undefined {
  if (change.snoozedUntil) {
    return {followUp: 'remind', followUpAt: change.snoozedUntil};
  }
  const wasAtRest = post.status !== 'notified' || post.followUp === 'remind';
  return change.status === 'notified' && wasAtRest
    ? planAfter('remind')
    : undefined;
}

/** Applies a person's action under the post's lock, so that of two approvers only one wins. */
export async function actOnPost(
  tx: Queryable,
  actor: Actor,
  postId: string,
  act: (scene: HandScene) => HandChange,
): Promise<PostRow> {
  const {workspaceId, userId} = actor;
  const post = await lockPost(tx, workspaceId, postId);
  const [account] = await tx
    .select({approverIds: accounts.approverIds, ownerId: workspaces.ownerId})
    .from(accounts)
    .innerJoin(workspaces, eq(workspaces.id, accounts.workspaceId))
    .where(eq(accounts.id, post.accountId));
  if (!account) {
    throw notFound('account');
  }
  const change = act({post, account, member: actor, now: Date.now()});
  const plan = planFor(post, change);
  const saved = await savePost(tx, userId, post, {...change, ...plan});
  if (plan) {
    await awaitFollowUp(tx, [postId], plan);
  }
  if (change.handledBy || (change.snoozedUntil ?? '') > fromNow()) {
    const ownerWasTold = post.status === 'notified' && !post.followUp;
    await alertUsers(
      tx,
      [...account.approverIds, ...(ownerWasTold ? [account.ownerId] : [])],
      {kind: 'clear', title: '', body: '', workspaceId, postId},
    );
  }
  return saved;
}
