import {and, desc, eq, not, sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import * as z from 'zod';
import {
  idSchema,
  instantSchema,
  latestFirst,
  toProfilePost,
  type List,
  type ProfilePost,
} from '@ninefold/core';
import {pageOf, readCursor} from '../db/paging';
import {importedPosts} from '../db/schema/feed';
import {posts, publishedTime} from '../db/schema/posts';
import type {Call} from '../http/route';
import {toPost} from '../posts/toPost';
import {isGoneFromProfile, isNotOurs} from './ownPosts';

type Listing = Call<'listProfilePosts'>;

const sortKey = z.tuple([instantSchema, idSchema]);

function after(
  cursor: string | undefined,
  time: SQLWrapper,
  id: SQLWrapper,
): SQL | undefined {
  const last = cursor && readCursor(cursor, sortKey);
  return last ? sql`(${time}, ${id}) < (${last[0]}, ${last[1]})` : undefined;
}

async function listOurs({db, links, input}: Listing): Promise<ProfilePost[]> {
  const rows = await db
    .select({row: posts, isGone: isGoneFromProfile(db)})
    .from(posts)
    .where(
      and(
        eq(posts.accountId, input.accountId),
        eq(posts.status, 'published'),
        after(input.cursor, publishedTime, posts.id),
      ),
    )
    .orderBy(desc(publishedTime), desc(posts.id))
    .limit(input.limit + 1);
  return rows.map(({row, isGone}) => ({
    ...toProfilePost(toPost(links, row)),
    isGone,
  }));
}

async function listImported({
  db,
  links,
  input,
  workspaceId,
}: Listing): Promise<ProfilePost[]> {
  const {accountId, isGone, publishedAt, id} = importedPosts;
  const rows = await db
    .select()
    .from(importedPosts)
    .where(
      and(
        eq(accountId, input.accountId),
        not(isGone),
        isNotOurs(db),
        after(input.cursor, publishedAt, id),
      ),
    )
    .orderBy(desc(publishedAt), desc(id))
    .limit(input.limit + 1);
  return rows.map(row => ({
    ...row,
    workspaceId,
    source: 'imported',
    thumbUrl: row.thumbKey && links.sign(row.thumbKey),
  }));
}

export async function listProfilePosts(
  call: Listing,
): Promise<List<ProfilePost>> {
  const both = await Promise.all([listOurs(call), listImported(call)]);
  return pageOf(both.flat().sort(latestFirst), call.input.limit, last => [
    last.publishedAt,
    last.id,
  ]);
}
