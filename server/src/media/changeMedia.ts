import {and, arrayContains, eq, inArray} from 'drizzle-orm';
import {mediaInUse, notFound, openStatuses, searchable} from '@ninefold/core';
import type {Queryable} from '../db/database';
import {media, type MediaRow} from '../db/schema/media';
import {posts, slotTime} from '../db/schema/posts';
import {announce, recordNotices} from '../live/announce';
import {toPost} from '../posts/toPost';
import {releaseItems} from './cleanUp';
import type {MediaLinks} from './links';

const POSTS_LISTED = 50;

function found<Row>([row]: Row[]): Row {
  if (!row) {
    throw notFound('photo or video');
  }
  return row;
}

export async function labelMedia(
  tx: Queryable,
  mediaId: string,
  label: string,
): Promise<MediaRow> {
  const rows = await tx
    .update(media)
    .set({label, searchLabel: searchable(label)})
    .where(eq(media.id, mediaId))
    .returning();
  await announce(tx, ...recordNotices('media', rows));
  return found(rows);
}

export async function deleteMedia(
  tx: Queryable,
  links: MediaLinks,
  mediaId: string,
): Promise<void> {
  // Waits for a post that is being saved with this item, and holds off the next.
  const item = found(
    await tx
      .select({id: media.id, workspaceId: media.workspaceId})
      .from(media)
      .where(eq(media.id, mediaId))
      .for('update'),
  );
  const needsIt = and(
    arrayContains(posts.mediaIds, [mediaId]),
    inArray(posts.status, openStatuses),
  );
  const count = await tx.$count(posts, needsIt);
  if (count > 0) {
    const rows = await tx
      .select()
      .from(posts)
      .where(needsIt)
      .orderBy(slotTime, posts.gridOrder)
      .limit(POSTS_LISTED);
    throw mediaInUse(
      rows.map(row => toPost(links, row)),
      count,
    );
  }
  await tx.delete(media).where(eq(media.id, mediaId));
  await releaseItems(tx, [item]);
  await announce(tx, ...recordNotices('media', [item]));
}
