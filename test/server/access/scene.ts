import {randomUUID} from 'node:crypto';
import {DAY_MS, fromNow} from '@ninefold/core';
import type {Stack} from '../../../dev/scratchStack';
import {media} from '../../../server/src/db/schema/media';
import {memberships, workspaces} from '../../../server/src/db/schema/people';
import {posts, type PostRow} from '../../../server/src/db/schema/posts';
import type {Person} from '../../support/team';

export type Cast = Record<'outsider' | 'member' | 'approver' | 'owner', Person>;

/** A new workspace in which every route has something to work on. */
export async function setScene(
  {services: {db}, instagram}: Stack,
  {owner, member, approver}: Cast,
) {
  const [workspaceId, mediaId] = [randomUUID(), randomUUID()];
  const ownerId = owner.user.id;
  await db
    .insert(workspaces)
    .values({id: workspaceId, name: 'Harbor Coffee', timezone: 'UTC', ownerId});
  await db.insert(memberships).values(
    [owner, member, approver].map(({user}) => ({
      workspaceId,
      userId: user.id,
      role: user.id === ownerId ? ('owner' as const) : ('member' as const),
    })),
  );
  const grant = instagram.addAccount({
    handle: `harbor_${workspaceId.slice(0, 8)}`,
  });
  const {id: accountId} = await owner.call('addAccount', {
    workspaceId,
    network: 'photo',
    kind: 'business',
    ...grant,
  });
  await owner.call('setApprovers', {
    accountId,
    approverIds: [approver.user.id],
  });
  const storageKey = `${workspaceId}/${mediaId}.jpg`;
  await db.insert(media).values({
    id: mediaId,
    workspaceId,
    uploaderId: ownerId,
    type: 'photo',
    storageKey,
    thumbKey: storageKey,
    width: 1,
    height: 1,
    sizeBytes: 1,
  });

  async function post(values: Partial<PostRow> = {}) {
    const id = randomUUID();
    await db.insert(posts).values({
      id,
      workspaceId,
      accountId,
      authorId: ownerId,
      format: 'single',
      mediaIds: [mediaId],
      caption: '',
      scheduledAt: fromNow(DAY_MS),
      status: 'scheduled',
      publishMode: 'notify',
      byHand: true,
      ...values,
    });
    return id;
  }

  return {
    workspaceId,
    accountId,
    mediaId,
    grant,
    post,
    owner,
    memberId: member.user.id,
  };
}

export type Scene = Awaited<ReturnType<typeof setScene>>;
