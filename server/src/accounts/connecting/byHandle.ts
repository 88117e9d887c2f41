import {and, eq, or} from 'drizzle-orm';
import {ApiError} from '@ninefold/core';
import type {Queryable} from '../../db/database';
import {accounts, type AccountRow} from '../../db/schema/accounts';
import {posts} from '../../db/schema/posts';
import {savePost} from '../../posts/savePosts';
import {announceAccounts} from '../announceAccounts';

type Identity = Pick<
  AccountRow,
  'workspaceId' | 'network' | 'handle' | 'externalId'
>;

function findMatches(
  tx: Queryable,
  {workspaceId, network, handle, externalId}: Identity,
): Promise<AccountRow[]> {
  return tx
    .select()
    .from(accounts)
    .where(
      and(
        eq(accounts.workspaceId, workspaceId),
        eq(accounts.network, network),
        or(eq(accounts.handle, handle), eq(accounts.externalId, externalId)),
      ),
    );
}

/** Instagram tells nothing about a personal account, so its handle serves as its id. */
export async function addByHandle(
  tx: Queryable,
  workspaceId: string,
  handle: string,
): Promise<AccountRow> {
  const identity: Identity = {
    workspaceId,
    network: 'photo',
    handle,
    externalId: handle,
  };
  const isKnown = (await findMatches(tx, identity)).length > 0;
  const [account] = isKnown
    ? []
    : await tx
        .insert(accounts)
        .values({...identity, kind: 'personal'})
        .onConflictDoNothing()
        .returning();
  if (!account) {
    throw new ApiError(
      409,
      'alreadyAdded',
      `@${handle} is already in this workspace`,
    );
  }
  await announceAccounts(tx, workspaceId);
  return account;
}

/**
 * An account added by its handle that now signs in has become a business one.
 * It keeps its posts; those scheduled for an approver stay with the approver.
 */
export async function upgradePersonal(
  tx: Queryable,
  userId: string,
  identity: Identity,
): Promise<void> {
  const [account, ...others] = await findMatches(tx, identity);
  if (account?.kind !== 'personal' || others.length > 0) {
    return;
  }
  await tx
    .update(accounts)
    .set({kind: 'business', externalId: identity.externalId})
    .where(eq(accounts.id, account.id));
  const scheduled = await tx
    .select()
    .from(posts)
    .where(and(eq(posts.accountId, account.id), eq(posts.status, 'scheduled')))
    .orderBy(posts.id)
    .for('no key update');
  for (const post of scheduled) {
    await savePost(tx, userId, post, {byHand: true});
  }
}
