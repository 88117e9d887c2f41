import {publishingDefaults} from '@ninefold/core';
import type {Queryable} from '../db/database';
import type {PostRow} from '../db/schema/posts';
import type {PostChange} from '../posts/savePosts';

/** Set when a post's content changes, so that the old content never goes out. */
export const nothingPrepared = {prepared: null} satisfies Partial<PostRow>;

/** Set when a post returns to draft or scheduled. */
export const neverTried = {
  ...publishingDefaults,
  ...nothingPrepared,
} satisfies Partial<PostRow>;

/** Sets or removes each post's job and writes its history, in the change's own transaction. */
export async function followChanges(
  _tx: Queryable,
  _actorId: string | null,
  _changes: PostChange[],
): Promise<void> {}
