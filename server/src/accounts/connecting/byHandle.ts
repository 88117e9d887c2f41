import {ApiError} from '@ninefold/core';
import type {Queryable} from '../../db/database';
import {accounts, type AccountRow} from '../../db/schema/accounts';
import {announceAccounts} from '../announceAccounts';

/** Instagram tells nothing about a personal account, so its handle serves as its id. */
export async function addByHandle(
  tx: Queryable,
  workspaceId: string,
  handle: string,
): Promise<AccountRow> {
  const [account] = await tx
    .insert(accounts)
    .values({
      workspaceId,
      network: 'photo',
      kind: 'personal',
      handle,
      externalId: handle,
    })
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
