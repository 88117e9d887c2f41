import {
  ApiError,
  editLock,
  mayStop,
  revise,
  reviseForNow,
  UNCONFIRMED,
  type ParsedInputOf,
} from '@ninefold/core';
import type {Queryable} from '../db/database';
import type {PostRow} from '../db/schema/posts';
import type {Actor} from '../http/route';
import {lockPost, lockPosts} from '../posts/findPosts';
import {savePost} from '../posts/savePosts';
import {readSurroundings} from '../posts/surroundings';
import {failed, published, reasons} from './decide/outcome';

export async function stopPost(
  tx: Queryable,
  {workspaceId, userId}: Actor,
  postId: string,
): Promise<PostRow> {
  const post = await lockPost(tx, workspaceId, postId);
  if (post.status !== 'publishing') {
    throw new ApiError(
      409,
      'notPublishing',
      'This post is not being published',
    );
  }
  if (post.sentAt || !mayStop(post)) {
    throw new ApiError(
      409,
      'alreadySent',
      'This post has been sent and may be live, so it cannot be stopped now',
    );
  }
  return savePost(tx, userId, post, {...failed(reasons.stopped), claim: null});
}

async function lockUnconfirmed(
  tx: Queryable,
  workspaceId: string,
  postId: string,
): Promise<PostRow> {
  const post = await lockPost(tx, workspaceId, postId);
  if (editLock(post) !== UNCONFIRMED) {
    throw new ApiError(409, 'notUnconfirmed', 'This post is not in doubt');
  }
  return post;
}

export async function confirmPostLive(
  tx: Queryable,
  {workspaceId, userId}: Actor,
  postId: string,
): Promise<PostRow> {
  const post = await lockUnconfirmed(tx, workspaceId, postId);
  return savePost(tx, userId, post, published(post, null, {now: Date.now()}));
}

export async function tryPostAgain(
  tx: Queryable,
  {workspaceId, userId}: Actor,
  postId: string,
): Promise<PostRow> {
  const post = await lockUnconfirmed(tx, workspaceId, postId);
  const surroundingsOf = await readSurroundings(tx, workspaceId, [post]);
  // As if still scheduled, so that a token that has died meanwhile does not make it Notify.
  const released = {...post, status: 'scheduled' as const};
  return savePost(
    tx,
    userId,
    post,
    reviseForNow(released, surroundingsOf(post)),
  );
}

export async function reschedulePosts(
  tx: Queryable,
  {workspaceId, userId}: Actor,
  moves: ParsedInputOf<'reschedulePosts'>['posts'],
): Promise<PostRow[]> {
  const times = new Map(moves.map(({id, scheduledAt}) => [id, scheduledAt]));
  const rows = await lockPosts(tx, workspaceId, [...times.keys()]);
  const surroundingsOf = await readSurroundings(tx, workspaceId, rows);
  const saved: PostRow[] = [];
  for (const post of rows) {
    if (post.status !== 'failed') {
      throw new ApiError(
        409,
        'notFailed',
        'Someone has already dealt with one of these posts, so none was rescheduled',
      );
    }
    const revision = revise(
      post,
      {status: 'scheduled', scheduledAt: times.get(post.id)},
      surroundingsOf(post),
    );
    saved.push(await savePost(tx, userId, post, revision));
  }
  return saved;
}
