import {and, desc, eq, gte, inArray, lt, sql, type SQL} from 'drizzle-orm';
import * as z from 'zod';
import {instantSchema, type List, type ParsedInputOf} from '@ninefold/core';
import type {Queryable} from '../db/database';
import {pageOf, readCursor} from '../db/paging';
import {posts, slotTime, type PostRow} from '../db/schema/posts';

const UNDATED = 'infinity';
const slotKey = z.tuple([instantSchema.nullable(), z.int()]);

function after(cursor: string): SQL {
  const [time, gridOrder] = readCursor(cursor, slotKey);
  return sql`(${slotTime}, ${posts.gridOrder}) < (${time ?? UNDATED}, ${gridOrder})`;
}

export async function listPosts(
  db: Queryable,
  {
    workspaceId,
    accountId,
    status,
    from,
    to,
    cursor,
    limit,
  }: ParsedInputOf<'listPosts'>,
): Promise<List<PostRow>> {
  const rows = await db
    .select()
    .from(posts)
    .where(
      and(
        eq(posts.workspaceId, workspaceId),
        accountId ? eq(posts.accountId, accountId) : undefined,
        status ? inArray(posts.status, status) : undefined,
        from ? gte(slotTime, from) : undefined,
        from || to ? lt(slotTime, to ?? UNDATED) : undefined,
        cursor ? after(cursor) : undefined,
      ),
    )
    .orderBy(desc(slotTime), desc(posts.gridOrder))
    .limit(limit + 1);
  return pageOf(rows, limit, last => [last.scheduledAt, last.gridOrder]);
}
