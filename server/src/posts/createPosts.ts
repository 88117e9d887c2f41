import {ApiError, blankDraft, revise, type ParsedInputOf} from '@ninefold/core';
import type {Queryable} from '../db/database';
import {posts, type PostRow} from '../db/schema/posts';
import type {Actor} from '../http/route';
import {settleChanges} from './savePosts';
import {readSurroundings} from './surroundings';

export async function createPosts(
  tx: Queryable,
  {workspaceId, userId}: Actor,
  wanted: ParsedInputOf<'createPosts'>['posts'],
): Promise<PostRow[]> {
  const surroundingsOf = await readSurroundings(tx, workspaceId, wanted);
  const values = wanted.map(post => ({
    ...revise(blankDraft(post.accountId), post, surroundingsOf(post)),
    id: post.id,
    workspaceId,
    authorId: userId,
  }));
  const rows = await tx
    .insert(posts)
    .values(values)
    .onConflictDoNothing()
    .returning();
  if (rows.length < wanted.length) {
    throw new ApiError(409, 'postExists', 'A post with this id already exists');
  }
  await settleChanges(
    tx,
    userId,
    rows.map(after => ({before: null, after})),
  );
  return rows;
}
