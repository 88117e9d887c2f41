import {randomUUID} from 'node:crypto';
import {and, eq, or} from 'drizzle-orm';
import {NEEDS_RECONNECTING, type Network} from '@ninefold/core';
import {theRow, type Queryable} from '../../db/database';
import {accounts, type AccountRow} from '../../db/schema/accounts';
import {posts} from '../../db/schema/posts';
import {queueImports} from '../../feed/importing/importPosts';
import {addJobs} from '../../jobs/queue';
import type {Grant, Profile} from '../../networks/network';
import {savePost} from '../../posts/savePosts';
import {neverTried} from '../../publishing/postHooks';
import type {Settings} from '../../settings';
import {announceAccounts} from '../announceAccounts';
import {copyProfile} from '../copyProfile';
import {tokenColumns} from '../tokens/tokenColumns';
import {upgradePersonal} from './byHandle';

interface Connector {
  settings: Settings;
  workspaceId: string;
  userId: string;
}

export interface GrantedAccount {
  network: Network;
  grant: Grant;
  profile: Profile;
}

/** Scheduled posts that the expiry made Notify, or kept from being prepared, start afresh as Auto. */
async function resumePosts(
  tx: Queryable,
  userId: string,
  accountId: string,
): Promise<void> {
  const rows = await tx
    .select()
    .from(posts)
    .where(
      and(
        eq(posts.accountId, accountId),
        eq(posts.status, 'scheduled'),
        or(
          eq(posts.publishMode, 'notify'),
          eq(posts.errorCode, NEEDS_RECONNECTING),
        ),
        eq(posts.byHand, false),
      ),
    )
    .orderBy(posts.id)
    .for('no key update');
  for (const post of rows) {
    await savePost(tx, userId, post, {...neverTried, publishMode: 'auto'});
  }
}

/** Adds the account, or reconnects it if the workspace has it already. */
export async function saveAccount(
  tx: Queryable,
  {settings, workspaceId, userId}: Connector,
  {network, grant, profile}: GrantedAccount,
): Promise<AccountRow> {
  const access = {
    ...tokenColumns(settings, grant.credentials),
    tokenStatus: 'connected' as const,
    connectionId: randomUUID(),
    renewingUntil: null,
    grantorId: grant.grantorId,
    handle: profile.handle,
  };
  await upgradePersonal(tx, userId, {...profile, workspaceId, network});
  const account = theRow(
    await tx
      .insert(accounts)
      .values({
        ...access,
        workspaceId,
        network,
        kind: 'business',
        externalId: profile.externalId,
      })
      .onConflictDoUpdate({
        target: [accounts.workspaceId, accounts.network, accounts.externalId],
        set: access,
      })
      .returning(),
  );
  await resumePosts(tx, userId, account.id);
  await addJobs(tx, copyProfile, [
    {payload: {accountId: account.id, ...profile}},
  ]);
  await queueImports(tx, [account]);
  await announceAccounts(tx, workspaceId);
  return account;
}
