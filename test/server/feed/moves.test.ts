import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {compareSlots, freeSlots, type Post} from '@ninefold/core';
import {bringForward} from '../../../dev/bringForward';
import {listen} from '../../../dev/listen';
import {stackForFile} from '../../support/stackForFile';
import {pair, plan} from './support';

const stack = stackForFile();
const slotOf = ({scheduledAt, gridOrder}: Post) => ({scheduledAt, gridOrder});
const patiently = {timeout: 40_000};

test('a swap reaches teammates, and its repeat does not swap back', async () => {
  const {
    owner,
    posts: [a, b],
    grid,
    addMember,
  } = await plan(stack, [10, 14]);
  const live = await listen(stack, (await addMember()).token);
  const key = randomUUID();
  const answers = await Promise.all(
    [1, 2, 3].map(() => owner.call('swapPosts', pair(a, b), key)),
  );
  const swapped = [
    {id: a.id, ...slotOf(b)},
    {id: b.id, ...slotOf(a)},
  ];
  answers.forEach(({items}) => expect(items).toMatchObject(swapped));
  expect(await grid()).toMatchObject(swapped);
  await expect
    .poll(() => live.posts().sort((x, y) => compareSlots(y, x)), patiently)
    .toMatchObject(swapped);
  live.close();
});

test('crossing moves from many clients neither deadlock nor lose a slot', async () => {
  const {owner, posts, grid, addMember} = await plan(stack, [1, 2, 2, 3, 4, 5]);
  const people = [
    owner,
    await addMember(),
    await addMember(),
    await addMember(),
  ];
  const slots = (await grid()).map(slotOf);
  const pairs = posts.flatMap(a =>
    posts.filter(b => b !== a).map(b => pair(a, b)),
  );
  const answers = await Promise.all(
    pairs.flatMap((move, index) =>
      (['swapPosts', 'insertPost'] as const).map(name =>
        people[index % people.length]!.call(name, move),
      ),
    ),
  );
  const ended = await grid();
  expect(ended.map(slotOf)).toEqual(slots);
  const changes = ended.reduce((sum, post) => sum + post.version - 1, 0);
  expect(changes).toBe(answers.flatMap(({items}) => items).length);
});

test('an insert moves a hundred posts along, and the opposite insert puts them back', async () => {
  const {owner, posts, grid} = await plan(
    stack,
    Array.from({length: 100}, (_, hour) => hour + 1),
  );
  const before = (await grid()).map(post => ({id: post.id, ...slotOf(post)}));
  await owner.call('insertPost', pair(posts[0]!, posts[99]!));
  expect(await grid()).toMatchObject(
    before.map((slot, index) => ({...slot, id: before.at(index - 1)!.id})),
  );
  await owner.call('insertPost', pair(posts[0]!, posts[1]!));
  expect(await grid()).toMatchObject(before);
});

test("nine reordered posts, three of them in one minute, reach the profile in the planner's order", async () => {
  const {owner, account, posts, grid} = await plan(
    stack,
    [1, 2, 3, 4, 4, 4, 5, 6, 7],
  );
  await owner.call('swapPosts', pair(posts[0], posts[4]));
  await owner.call('insertPost', pair(posts[8], posts[3]));
  await owner.call('swapPosts', pair(posts[3], posts[0]));
  await owner.call('insertPost', pair(posts[1], posts[7]));
  const planned = (await grid()).toReversed();
  const captions = [4, 2, 8, 0, 3, 5, 6, 7, 1].map(index => `Post ${index}`);
  expect(planned.map(post => post.caption)).toEqual(captions);

  const profile = () =>
    stack.instagram.published(account.externalId).map(post => post.caption);
  let due = 0;
  for (const time of new Set(planned.map(post => post.scheduledAt))) {
    const together = planned.filter(post => post.scheduledAt === time);
    due += together.length;
    await bringForward(stack.services, together.toReversed());
    await expect.poll(profile, patiently).toHaveLength(due);
  }
  expect(profile()).toEqual(captions);
  const shown = async () =>
    (await owner.call('listProfilePosts', {accountId: account.id})).items.map(
      post => post.caption,
    );
  await expect.poll(shown, patiently).toEqual(captions.toReversed());
  await expect(
    owner.call('swapPosts', pair(posts[0], posts[1])),
  ).rejects.toMatchObject({status: 409, code: 'published'});
});

test.each(['swapPosts', 'insertPost', 'scheduleDrafts'] as const)(
  "%s never touches another workspace's post",
  async name => {
    const [ours, theirs] = await Promise.all([
      plan(stack, [null]),
      plan(stack, [null]),
    ]);
    for (const move of [
      pair(ours.posts[0], theirs.posts[0]),
      pair(theirs.posts[0], ours.posts[0]),
    ]) {
      await expect(ours.owner.call(name, move)).rejects.toMatchObject({
        status: 404,
      });
    }
    expect(await theirs.grid()).toEqual(theirs.posts);
  },
);

test('two people who schedule drafts at once are given different days', async () => {
  const {owner, workspace, posts, grid} = await plan(stack, [
    30,
    null,
    null,
    null,
    null,
  ]);
  const [scheduled, ...drafts] = posts;
  await Promise.all(
    drafts.map(({id}) => owner.call('scheduleDrafts', {postIds: [id]})),
  );
  expect((await grid()).map(post => post.scheduledAt).sort()).toEqual(
    [
      scheduled.scheduledAt,
      ...freeSlots([scheduled], workspace, 4, Date.now()),
    ].sort(),
  );
});
