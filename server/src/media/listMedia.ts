import {and, desc, eq, inArray, like, or, sql, type SQL} from 'drizzle-orm';
import * as z from 'zod';
import {
  idSchema,
  instantInput,
  mustStartWord,
  searchWords,
  type List,
  type ParsedInputOf,
} from '@ninefold/core';
import type {Queryable} from '../db/database';
import {pageOf, readCursor} from '../db/paging';
import {media, usedFlag, type MediaRow} from '../db/schema/media';

const sortKey = z.tuple([instantInput, idSchema]);

function olderThan(cursor: string): SQL {
  const [createdAt, id] = readCursor(cursor, sortKey);
  return sql`(${media.createdAt}, ${media.id}) < (${createdAt}, ${id})`;
}

function labelHolds(word: string): SQL | undefined {
  const patterns = mustStartWord(word)
    ? [`${word}%`, `% ${word}%`]
    : [`%${word.replace(/[\\%_]/g, '\\$&')}%`];
  return or(...patterns.map(pattern => like(media.searchLabel, pattern)));
}

export async function listMedia(
  db: Queryable,
  {
    workspaceId,
    ids,
    type,
    usage,
    search = '',
    cursor,
    limit,
  }: ParsedInputOf<'listMedia'>,
): Promise<List<MediaRow>> {
  const rows = await db
    .select()
    .from(media)
    .where(
      and(
        eq(media.workspaceId, workspaceId),
        ids && inArray(media.id, ids),
        type && eq(media.type, type),
        usage && eq(usedFlag, usage === 'used' ? 1 : 0),
        ...searchWords(search).map(labelHolds),
        cursor ? olderThan(cursor) : undefined,
      ),
    )
    .orderBy(desc(media.createdAt), desc(media.id))
    .limit(limit + 1);
  return pageOf(rows, limit, ({createdAt, id}) => [createdAt, id]);
}
