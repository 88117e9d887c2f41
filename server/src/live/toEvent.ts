import {and, eq, inArray} from 'drizzle-orm';
import {liveEventSchema, type LiveEvent} from '@ninefold/core';
import {media} from '../db/schema/media';
import {posts} from '../db/schema/posts';
import {toMediaItem} from '../media/toMediaItem';
import {toPost} from '../posts/toPost';
import type {Services} from '../services';
import type {Notice} from './announce';

type RecordNotice = Extract<Notice, {ids: string[]}>;

async function readRecords(
  {db, links}: Services,
  {type, workspaceId, ids}: RecordNotice,
): Promise<{id: string}[]> {
  const table = type === 'posts' ? posts : media;
  const named = and(eq(table.workspaceId, workspaceId), inArray(table.id, ids));
  if (type === 'posts') {
    const rows = await db.select().from(posts).where(named);
    return rows.map(row => toPost(links, row));
  }
  const rows = await db.select().from(media).where(named);
  return rows.map(row => toMediaItem(links, row));
}

/** Fills a notice with its records as they are now; those that are gone were removed. */
export async function toEvent(
  services: Services,
  notice: Exclude<Notice, {type: 'access'}>,
): Promise<LiveEvent> {
  if (!('ids' in notice)) {
    return liveEventSchema.parse(notice);
  }
  const items = await readRecords(services, notice);
  const found = new Set(items.map(({id}) => id));
  const removedIds = notice.ids.filter(id => !found.has(id));
  return liveEventSchema.parse({...notice, items, removedIds});
}
