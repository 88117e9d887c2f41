import {readdir} from 'node:fs/promises';
import {eq} from 'drizzle-orm';
import {beforeAll, expect, test} from 'vitest';
import {
  DAY_MS,
  fromNow,
  HOUR_MS,
  MINUTE_MS,
  type Post,
  type ProfilePost,
} from '@ninefold/core';
import {drawPhoto} from '../../../dev/pictures/artwork';
import {posts} from '../../../server/src/db/schema/posts';
import {importDaily} from '../../../server/src/feed/importing/importPosts';
import {pairLookAlikes} from '../../../server/src/feed/importing/lookAlikes';
import {importFolderOf} from '../../../server/src/feed/importing/thumbnails';
import {mediaPath} from '../../../server/src/media/files';
import {stackForFile} from '../../support/stackForFile';
import {createTeam} from '../../support/team';

const stack = stackForFile();
const patiently = {timeout: 40_000};
let picture: Buffer;
beforeAll(async () => {
  picture = await drawPhoto({width: 40, height: 50});
});

/** Connects an account whose profile already has a post on each of the last `days` days. */
async function connect(handle: string, days: number) {
  const team = await createTeam(stack);
  stack.instagram.addAccount({handle});
  const seed = (caption: string, agoMs: number, images = [picture]) =>
    stack.instagram.seedPost(handle, {
      caption,
      images,
      publishedAt: new Date(Date.now() - agoMs),
    });
  const seeded = await Promise.all(
    Array.from({length: days}, (_, day) =>
      seed(`Day ${day}`, (day + 1) * DAY_MS),
    ),
  );
  const account = await team.addBusiness(handle);
  const accountId = account.id;

  async function profile(cursor?: string): Promise<ProfilePost[]> {
    const {items, nextCursor} = await team.owner.call('listProfilePosts', {
      accountId,
      cursor,
      limit: 25,
    });
    return [
      ...items.filter(post => !post.isGone),
      ...(nextCursor ? await profile(nextCursor) : []),
    ];
  }
  async function addOurs(values: Partial<Post>, agoMs: number) {
    const {id} = await team.addPost(account);
    const at = fromNow(-agoMs);
    await stack.services.db
      .update(posts)
      .set({status: 'published', scheduledAt: at, publishedAt: at, ...values})
      .where(eq(posts.id, id));
    return id;
  }
  await expect.poll(profile, patiently).toHaveLength(days);
  return {
    ...team,
    account,
    seed,
    seeded,
    profile,
    addOurs,
    refresh: () => team.owner.call('refreshProfile', {accountId}),
    files: () =>
      readdir(
        mediaPath(stack.services.settings, importFolderOf(account)),
      ).catch(() => []),
  };
}

test('the daily import brings in what is new', async () => {
  const {seed, profile} = await connect('daily', 1);
  await seed('Two slides', HOUR_MS, [picture, picture]);
  await importDaily.run(stack.services);
  await expect
    .poll(profile, patiently)
    .toMatchObject([{format: 'carousel'}, {format: 'single'}]);
});

test('every page is imported with its thumbnails, and what is deleted on Instagram goes', async () => {
  const {owner, workspaceId, account, seeded, profile, refresh, files} =
    await connect('paged', 55);
  const imported = await profile();
  expect(imported.map(post => post.caption)).toEqual(
    seeded.map(post => post.caption),
  );
  expect(imported[0]!.thumbUrl).toContain(stack.url);
  expect(
    (await fetch(imported[0]!.thumbUrl!)).headers.get('Content-Type'),
  ).toBe('image/jpeg');
  expect((await owner.call('listPosts', {workspaceId})).items).toEqual([]);

  const deleted = [0, 49, 54].map(index => seeded[index]!);
  deleted.forEach(({id}) => stack.instagram.deletePost('paged', id));
  await refresh();
  await expect
    .poll(profile, patiently)
    .toEqual(
      imported.filter(
        post => !deleted.some(({caption}) => caption === post.caption),
      ),
    );
  await expect.poll(files, patiently).toHaveLength(52);

  await owner.call('removeAccount', {accountId: account.id});
  await expect.poll(files, patiently).toEqual([]);
});

test('our own posts show once, however they went out', async () => {
  const {seed, addOurs, profile, refresh} = await connect('ours', 1);
  const auto = await addOurs(
    {externalPostId: (await seed('Auto', HOUR_MS)).id},
    HOUR_MS,
  );
  await seed('By  hand\n#coffee', 2 * HOUR_MS + 4 * MINUTE_MS);
  const byHand = await addOurs(
    {caption: 'By hand', publishMode: 'notify'},
    2 * HOUR_MS,
  );
  await seed('Not yet marked', MINUTE_MS);
  await addOurs(
    {caption: 'Not yet marked', status: 'notified', publishedAt: null},
    5 * MINUTE_MS,
  );
  await seed('By hand', 9 * HOUR_MS);
  await refresh();
  expect(await profile()).toMatchObject([
    {id: auto, source: 'auto'},
    {id: byHand, source: 'notify'},
    {caption: 'By hand', source: 'imported'},
    {caption: 'Day 0'},
  ]);
});

test('one of ours leaves the feed when deleted on Instagram, and stays when deleted here', async () => {
  const {owner, seed, addOurs, profile, refresh, read} = await connect(
    'deleting',
    1,
  );
  const [kept, removed] = [
    await seed('Kept', HOUR_MS),
    await seed('Removed', 2 * HOUR_MS),
  ];
  const keptId = await addOurs({externalPostId: kept.id}, HOUR_MS);
  const removedId = await addOurs(
    {caption: 'Removed', publishMode: 'notify'},
    2 * HOUR_MS,
  );
  await addOurs({externalPostId: 'gone before any import'}, 3 * HOUR_MS);
  await addOurs(
    {caption: 'Not listed yet', externalPostId: 'lagging'},
    MINUTE_MS,
  );
  await refresh();
  stack.instagram.deletePost('deleting', removed.id);
  await refresh();
  await owner.call('deletePost', {postId: keptId});
  expect(await profile()).toMatchObject([
    {caption: 'Not listed yet'},
    {caption: 'Kept', source: 'imported'},
    {caption: 'Day 0'},
  ]);
  expect(await read({id: removedId})).toMatchObject({status: 'published'});
});

test('a refresh that fails says why and keeps the feed', async () => {
  const {account, profile, refresh} = await connect('failing', 2);
  stack.instagram.failNext({
    call: 'list',
    error: 'dropped',
    externalId: account.externalId,
  });
  await expect(refresh()).rejects.toMatchObject({
    status: 409,
    code: 'networkFault',
  });
  stack.instagram.expireToken('failing');
  await expect(refresh()).rejects.toMatchObject({
    status: 409,
    code: 'needsReconnecting',
  });
  expect(await profile()).toHaveLength(2);
});

test('look-alikes pair one to one: by caption first, then by nearness', () => {
  const at = (minutes: number) => new Date(minutes * MINUTE_MS).toISOString();
  const post = (id: string, caption: string, minutes: number) => ({
    id,
    caption,
    scheduledAt: at(minutes),
    publishedAt: at(minutes),
  });
  const pairs = pairLookAlikes(
    [
      post('first', 'Open today', 100),
      post('second', 'Open today', 130),
      post('bare', '', 500),
      post('lone', 'Closed', 900),
    ],
    [
      post('a', 'Open today', 128),
      post('b', 'open today!', 95),
      post('c', '', 100),
      post('d', 'Typed there', 505),
      post('e', '', 940),
    ],
    Date.parse(at(1000)),
  );
  expect(
    Object.fromEntries(
      pairs.map(({postId, importedId}) => [postId, importedId]),
    ),
  ).toEqual({first: 'b', second: 'a', bare: 'd'});
});
