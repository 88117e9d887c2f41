import fc from 'fast-check';
import {fromNow, HOUR_MS, MINUTE_MS} from '@ninefold/core';
import {loadPosts} from '../../../app/lib/services/posts/loadPosts';
import {
  createPosts,
  deletePost,
  postNow,
  updatePost,
} from '../../../app/lib/services/posts/savePosts';
import type {Runtime} from '../../../app/lib/services/runtime';
import {signOut} from '../../../app/lib/services/signOut';
import {postsReceived} from '../../../app/lib/store/posts';
import {signedIn} from '../../../app/lib/store/session';
import {selectPosts} from '../../../app/lib/store/shownPosts';
import {waitFor} from '@testing-library/react-native';
import {createFakeTeam} from '../support/fakeTeam';

const shown = ({store}: Runtime) => selectPosts(store.getState());
const notices = ({store}: Runtime) => store.getState().notices.items;

/** A device that has one scheduled post cached, and has just lost its connection. */
async function goOffline() {
  const team = await createFakeTeam();
  const post = await team.addPost();
  const phone = await team.startDevice();
  await loadPosts(phone.runtime, team.workspaceId, {});
  phone.setOnline(false);
  async function reconnect() {
    phone.setOnline(true);
    await phone.runtime.sync.run();
  }
  const draft = (caption: string) =>
    createPosts(phone.runtime, [{accountId: team.account.id, caption}]);
  return {...team, ...phone, post, reconnect, draft};
}

test('an offline draft shows as waiting, survives a restart and arrives once after a lost reply', async () => {
  const {api, runtime, device, draft, startDevice} = await goOffline();
  expect(await draft('On the train')).toMatchObject({state: 'queued'});
  expect(shown(runtime)[1]).toMatchObject({
    caption: 'On the train',
    waiting: 'create',
  });

  await waitFor(() =>
    expect(device.stored.get('persist:session')).toContain('owner@'),
  );
  const restarted = await startDevice({stored: device.stored});
  expect(shown(restarted.runtime).at(-1)).toMatchObject({
    caption: 'On the train',
    waiting: 'create',
  });

  api.failNext('createPosts', 'lostReply');
  restarted.setOnline(true);
  await restarted.runtime.outbox.flush();
  await restarted.runtime.outbox.flush();
  expect(
    api.data.posts.filter(post => post.caption === 'On the train'),
  ).toHaveLength(1);
  expect(shown(restarted.runtime).at(-1)?.waiting).toBeUndefined();
});

test('a queued Schedule whose time has passed stays a draft and says why', async () => {
  const {api, runtime, account, post, reconnect} = await goOffline();
  await createPosts(runtime, [
    {
      accountId: account.id,
      mediaIds: post.mediaIds,
      caption: 'Too late',
      status: 'scheduled',
      scheduledAt: fromNow(-MINUTE_MS),
    },
  ]);
  await reconnect();
  expect(api.data.posts[1]).toMatchObject({
    caption: 'Too late',
    status: 'draft',
    mediaIds: post.mediaIds,
  });
  expect(notices(runtime)).toMatchObject([
    {
      postId: api.data.posts[1]!.id,
      message: expect.stringContaining('Its time had passed'),
    },
  ]);
});

test.each(['published', 'deleted'])(
  'a queued edit of a post that was since %s comes back as a new draft',
  async fate => {
    const {api, runtime, post, call, changePost, reconnect} = await goOffline();
    await updatePost(runtime, post, {caption: 'Better words'});
    await (fate === 'deleted'
      ? (api.data.posts = [])
      : changePost(post, {status: 'published'}));
    await reconnect();
    const {items} = await call('listPosts', {
      workspaceId: post.workspaceId,
      status: 'draft',
    });
    expect(items).toMatchObject([
      {caption: 'Better words', mediaIds: post.mediaIds},
    ]);
    expect(notices(runtime)).toMatchObject([{postId: items[0]!.id}]);
  },
);

test('text whose media or account has gone is still kept', async () => {
  const {api, runtime, account, post, draft, setOnline, reconnect} =
    await goOffline();
  await createPosts(runtime, [
    {accountId: account.id, mediaIds: post.mediaIds, caption: 'No photo now'},
  ]);
  api.data.media = [];
  await reconnect();
  expect(api.data.posts[1]).toMatchObject({
    caption: 'No photo now',
    mediaIds: [],
  });

  setOnline(false);
  await draft('No account now');
  api.data.accounts = [];
  await reconnect();
  expect(notices(runtime).at(-1)?.keptText).toBe('No account now');
});

test('a queued Delete leaves the post showing as scheduled, and is refused once it has gone out', async () => {
  const {api, runtime, post, changePost, draft, reconnect} = await goOffline();
  await deletePost(runtime, post);
  await draft('Behind the refusal');
  expect(shown(runtime)[0]).toMatchObject({
    status: 'scheduled',
    waiting: 'delete',
  });
  changePost(post, {status: 'published'});
  await reconnect();
  expect(api.data.posts.map(({status}) => status)).toEqual([
    'published',
    'draft',
  ]);
  expect(notices(runtime)[0]?.message).toContain('already been published');
});

test('a write that the server stumbles on holds back only its own post', async () => {
  const {api, runtime, post, draft} = await goOffline();
  await updatePost(runtime, post, {caption: 'First'});
  await updatePost(runtime, post, {caption: 'Second'});
  await draft('Unrelated');
  await runtime.sync.run();
  api.failNext('updatePost', 500);
  api.setReachable(true);
  await runtime.outbox.flush();
  expect(api.data.posts.map(({caption}) => caption)).toEqual([
    post.caption,
    'Unrelated',
  ]);
  await runtime.outbox.flush();
  expect(api.data.posts[0]?.caption).toBe('Second');
});

test('Post now is never queued, and sends the waiting edit first', async () => {
  const {api, runtime, post} = await goOffline();
  await updatePost(runtime, post, {caption: 'Edited'});
  await expect(postNow(runtime, post.id)).rejects.toThrow('needs a connection');
  expect(api.calls.map(({name}) => name)).not.toContain('publishPost');
  api.setReachable(true);
  expect(await postNow(runtime, post.id)).toMatchObject({caption: 'Edited'});
});

test("a 401 keeps the outbox for that user's next sign-in, and for nobody else", async () => {
  const {api, runtime, login, draft} = await goOffline();
  await draft('Kept');
  api.data.userIdByToken.clear();
  api.setReachable(true);
  await runtime.outbox.flush();
  expect(runtime.store.getState()).toMatchObject({
    session: {token: null},
    outbox: {entries: []},
  });

  runtime.store.dispatch(
    signedIn(
      await api.call('signUp', {...login, email: 'other@ninefold.test'}),
    ),
  );
  await runtime.sync.run();
  expect(api.data.posts).toHaveLength(1);
  expect(notices(runtime)).toEqual([]);

  await signOut(runtime);
  runtime.store.dispatch(signedIn(await api.call('signIn', login)));
  await runtime.sync.run();
  expect(api.data.posts[1]?.caption).toBe('Kept');
});

test('signing out offline clears the device, and ends the session once it can', async () => {
  const {api, runtime, device, post, draft, reconnect} = await goOffline();
  const token = runtime.store.getState().session.token!;
  await draft('Given up');
  await signOut(runtime);
  await waitFor(
    () =>
      expect([...device.stored.values()].join()).not.toMatch(
        new RegExp(`Given up|${post.caption}|owner@`),
      ),
    {timeout: 10_000},
  );
  expect(api.data.userIdByToken.has(token)).toBe(true);
  await reconnect();
  expect(api.data.userIdByToken.has(token)).toBe(false);
});

function fillDevice({platform}: Runtime) {
  const {setItem} = platform.storage;
  platform.storage.setItem = (key, value) =>
    key.startsWith('outbox')
      ? Promise.reject(new Error('full'))
      : setItem(key, value);
}

test('on a full device, a write whose reply is lost is not called unsaved', async () => {
  const {api, runtime, reconnect, draft} = await goOffline();
  await reconnect();
  fillDevice(runtime);
  api.failNext('createPosts', 'lostReply');
  expect(await draft('It arrived')).toMatchObject({state: 'queued'});
  expect(notices(runtime)[0]?.message).toMatch(/Keep Ninefold open/);
  await runtime.outbox.flush();
  expect(api.data.posts).toMatchObject([{}, {caption: 'It arrived'}]);
  expect(notices(runtime)).toEqual([]);
});

test('a write that the device cannot store is refused, not shown as saved', async () => {
  const {runtime, draft} = await goOffline();
  fillDevice(runtime);
  expect(await draft('No room')).toMatchObject({
    state: 'refused',
    error: {code: 'storageFull'},
  });
  expect(shown(runtime)).toHaveLength(1);
});

test('the stored cache is bounded and keeps the posts nearest to now', async () => {
  const {runtime, device, post} = await goOffline();
  const many = Array.from({length: 3000}, (_, n) => ({
    ...post,
    id: `post-${n}-`,
    scheduledAt: fromNow(n * HOUR_MS),
  }));
  runtime.store.dispatch(postsReceived(many));
  await waitFor(
    () => expect(device.stored.get('persist:posts')).toContain('post-100-'),
    {timeout: 10_000},
  );
  expect(device.stored.get('persist:posts')).not.toContain('post-2999-');
  expect(device.stored.get('persist:posts')!.length).toBeLessThan(1_000_000);
});

test('through any run of writes and faults, the server ends as the person meant', async () => {
  const step = fc.record({
    action: fc.constantFrom('create', 'edit', 'delete'),
    pick: fc.nat(),
    fault: fc.constantFrom(null, null, 'unreachable', 'lostReply', 500),
  });
  const endpointOf = {
    create: 'createPosts',
    edit: 'updatePost',
    delete: 'deletePost',
  } as const;
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, {minLength: 5, maxLength: 25}),
      async steps => {
        const {api, account, startDevice} = await createFakeTeam();
        const {runtime} = await startDevice();
        const meant: string[] = [];
        for (const [n, {action, pick, fault}] of steps.entries()) {
          const caption = `Caption ${n}`;
          const index = pick % meant.length;
          const post = shown(runtime).find(
            each => each.caption === meant[index],
          );
          if (fault) {
            api.failNext(endpointOf[action], fault);
          }
          if (action === 'create' || meant.length === 0) {
            meant.push(caption);
            await createPosts(runtime, [{accountId: account.id, caption}]);
          } else {
            meant.splice(index, 1, ...(action === 'edit' ? [caption] : []));
            await (action === 'edit'
              ? updatePost(runtime, post!, {caption})
              : deletePost(runtime, post!));
          }
        }
        for (let pass = 0; pass <= steps.length; pass++) {
          await runtime.outbox.flush();
        }
        expect(api.data.posts.map(post => post.caption).sort()).toEqual(
          meant.sort(),
        );
        expect(
          shown(runtime)
            .map(post => post.caption)
            .sort(),
        ).toEqual(meant);
        expect(notices(runtime)).toEqual([]);
      },
    ),
    {seed: 13, numRuns: 30},
  );
});
