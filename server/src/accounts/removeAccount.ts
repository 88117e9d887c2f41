import {count, eq} from 'drizzle-orm';
import {ApiError, type OutputOf} from '@ninefold/core';
import type {Queryable} from '../db/database';
import {accounts} from '../db/schema/accounts';
import {posts} from '../db/schema/posts';
import {importFolderOf} from '../feed/importing/thumbnails';
import {discardFiles} from '../media/cleanUp';
import {removePosts} from '../posts/savePosts';
import {announceAccounts} from './announceAccounts';

// Keeps each statement within PostgreSQL's limit on parameters.
const POSTS_AT_ONCE = 5000;

export async function countAccountPosts(
  db: Queryable,
  accountId: string,
): Promise<OutputOf<'countAccountPosts'>> {
  const rows = await db
    .select({status: posts.status, total: count()})
    .from(posts)
    .where(eq(posts.accountId, accountId))
    .groupBy(posts.status);
  return Object.fromEntries(rows.map(({status, total}) => [status, total]));
}

/** Deletes the account with its token and posts. Without an actor, not even a post in flight holds it up. */
export async function removeAccount(
  tx: Queryable,
  actorId: string | null,
  accountId: string,
): Promise<void> {
  // Locked first, so that no new post slips in uncounted.
  const [account] = await tx
    .select({workspaceId: accounts.workspaceId})
    .from(accounts)
    .where(eq(accounts.id, accountId))
    .for('update');
  if (!account) {
    return;
  }
  const rows = await tx
    .select()
    .from(posts)
    .where(eq(posts.accountId, accountId))
    .orderBy(posts.id)
    .for('update');
  if (actorId && rows.some(post => post.status === 'publishing')) {
    throw new ApiError(
      409,
      'publishing',
      'A post is being published to this account. Wait for it or stop it, then remove the account',
    );
  }
  while (rows.length > 0) {
    await removePosts(tx, actorId, rows.splice(0, POSTS_AT_ONCE));
  }
  await tx.delete(accounts).where(eq(accounts.id, accountId));
  await discardFiles(tx, [importFolderOf({...account, id: accountId})]);
  await announceAccounts(tx, account.workspaceId);
}
