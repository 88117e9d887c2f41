import {and, eq, inArray} from 'drizzle-orm';
import type {PostFields, Surroundings} from '@ninefold/core';
import {theRow, type Queryable} from '../db/database';
import {accounts} from '../db/schema/accounts';
import {media} from '../db/schema/media';
import {inOrderOf} from './findPosts';

type Parts = Pick<PostFields, 'accountId' | 'mediaIds'>;

/**
 * Reads the accounts and media of several posts at once, and gives a look-up for each.
 * An id from another workspace is not found.
 */
export async function readSurroundings(
  tx: Queryable,
  workspaceId: string,
  all: Parts[],
): Promise<(post: Parts) => Surroundings> {
  const accountIds = [...new Set(all.map(post => post.accountId))];
  const accountRows = await tx
    .select()
    .from(accounts)
    .where(
      and(
        eq(accounts.workspaceId, workspaceId),
        inArray(accounts.id, accountIds),
      ),
    );
  const mediaIds = [...new Set(all.flatMap(post => post.mediaIds))];
  // Locked, so that none is deleted before the post that needs it is saved.
  const mediaRows = await tx
    .select()
    .from(media)
    .where(and(eq(media.workspaceId, workspaceId), inArray(media.id, mediaIds)))
    .for('key share');
  return post => ({
    account: theRow(inOrderOf([post.accountId], accountRows, 'account')),
    slides: inOrderOf(post.mediaIds, mediaRows, 'photo or video'),
    now: Date.now(),
  });
}
