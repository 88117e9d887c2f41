import {and, eq, inArray} from 'drizzle-orm';
import {ApiError, notFound} from '@ninefold/core';
import type {Queryable} from '../db/database';
import {accounts, type AccountRow} from '../db/schema/accounts';
import {memberships} from '../db/schema/people';
import {announceAccounts} from './announceAccounts';

export async function setApprovers(
  tx: Queryable,
  workspaceId: string,
  accountId: string,
  userIds: string[],
): Promise<AccountRow> {
  const approverIds = [...new Set(userIds)];
  // Locked, so that nobody becomes an approver while being removed from the team.
  const members = await tx
    .select({userId: memberships.userId})
    .from(memberships)
    .where(
      and(
        eq(memberships.workspaceId, workspaceId),
        inArray(memberships.userId, approverIds),
      ),
    )
    .for('key share');
  if (members.length < approverIds.length) {
    throw new ApiError(
      400,
      'notAMember',
      'Approvers must be members of this workspace',
    );
  }
  const [account] = await tx
    .update(accounts)
    .set({approverIds})
    .where(eq(accounts.id, accountId))
    .returning();
  if (!account) {
    throw notFound('account');
  }
  await announceAccounts(tx, workspaceId);
  return account;
}
