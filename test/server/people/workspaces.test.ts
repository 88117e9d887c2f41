import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {eq} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {posts} from '../../../server/src/db/schema/posts';
import {listen} from '../../../dev/listen';
import {stackForFile} from '../../support/stackForFile';
import {createTeam} from '../../support/team';

const stack = stackForFile();

test('changing the timezone moves no post, and leaves the other settings alone', async () => {
  const team = await createTeam(stack);
  const {owner, workspace, workspaceId} = team;
  const post = await team.addPost(await team.addPersonal());
  expect(await owner.call('changeWorkspace', {workspaceId})).toEqual(workspace);
  const changes = {timezone: 'Asia/Kathmandu', defaultPostingTime: '07:45'};
  expect(
    await owner.call('changeWorkspace', {workspaceId, ...changes}),
  ).toEqual({...workspace, ...changes});
  expect((await team.read(post)).scheduledAt).toBe(post.scheduledAt);
});

test('bad workspace settings are refused in words that say what to do', async () => {
  const {owner, workspaceId} = await createTeam(stack);
  for (const [changes, message] of [
    [{name: ' x '}, 'Use 2–60 characters'],
    [{name: 'x'.repeat(61)}, 'Use at most 60 characters'],
    [{timezone: 'Mars/Olympus'}, 'Choose a timezone such as Europe/Lisbon'],
    [{timezone: '+01:00'}, 'Choose a timezone such as Europe/Lisbon'],
    [{defaultPostingTime: '24:00'}, 'Enter a time such as 18:30'],
  ] as const) {
    await expect(
      owner.call('changeWorkspace', {workspaceId, ...changes}),
    ).rejects.toMatchObject({status: 400, message});
  }
});

test('a removed member loses access, live updates and approver roles; their posts stay', async () => {
  const team = await createTeam(stack);
  const {owner, workspaceId} = team;
  const member = await team.addMember();
  const {id: accountId} = await team.addPersonal();
  await owner.call('setApprovers', {
    accountId,
    approverIds: [member.user.id, owner.user.id],
  });
  const draft = {workspaceId, accountId, status: 'draft'} as const;
  const theirs = await member.call('createPost', draft);
  const [removed, staying] = await Promise.all([
    listen(stack, member.token),
    listen(stack, owner.token),
  ]);

  await owner.call('removeMember', {workspaceId, userId: member.user.id});
  const later = await owner.call('createPost', draft);

  await expect(
    member.call('getPost', {postId: theirs.id}),
  ).rejects.toMatchObject({status: 404});
  expect((await team.read(theirs)).authorId).toBe(member.user.id);
  expect((await owner.call('listAccounts', {workspaceId})).items).toMatchObject(
    [{approverIds: [owner.user.id]}],
  );
  await expect.poll(() => staying.posts()).toContainEqual(later);
  await expect
    .poll(() => removed.events.filter(({type}) => type === 'ready').length)
    .toBeGreaterThan(1);
  expect(removed.posts()).not.toContainEqual(later);
});

test('a Member may leave, and the Owner neither leaves nor is removed', async () => {
  const {owner, workspaceId, addMember} = await createTeam(stack);
  const member = await addMember();
  await member.call('leaveWorkspace', {workspaceId});
  expect((await member.call('listWorkspaces', {})).items).toEqual([]);
  await expect(
    owner.call('leaveWorkspace', {workspaceId}),
  ).rejects.toMatchObject({status: 409});
  await expect(
    owner.call('removeMember', {workspaceId, userId: owner.user.id}),
  ).rejects.toMatchObject({status: 409});
  await expect(
    owner.call('handOverWorkspace', {workspaceId, userId: member.user.id}),
  ).rejects.toMatchObject({status: 404});
  expect((await owner.call('listMembers', {workspaceId})).items).toMatchObject([
    {role: 'owner'},
  ]);
});

test('of two hand-overs at once, one makes the one new Owner', async () => {
  const {owner, workspaceId, addMember} = await createTeam(stack);
  const heirs = [await addMember(), await addMember()];
  const outcomes = await Promise.allSettled(
    heirs.map(({user}) =>
      owner.call('handOverWorkspace', {workspaceId, userId: user.id}),
    ),
  );
  expect(outcomes.map(({status}) => status).sort()).toEqual([
    'fulfilled',
    'rejected',
  ]);

  const {ownerId} = (await owner.call('listWorkspaces', {})).items[0]!;
  const {items} = await owner.call('listMembers', {workspaceId});
  expect(items.filter(({role}) => role === 'owner')).toMatchObject([
    {userId: ownerId},
  ]);
  await expect(
    owner.call('changeWorkspace', {workspaceId, name: 'Still mine'}),
  ).rejects.toMatchObject({status: 403});
});

test('deleting a workspace is refused while a post is publishing, and then takes its files', async () => {
  const {db, settings} = stack.services;
  const [team, neighbour] = await Promise.all([
    createTeam(stack),
    createTeam(stack),
  ]);
  const {owner, workspaceId} = team;
  const member = await team.addMember();
  const post = await team.addPost(await team.addPersonal());
  const kept = await neighbour.addPhoto();
  const folder = join(settings.MEDIA_DIR, workspaceId);
  const isPost = eq(posts.id, post.id);

  await db.update(posts).set({status: 'publishing'}).where(isPost);
  await expect(
    owner.call('deleteWorkspace', {workspaceId}),
  ).rejects.toMatchObject({status: 409, code: 'publishing'});
  expect(existsSync(folder)).toBe(true);

  await db.update(posts).set({status: 'published'}).where(isPost);
  await owner.call('deleteWorkspace', {workspaceId}, 'key');
  expect((await member.call('listWorkspaces', {})).items).toEqual([]);
  expect(await db.$count(posts, isPost)).toBe(0);
  await expect.poll(() => existsSync(folder)).toBe(false);
  expect(existsSync(join(settings.MEDIA_DIR, kept.storageKey))).toBe(true);
});
