import {
  and,
  eq,
  exists,
  inArray,
  isNull,
  notExists,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import {UNCONFIRMED} from '@ninefold/core';
import type {Queryable} from '../db/database';
import {importedPosts} from '../db/schema/feed';
import {posts} from '../db/schema/posts';

/** Our posts that may be on the profile under an id that we were never told. */
export const mayBeLiveUnnamed = and(
  isNull(posts.externalPostId),
  or(
    inArray(posts.status, ['published', 'publishing', 'notified']),
    eq(posts.errorCode, UNCONFIRMED),
  ),
);

// Kept apart, as one condition with an "or" could use neither index nor hash.
const waysToBeOnePost = [
  and(
    eq(posts.accountId, importedPosts.accountId),
    eq(posts.externalPostId, importedPosts.externalPostId),
  ),
  and(eq(posts.id, importedPosts.lookAlikeId), mayBeLiveUnnamed),
];

/** A condition on imported posts. */
export function isNotOurs(db: Queryable): SQL | undefined {
  return and(
    ...waysToBeOnePost.map(same =>
      notExists(db.select({id: posts.id}).from(posts).where(same)),
    ),
  );
}

/** A condition on our posts. */
export function isGoneFromProfile(db: Queryable): SQL<boolean> {
  const ways = waysToBeOnePost.map(same =>
    exists(
      db
        .select({id: importedPosts.id})
        .from(importedPosts)
        .where(and(same, importedPosts.isGone)),
    ),
  );
  return sql<boolean>`${or(...ways)}`;
}
