import {eq, getTableColumns} from 'drizzle-orm';
import {notFound, type ParsedInputOf, type Workspace} from '@ninefold/core';
import {theRow, type Queryable} from '../db/database';
import {memberships, workspaces} from '../db/schema/people';
import {announce} from '../live/announce';
import {addMember} from './members';

export function workspacesOf(
  db: Queryable,
  userId: string,
): Promise<Workspace[]> {
  return db
    .select(getTableColumns(workspaces))
    .from(workspaces)
    .innerJoin(memberships, eq(memberships.workspaceId, workspaces.id))
    .where(eq(memberships.userId, userId))
    .orderBy(memberships.joinedAt);
}

export async function createWorkspace(
  tx: Queryable,
  ownerId: string,
  values: ParsedInputOf<'createWorkspace'>,
): Promise<Workspace> {
  const workspace = theRow(
    await tx
      .insert(workspaces)
      .values({...values, ownerId})
      .returning(),
  );
  await addMember(tx, workspace.id, ownerId, 'owner');
  return workspace;
}

export async function changeWorkspace(
  tx: Queryable,
  workspaceId: string,
  values: Partial<Workspace>,
): Promise<Workspace> {
  const [workspace] = await tx
    .update(workspaces)
    // The name is always set, as an update that sets nothing is an error.
    .set({...values, name: values.name ?? workspaces.name})
    .where(eq(workspaces.id, workspaceId))
    .returning();
  if (!workspace) {
    throw notFound('workspace');
  }
  await announce(tx, {type: 'changed', workspaceId, subject: 'workspace'});
  return workspace;
}
