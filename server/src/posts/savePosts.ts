import {eq, inArray} from 'drizzle-orm';
import {differingFields, handPostingDefaults} from '@ninefold/core';
import {theRow, type Queryable} from '../db/database';
import {posts, type PostRow} from '../db/schema/posts';
import {announce, recordNotices} from '../live/announce';
import {
  followChanges,
  neverTried,
  nothingPrepared,
} from '../publishing/postHooks';
import {countMediaUse} from './countMediaUse';

/** `before` is null for a new post, and `after` for a deleted one. */
export interface PostChange {
  before: PostRow | null;
  after: PostRow | null;
}

/** What every change to posts brings with it: jobs, history, use counts and live updates. */
export async function settleChanges(
  tx: Queryable,
  actorId: string | null,
  changes: PostChange[],
): Promise<void> {
  await followChanges(tx, actorId, changes);
  const recounted = await countMediaUse(tx, changes);
  const changed = changes.flatMap(({before, after}) => after ?? before ?? []);
  await announce(
    tx,
    ...recordNotices('posts', changed),
    ...recordNotices('media', recounted),
  );
}

const contentFields = ['accountId', 'mediaIds', 'caption'];

/** Clears what an edit makes untrue. */
function resetsFor(post: PostRow, values: Partial<PostRow>): Partial<PostRow> {
  const {status = post.status} = values;
  if (
    status !== post.status &&
    (status === 'draft' || status === 'scheduled')
  ) {
    return {...neverTried, ...handPostingDefaults};
  }
  const hasNewContent = differingFields(post, values).some(field =>
    contentFields.includes(field),
  );
  return hasNewContent ? nothingPrepared : {};
}

/** Changes a post that the caller has locked. */
export async function savePost(
  tx: Queryable,
  actorId: string | null,
  before: PostRow,
  values: Partial<PostRow>,
): Promise<PostRow> {
  const after = theRow(
    await tx
      .update(posts)
      .set({...resetsFor(before, values), ...values})
      .where(eq(posts.id, before.id))
      .returning(),
  );
  await settleChanges(tx, actorId, [{before, after}]);
  return after;
}

/** Deletes posts that the caller has locked. */
export async function removePosts(
  tx: Queryable,
  actorId: string | null,
  rows: PostRow[],
): Promise<void> {
  await tx.delete(posts).where(
    inArray(
      posts.id,
      rows.map(({id}) => id),
    ),
  );
  await settleChanges(
    tx,
    actorId,
    rows.map(before => ({before, after: null})),
  );
}
