import {fromNow, type Post} from '@ninefold/core';
import {lockPost} from '../server/src/posts/findPosts';
import {savePost} from '../server/src/posts/savePosts';
import type {Services} from '../server/src/services';

/** Makes posts due together, `inMs` from now, which R3 forbids every caller of the API. */
export async function bringForward(
  {db}: Pick<Services, 'db'>,
  posts: Pick<Post, 'id' | 'workspaceId'>[],
  inMs = 0,
): Promise<string> {
  const scheduledAt = fromNow(inMs);
  await db.transaction(async tx => {
    for (const {id, workspaceId} of posts) {
      await savePost(tx, null, await lockPost(tx, workspaceId, id), {
        scheduledAt,
      });
    }
  });
  return scheduledAt;
}
