import {and, eq, inArray} from 'drizzle-orm';
import {ApiError, notFound, type Role} from '@ninefold/core';
import type {Queryable} from '../db/database';
import {accounts} from '../db/schema/accounts';
import {media} from '../db/schema/media';
import {memberships, workspaces} from '../db/schema/people';
import {posts} from '../db/schema/posts';

export interface Standing {
  workspaceId: string;
  role: Role;
}

/** The first of these ids that an input holds names its workspace. Handlers scope the rest. */
const anchors = [
  {
    field: 'workspaceId',
    thing: 'workspace',
    table: workspaces,
    owner: workspaces.id,
  },
  {field: 'postId', thing: 'post', table: posts, owner: posts.workspaceId},
  {
    field: 'accountId',
    thing: 'account',
    table: accounts,
    owner: accounts.workspaceId,
  },
  {
    field: 'mediaId',
    thing: 'photo or video',
    table: media,
    owner: media.workspaceId,
  },
  {field: 'postIds', thing: 'post', table: posts, owner: posts.workspaceId},
];

/** The one place where membership and role are checked. */
export async function requireStanding(
  db: Queryable,
  userId: string,
  needed: Role,
  input: object,
): Promise<Standing> {
  const anchor = anchors.find(({field}) => field in input);
  if (!anchor) {
    throw new Error('This input names no workspace');
  }
  const {field, thing, table, owner} = anchor;
  const ids = [Reflect.get(input, field) as string | string[]].flat();
  const [standing] = await db
    .select({workspaceId: memberships.workspaceId, role: memberships.role})
    .from(memberships)
    .innerJoin(table, eq(owner, memberships.workspaceId))
    .where(
      and(eq(memberships.userId, userId), inArray(table.id, ids.slice(0, 1))),
    );
  if (!standing) {
    throw notFound(thing);
  }
  if (needed === 'owner' && standing.role !== 'owner') {
    throw new ApiError(403, 'ownerOnly', 'Only the Owner can do this');
  }
  return standing;
}
