import {beforeAll, expect, test} from 'vitest';
import {DAY_MS, endpoints, fromNow, type EndpointName} from '@ninefold/core';
import {createClient} from '../../../dev/client';
import {listen} from '../../../dev/listen';
import {drawPhoto} from '../../../dev/pictures/artwork';
import {startSession} from '../../../server/src/auth/sessions';
import {createApp} from '../../../server/src/http/createApp';
import {stackForFile} from '../../support/stackForFile';
import {signUp} from '../../support/team';
import {callers, invite, openRoutes, rows} from './rows';
import {setScene, type Cast} from './scene';

const stack = stackForFile();
const file = await drawPhoto({width: 40, height: 50});
const cast = {} as Cast;

beforeAll(async () => {
  for (const role of ['outsider', 'member', 'approver', 'owner'] as const) {
    cast[role] = await signUp(stack, role);
  }
  await cast.outsider.call('createWorkspace', {
    name: 'Elsewhere',
    timezone: 'UTC',
  });
});

const answerOf = (call: Promise<unknown>) =>
  call.then(
    () => 'ok',
    error => error.status ?? error,
  );

test('every route that the server has is in the table', () => {
  const served = createApp(
    stack.services,
    {} as never,
    '.',
  ).router.stack.flatMap(({route}: any) =>
    route
      ? Object.keys(route.methods).map(
          method => `${method.toUpperCase()} ${route.path}`,
        )
      : [],
  );
  const walked = Object.keys(rows)
    .map(name => endpoints[name as EndpointName])
    .map(({method, path}) => `${method} ${path}`);
  expect(served.sort()).toEqual([...walked, ...Object.keys(openRoutes)].sort());
});

test.each(Object.keys(rows) as EndpointName[])(
  '%s answers each caller as its row says',
  async name => {
    const [expected, inputFor] = rows[name];
    const answers = [];
    let scene = await setScene(stack, cast);
    for (const caller of callers) {
      if (
        answers.at(-1) === 'ok' &&
        endpoints[name].access === 'member' &&
        endpoints[name].method !== 'GET'
      ) {
        scene = await setScene(stack, cast);
      }
      const userId = cast[caller === 'stranger' ? 'owner' : caller].user.id;
      const client = createClient(
        stack.url,
        caller === 'stranger'
          ? undefined
          : await startSession(stack.services.db, userId),
      );
      const input: any = await inputFor(scene, userId);
      answers.push(
        await answerOf(
          name === 'uploadMedia'
            ? client.upload({...input, file})
            : client.call(name, input),
        ),
      );
    }
    expect(answers).toEqual(expected);
  },
);

test.each(Object.entries(openRoutes))(
  '%s gives a session no more than a stranger',
  async (route, [path, status]) => {
    for (const token of [
      'none',
      ...Object.values(cast).map(person => person.token),
    ]) {
      const response = await fetch(stack.url + path, {
        method: route.split(' ')[0],
        headers: {Authorization: `Bearer ${token}`},
      });
      expect(response.status).toBe(status);
    }
  },
);

test("an Owner cannot reach another workspace's records by ids inside a request", async () => {
  const ours = await setScene(stack, cast);
  const theirs = await setScene(stack, {...cast, owner: cast.outsider});
  const {workspaceId, accountId} = ours;
  const draft = {status: 'draft', scheduledAt: null} as const;
  const [postId, theirPost] = [
    await ours.post(draft),
    await theirs.post(draft),
  ];
  const theirOwner = cast.outsider.user.id;
  const attempts: [EndpointName, object][] = [
    ['createPost', {workspaceId, accountId: theirs.accountId}],
    ['createPost', {workspaceId, accountId, mediaIds: [theirs.mediaId]}],
    [
      'createPost',
      {workspaceId, accountId, id: theirPost, caption: 'Replaced'},
    ],
    [
      'createPosts',
      {workspaceId, posts: [{accountId}, {accountId: theirs.accountId}]},
    ],
    ['updatePost', {postId, accountId: theirs.accountId}],
    ['updatePost', {postId, mediaIds: [theirs.mediaId]}],
    ['updatePost', {postId: theirPost, workspaceId, accountId}],
    ['getPost', {postId: theirPost, workspaceId}],
    ['swapPosts', {postIds: [postId, theirPost]}],
    ['insertPost', {postIds: [postId, theirPost]}],
    ['scheduleDrafts', {postIds: [postId, theirPost]}],
    [
      'reschedulePosts',
      {
        workspaceId,
        posts: [
          {
            id: await theirs.post({status: 'failed'}),
            scheduledAt: fromNow(DAY_MS),
          },
        ],
      },
    ],
    ['setApprovers', {accountId, approverIds: [theirOwner]}],
    ['handOverWorkspace', {workspaceId, userId: theirOwner}],
    ['removeMember', {workspaceId, userId: theirOwner}],
    ['revokeInvite', {workspaceId, inviteId: await invite(theirs)}],
    [
      'beginConnection',
      {workspaceId, network: 'photo', accountId: theirs.accountId},
    ],
  ];
  const readTheirs = () =>
    cast.outsider.call('listPosts', {workspaceId: theirs.workspaceId});
  const before = await readTheirs();
  for (const [name, input] of attempts) {
    expect([
      name,
      await answerOf(cast.owner.call(name, input as never)),
    ]).toEqual([name, expect.toBeOneOf([400, 404, 409])]);
  }
  expect(await readTheirs()).toEqual(before);
  expect(
    (
      await cast.owner.call('listPosts', {
        workspaceId,
        accountId: theirs.accountId,
      })
    ).items,
  ).toEqual([]);
  expect(
    (await cast.owner.call('listMedia', {workspaceId, ids: [theirs.mediaId]}))
      .items,
  ).toEqual([]);
});

test('a media link opens only the file that it was signed for', async () => {
  const {workspaceId} = await setScene(stack, cast);
  const upload = async () =>
    new URL((await cast.owner.upload({workspaceId, file})).url);
  const [first, second] = [await upload(), await upload()];
  expect((await fetch(first)).status).toBe(200);
  expect((await fetch(stack.url + second.pathname + first.search)).status).toBe(
    403,
  );
  expect((await fetch(stack.url + second.pathname)).status).toBe(403);
});

test('the live channel tells members, and neither outsiders nor those who were removed', async () => {
  const {workspaceId, post, memberId} = await setScene(stack, cast);
  const postId = await post();
  const [outsider, member, approver] = await Promise.all(
    [cast.outsider, cast.member, cast.approver].map(({token}) =>
      listen(stack, token),
    ),
  );
  const captions = (listener = approver) =>
    listener!.posts().map(({caption}) => caption);
  await cast.owner.call('updatePost', {postId, caption: 'Before'});
  await expect.poll(() => captions(member)).toEqual(['Before']);
  await cast.owner.call('removeMember', {workspaceId, userId: memberId});
  await cast.owner.call('updatePost', {postId, caption: 'After'});
  await expect.poll(() => captions(approver)).toEqual(['Before', 'After']);
  expect([captions(member), captions(outsider)]).toEqual([['Before'], []]);
});
