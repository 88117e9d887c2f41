import {
  DAY_MS,
  fromNow,
  publishingDefaults,
  type MovedPost,
  type Post,
} from '@ninefold/core';
import type {Outcome} from '../outbox/outbox';
import type {Runtime} from '../runtime';
import {loadPosts} from './loadPosts';

/** The failed posts, and those that take up today and the days after it. */
export async function loadFailedAndUpcoming(
  runtime: Runtime,
  workspaceId: string,
  accountId?: string,
): Promise<Post[]> {
  const [failed, recent] = await Promise.all([
    loadPosts(runtime, workspaceId, {accountId, status: ['failed']}),
    loadPosts(runtime, workspaceId, {accountId, from: fromNow(-DAY_MS)}),
  ]);
  return [...failed, ...recent.filter(post => post.status !== 'failed')];
}

export function reschedulePosts(
  {outbox}: Runtime,
  workspaceId: string,
  moved: MovedPost[],
): Promise<Outcome<'reschedulePosts'>> {
  return outbox.send({
    name: 'reschedulePosts',
    input: {
      workspaceId,
      posts: moved.map(({id, scheduledAt}) => ({id, scheduledAt})),
    },
    patches: Object.fromEntries(
      moved.map(({id, scheduledAt}) => [
        id,
        {...publishingDefaults, status: 'scheduled', scheduledAt},
      ]),
    ),
  });
}
