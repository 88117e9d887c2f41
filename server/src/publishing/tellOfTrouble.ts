import {and, eq} from 'drizzle-orm';
import {
  NEEDS_RECONNECTING,
  UNCONFIRMED,
  type PushMessage,
} from '@ninefold/core';
import type {Queryable} from '../db/database';
import {accounts} from '../db/schema/accounts';
import {workspaces} from '../db/schema/people';
import {posts, type PostRow} from '../db/schema/posts';
import {transact} from '../db/transact';
import {addJobs} from '../jobs/queue';
import type {Task} from '../jobs/task';
import {alertUsers, sendAlerts} from '../notifications/alertUsers';
import type {Happening} from './history';

function headline({status, errorCode}: PostRow, handle: string): string {
  if (errorCode === UNCONFIRMED) {
    return `Check whether a post is live on @${handle}`;
  }
  if (status === 'published') {
    return `A post to @${handle} is live, but incomplete`;
  }
  return status === 'failed'
    ? `A post to @${handle} failed`
    : `A post to @${handle} may not go out`;
}

/** A push and an e-mail to the author and the Owner, unless the post has moved on since. */
export const tellOfTrouble: Task<Pick<PostRow, 'id' | 'status'>> = {
  name: 'tellOfTrouble',
  async run({db}, {id: postId, status}) {
    const [found] = await db
      .select({
        post: posts,
        handle: accounts.handle,
        ownerId: workspaces.ownerId,
      })
      .from(posts)
      .innerJoin(accounts, eq(accounts.id, posts.accountId))
      .innerJoin(workspaces, eq(workspaces.id, posts.workspaceId))
      .where(and(eq(posts.id, postId), eq(posts.status, status)));
    const body = found?.post.errorMessage;
    if (!body) {
      return;
    }
    const {post, handle, ownerId} = found;
    const message: PushMessage = {
      kind: 'publishing',
      at: post.updatedAt,
      title: headline(post, handle),
      body,
      workspaceId: post.workspaceId,
      postId,
    };
    const people = [...new Set([ownerId, post.authorId])];
    await transact(db, tx =>
      // An expired account sends one push of its own, however many posts it fails.
      post.errorCode === NEEDS_RECONNECTING
        ? sendAlerts(
            tx,
            people.map(userId => ({userId, message, by: 'mail'})),
          )
        : alertUsers(tx, people, message, {mail: true}),
    );
  },
};

export function reportTrouble(
  tx: Queryable,
  happenings: Happening[],
): Promise<void> {
  const jobs = happenings
    .filter(
      ({kind, post}) =>
        kind === 'failed' ||
        (kind === 'published' && post.errorCode !== null) ||
        (kind === 'warned' && post.errorCode !== NEEDS_RECONNECTING),
    )
    .map(({post: {id, status}}) => ({payload: {id, status}}));
  return addJobs(tx, tellOfTrouble, jobs);
}
