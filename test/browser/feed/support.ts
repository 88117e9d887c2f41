import type {Page} from '@playwright/test';
import {addDays, toInstant, toWallTime, type Post} from '@ninefold/core';
import {centreOf, type Pointer} from '../../../dev/pointers';
import type {Team} from '../../support/team';
import {expect} from '../support/fixtures';

export const tile = (page: Page, {id}: Post) => page.getByTestId(`tile-${id}`);
export const lifted = (page: Page) => page.getByTestId('lifted-tile');

/** An account with a post at each of these times, two days ahead. Null gives an undated draft. */
export async function plan<const Times extends (string | null)[]>(
  team: Team,
  times: Times,
) {
  const {timezone, id: workspaceId} = team.workspace;
  const account = await team.addBusiness();
  const mediaIds = [(await team.addPhoto()).id];
  const day = addDays(toWallTime(Date.now(), timezone).day, 2);
  const {items} = await team.owner.call('createPosts', {
    workspaceId,
    posts: times.map((time, index) => ({
      accountId: account.id,
      mediaIds,
      caption: `Post ${index}`,
      status: time ? 'scheduled' : 'draft',
      scheduledAt: time && toInstant({day, time}, timezone),
    })),
  });
  return items as {[Index in keyof Times]: Post};
}

/** Waits until the server has these posts at these times. */
export function expectSaved(
  team: Team,
  posts: Post[],
  times: (string | null)[],
) {
  const timeOf = async (post: Post) => {
    const {scheduledAt} = await team.read(post);
    return scheduledAt && toWallTime(scheduledAt, team.workspace.timezone).time;
  };
  return expect.poll(() => Promise.all(posts.map(timeOf))).toEqual(times);
}

export async function lift(page: Page, pointer: Pointer, post: Post) {
  await expect(lifted(page)).toBeHidden();
  // Waits until the tile is at rest and nothing covers it.
  await tile(page, post).hover({trial: true});
  const {x, y} = await centreOf(tile(page, post));
  await pointer.press({x, y});
  await pointer.moveTo({x: x + 6, y}, 1);
  await expect(lifted(page)).toBeVisible();
}

export async function dropOn(page: Page, pointer: Pointer, target: Post) {
  await pointer.moveTo(await centreOf(tile(page, target)));
  await pointer.release();
}

export async function drag(
  page: Page,
  pointer: Pointer,
  post: Post,
  target: Post,
) {
  await lift(page, pointer, post);
  await dropOn(page, pointer, target);
}
