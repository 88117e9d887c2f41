import {fromNow, type Post} from '@ninefold/core';
import {awaitFollowUp} from '../server/src/notifications/followUp';
import {lockPost} from '../server/src/posts/findPosts';
import {savePost} from '../server/src/posts/savePosts';
import type {Services} from '../server/src/services';

/** Skips the wait for a notified post's next step: a snooze's end, the nudge, or telling the Owner. Gives the time skipped. */
export function followUpNow(
  {db}: Pick<Services, 'db'>,
  {id, workspaceId}: Pick<Post, 'id' | 'workspaceId'>,
): Promise<number | null> {
  return db.transaction(async tx => {
    const post = await lockPost(tx, workspaceId, id);
    if (!post.followUpAt) {
      return null;
    }
    const followUpAt = fromNow();
    const saved = await savePost(tx, null, post, {
      followUpAt,
      snoozedUntil: null,
    });
    await awaitFollowUp(tx, [id], saved);
    return Date.parse(post.followUpAt) - Date.now();
  });
}
