import {HOUR_MS, type Post} from '@ninefold/core';
import type {Stack} from '../../../dev/scratchStack';
import {createTeam} from '../../support/team';

export const pair = (moved: Post, target: Post) => ({
  postIds: [moved.id, target.id] as [string, string],
});

/** A business account with a post at each of these hours from now. Null gives an undated draft. */
export async function plan<const Hours extends (number | null)[]>(
  stack: Stack,
  hours: Hours,
) {
  const team = await createTeam(stack);
  const account = await team.addBusiness();
  const mediaIds = [(await team.addPhoto()).id];
  const start = Date.now();
  const {items} = await team.owner.call('createPosts', {
    workspaceId: team.workspaceId,
    posts: hours.map((hour, index) => ({
      accountId: account.id,
      mediaIds,
      caption: `Post ${index}`,
      status: hour === null ? 'draft' : 'scheduled',
      scheduledAt:
        hour === null ? null : new Date(start + hour * HOUR_MS).toISOString(),
    })),
  });
  const grid = async () =>
    (
      await team.owner.call('listPosts', {
        workspaceId: team.workspaceId,
        accountId: account.id,
      })
    ).items;
  return {
    ...team,
    account,
    grid,
    posts: items as {[Index in keyof Hours]: Post},
  };
}
