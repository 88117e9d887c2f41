import {eq, getTableColumns} from 'drizzle-orm';
import {wholeList} from '@ninefold/core';
import {theRow} from '../db/database';
import {memberships, users, workspaces} from '../db/schema/people';
import {route, type Route} from '../http/route';
import {announce} from '../live/announce';

export const workspaceRoutes: Route[] = [
  route('listWorkspaces', async ({db, userId}) =>
    wholeList(
      await db
        .select(getTableColumns(workspaces))
        .from(workspaces)
        .innerJoin(memberships, eq(memberships.workspaceId, workspaces.id))
        .where(eq(memberships.userId, userId))
        .orderBy(memberships.joinedAt),
    ),
  ),
  route('createWorkspace', ({write, input, userId}) =>
    write(async tx => {
      const workspace = theRow(
        await tx
          .insert(workspaces)
          .values({...input, ownerId: userId})
          .returning(),
      );
      await tx
        .insert(memberships)
        .values({workspaceId: workspace.id, userId, role: 'owner'});
      await announce(tx, {type: 'access', userId});
      return workspace;
    }),
  ),
  route('listMembers', async ({db, workspaceId}) =>
    wholeList(
      await db
        .select({
          ...getTableColumns(memberships),
          email: users.email,
          displayName: users.displayName,
        })
        .from(memberships)
        .innerJoin(users, eq(users.id, memberships.userId))
        .where(eq(memberships.workspaceId, workspaceId))
        .orderBy(memberships.joinedAt),
    ),
  ),
];
