import {eq} from 'drizzle-orm';
import {ApiError} from '@ninefold/core';
import type {Queryable} from '../db/database';
import {idempotencyKeys} from '../db/schema/idempotency';
import {workspaces} from '../db/schema/people';
import {posts} from '../db/schema/posts';
import {announce, type Notice} from '../live/announce';
import {discardFiles} from '../media/cleanUp';
import {membersOf} from './members';

export async function deleteWorkspace(
  tx: Queryable,
  workspaceId: string,
): Promise<void> {
  const isWorkspace = eq(workspaces.id, workspaceId);
  // Locked, so that no post is added or claimed by the publisher meanwhile.
  await tx.select().from(workspaces).where(isWorkspace).for('update');
  const held = await tx
    .select({status: posts.status})
    .from(posts)
    .where(eq(posts.workspaceId, workspaceId))
    .orderBy(posts.id)
    .for('update');
  if (held.some(({status}) => status === 'publishing')) {
    throw new ApiError(
      409,
      'publishing',
      'A post is being published. Wait for it or stop it, then delete the workspace',
    );
  }
  const members = await membersOf(tx, workspaceId);
  await tx.delete(workspaces).where(isWorkspace);
  // Stored answers hold its captions.
  await tx
    .delete(idempotencyKeys)
    .where(eq(idempotencyKeys.workspaceId, workspaceId));
  await discardFiles(tx, [workspaceId]);
  await announce(
    tx,
    ...members.map(({userId}): Notice => ({type: 'access', userId})),
  );
}
