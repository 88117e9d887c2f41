import {
  and,
  arrayContains,
  eq,
  getTableColumns,
  sql,
  type SQL,
} from 'drizzle-orm';
import {ApiError, notFound, type Membership, type Role} from '@ninefold/core';
import {announceAccounts} from '../accounts/announceAccounts';
import type {Queryable} from '../db/database';
import {accounts} from '../db/schema/accounts';
import {memberships, users} from '../db/schema/people';
import {announce, type Notice} from '../live/announce';

/** Covers members and invites alike. */
export function teamChanged(workspaceId: string): Notice {
  return {type: 'changed', workspaceId, subject: 'members'};
}

export function isMembership(
  workspaceId: string,
  userId: string,
): SQL | undefined {
  return and(
    eq(memberships.workspaceId, workspaceId),
    eq(memberships.userId, userId),
  );
}

export function membersOf(
  db: Queryable,
  workspaceId: string,
): Promise<Membership[]> {
  return db
    .select({
      ...getTableColumns(memberships),
      email: users.email,
      displayName: users.displayName,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.workspaceId, workspaceId))
    .orderBy(memberships.joinedAt);
}

export async function addMember(
  tx: Queryable,
  workspaceId: string,
  userId: string,
  role: Role,
): Promise<void> {
  await tx
    .insert(memberships)
    .values({workspaceId, userId, role})
    .onConflictDoNothing();
  await announce(tx, {type: 'access', userId}, teamChanged(workspaceId));
}

/** Ends access, the live connection and approver roles. Their posts and uploads stay. */
export async function endMembership(
  tx: Queryable,
  workspaceId: string,
  userId: string,
): Promise<void> {
  const [ended] = await tx
    .delete(memberships)
    .where(isMembership(workspaceId, userId))
    .returning();
  if (!ended) {
    throw notFound('member');
  }
  if (ended.role === 'owner') {
    throw new ApiError(
      409,
      'stillOwner',
      'A workspace needs its Owner. Hand it over or delete it first',
    );
  }
  await tx
    .update(accounts)
    .set({approverIds: sql`array_remove(${accounts.approverIds}, ${userId})`})
    .where(
      and(
        eq(accounts.workspaceId, workspaceId),
        arrayContains(accounts.approverIds, [userId]),
      ),
    );
  await announce(tx, {type: 'access', userId}, teamChanged(workspaceId));
  await announceAccounts(tx, workspaceId);
}
