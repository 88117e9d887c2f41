import {eq} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {LIVE_SIGNED_OUT_CODE, type PostStatus} from '@ninefold/core';
import {accounts} from '../../../server/src/db/schema/accounts';
import {posts} from '../../../server/src/db/schema/posts';
import {listen} from '../../../dev/listen';
import {stackForFile} from '../../support/stackForFile';
import {createTeam} from '../../support/team';

const stack = stackForFile();

async function teamWithPost(status: PostStatus = 'draft') {
  const team = await createTeam(stack);
  const account = await team.addPersonal();
  const post = await team.addPost(account, {status: 'draft'});
  await stack.services.db
    .update(posts)
    .set({status})
    .where(eq(posts.id, post.id));
  return {...team, account, post, postId: post.id};
}

test('a post in publishing can be neither edited, sent nor deleted', async () => {
  const {owner, postId} = await teamWithPost('publishing');
  for (const name of ['updatePost', 'publishPost', 'deletePost'] as const) {
    await expect(owner.call(name, {postId})).rejects.toMatchObject({
      status: 409,
      code: 'publishing',
    });
  }
});

test('Try again on an account that has expired stays Auto, and asks to reconnect', async () => {
  const team = await createTeam(stack);
  const account = await team.addBusiness();
  const post = await team.addPost(account);
  const {db} = stack.services;
  await db
    .update(posts)
    .set({status: 'failed', errorCode: 'unconfirmed'})
    .where(eq(posts.id, post.id));
  await db
    .update(accounts)
    .set({tokenStatus: 'expired'})
    .where(eq(accounts.id, account.id));
  await team.owner.call('tryPostAgain', {postId: post.id});
  await expect
    .poll(() => team.read(post))
    .toMatchObject({
      publishMode: 'auto',
      status: 'failed',
      errorMessage: 'Account needs reconnecting',
    });
});

test('twenty requests with one key, all at once, make one post', async () => {
  const {owner, workspaceId, account} = await teamWithPost();
  const answers = await Promise.all(
    Array.from({length: 20}, () =>
      owner.call('createPost', {workspaceId, accountId: account.id}, 'same'),
    ),
  );
  expect(new Set(answers.map(({id}) => id)).size).toBe(1);
  expect((await owner.call('listPosts', {workspaceId})).items).toHaveLength(2);
});

test('a key stores only successes, belongs to one user and route, and needs access to replay', async () => {
  const {owner, addMember, workspaceId, postId} = await teamWithPost();
  const member = await addMember();
  await expect(
    member.call(
      'updatePost',
      {postId, status: 'scheduled', scheduledAt: null},
      'key',
    ),
  ).rejects.toMatchObject({status: 400});
  expect(
    (await member.call('updatePost', {postId, caption: 'Member'}, 'key'))
      .caption,
  ).toBe('Member');
  expect(
    (await owner.call('updatePost', {postId, caption: 'Owner'}, 'key')).caption,
  ).toBe('Owner');

  await owner.call(
    'removeMember',
    {workspaceId, userId: member.user.id},
    'key',
  );
  await expect(
    member.call('updatePost', {postId}, 'key'),
  ).rejects.toMatchObject({status: 404});
});

test('crossing edits of different fields all stay', async () => {
  const {owner, postId, read, post} = await teamWithPost();
  const edits = [
    {caption: 'New'},
    {note: 'Music'},
    {byHand: true},
    {scheduledAt: null},
  ];
  await Promise.all(
    edits.map(edit => owner.call('updatePost', {postId, ...edit})),
  );
  expect(await read(post)).toMatchObject(Object.assign({}, ...edits));
});

test('usedCount follows the posts that hold an item', async () => {
  const {owner, workspaceId, account, addPost, addPhoto, post, postId} =
    await teamWithPost();
  const [first, second] = [post.mediaIds[0]!, (await addPhoto()).id];
  async function counts() {
    const {items} = await owner.call('listMedia', {workspaceId});
    return [first, second].map(
      id => items.find(item => item.id === id)?.usedCount,
    );
  }
  await Promise.all([
    addPost(account, {mediaIds: [first, second, first]}),
    addPost(account, {mediaIds: [second, first]}),
  ]);
  expect(await counts()).toEqual([3, 2]);
  await owner.call('updatePost', {postId, mediaIds: [second]});
  expect(await counts()).toEqual([2, 3]);
  await owner.call('deletePost', {postId});
  expect(await counts()).toEqual([2, 2]);
});

test('the live channel carries long captions, to members only, until they sign out', async () => {
  const {owner, postId} = await teamWithPost();
  const outsider = await listen(stack, (await createTeam(stack)).owner.token);
  const member = await listen(stack, owner.token);
  const caption = `<b>'";-- ${'🌿'.repeat(4000)}`;
  await owner.call('updatePost', {postId, caption});
  await expect
    .poll(() => member.posts().map(post => post.caption))
    .toContain(caption);
  expect(member.posts()[0]).not.toHaveProperty('prepared');
  expect(outsider.posts()).toEqual([]);

  await owner.call('signOut', {});
  expect(await member.closed).toBe(LIVE_SIGNED_OUT_CODE);
  expect(await (await listen(stack, 'no such token')).closed).toBe(
    LIVE_SIGNED_OUT_CODE,
  );
});

test('apps are made to reconnect when the server may have missed a notice', async () => {
  const {owner, postId} = await teamWithPost();
  const before = await listen(stack, owner.token);
  await stack.services.db.execute(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query = 'listen ninefold_live'",
  );
  await before.closed;
  const after = await listen(stack, owner.token);
  await owner.call('updatePost', {postId, caption: 'Heard again'});
  await expect.poll(() => after.posts()[0]?.caption).toBe('Heard again');
});
