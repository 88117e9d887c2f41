import {eq} from 'drizzle-orm';
import {ApiError, mayReconnect, notFound} from '@ninefold/core';
import type {Queryable} from '../db/database';
import {accounts, type AccountRow} from '../db/schema/accounts';
import type {Standing} from '../http/access';

export async function findAccount(
  db: Queryable,
  id: string,
): Promise<AccountRow | undefined> {
  const [account] = await db.select().from(accounts).where(eq(accounts.id, id));
  return account;
}

export function listAccounts(
  db: Queryable,
  workspaceId: string,
): Promise<AccountRow[]> {
  return db
    .select()
    .from(accounts)
    .where(eq(accounts.workspaceId, workspaceId))
    .orderBy(accounts.createdAt, accounts.handle);
}

export async function findAccountToReconnect(
  db: Queryable,
  actor: Standing & {userId: string},
  id: string,
): Promise<AccountRow> {
  const account = await findAccount(db, id);
  if (account?.workspaceId !== actor.workspaceId) {
    throw notFound('account');
  }
  if (!mayReconnect(account, actor)) {
    throw new ApiError(
      403,
      'approversOnly',
      "Only the Owner and this account's approvers can reconnect it",
    );
  }
  if (account.kind === 'personal') {
    throw new ApiError(
      409,
      'personalAccount',
      'A personal account has no sign-in to renew',
    );
  }
  return account;
}
