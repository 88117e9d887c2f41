import {and, eq} from 'drizzle-orm';
import {ApiError, notFound, type Workspace} from '@ninefold/core';
import type {Queryable} from '../db/database';
import {memberships} from '../db/schema/people';
import type {Actor} from '../http/route';
import {announce} from '../live/announce';
import {isMembership, teamChanged} from './members';
import {changeWorkspace} from './workspaces';

export async function handOver(
  tx: Queryable,
  {workspaceId, userId}: Actor,
  ownerId: string,
): Promise<Workspace> {
  // Conditional, so that two hand-overs at once cannot make two Owners.
  const steppedDown = await tx
    .update(memberships)
    .set({role: 'member'})
    .where(
      and(isMembership(workspaceId, userId), eq(memberships.role, 'owner')),
    );
  if (steppedDown.rowCount === 0) {
    throw new ApiError(403, 'ownerOnly', 'You have already handed it over');
  }
  const steppedUp = await tx
    .update(memberships)
    .set({role: 'owner'})
    .where(isMembership(workspaceId, ownerId));
  if (steppedUp.rowCount === 0) {
    throw notFound('member');
  }
  await announce(tx, teamChanged(workspaceId));
  return changeWorkspace(tx, workspaceId, {ownerId});
}
