import {
  assertDeletable,
  overwrittenFields,
  revise,
  reviseForNow,
  type EditableField,
  type ParsedInputOf,
} from '@ninefold/core';
import type {Queryable} from '../db/database';
import type {PostRow} from '../db/schema/posts';
import type {Actor} from '../http/route';
import {lockPost} from './findPosts';
import {removePosts, savePost} from './savePosts';
import {readSurroundings} from './surroundings';

export async function updatePost(
  tx: Queryable,
  {workspaceId, userId}: Actor,
  {postId, seen, ...changes}: ParsedInputOf<'updatePost'>,
): Promise<{row: PostRow; overwritten: EditableField[]}> {
  const post = await lockPost(tx, workspaceId, postId);
  const changed = {...post, ...changes};
  const surroundingsOf = await readSurroundings(tx, workspaceId, [changed]);
  const revision = revise(post, changes, surroundingsOf(changed));
  return {
    row: await savePost(tx, userId, post, revision),
    overwritten: overwrittenFields(post, changes, seen),
  };
}

export async function postNow(
  tx: Queryable,
  {workspaceId, userId}: Actor,
  postId: string,
): Promise<PostRow> {
  const post = await lockPost(tx, workspaceId, postId);
  const surroundingsOf = await readSurroundings(tx, workspaceId, [post]);
  return savePost(tx, userId, post, reviseForNow(post, surroundingsOf(post)));
}

export async function deletePost(
  tx: Queryable,
  {workspaceId, userId}: Actor,
  {postId, unlessPublished}: ParsedInputOf<'deletePost'>,
): Promise<void> {
  const post = await lockPost(tx, workspaceId, postId);
  assertDeletable(post, unlessPublished);
  await removePosts(tx, userId, [post]);
}
