import {DAY_MS, fromNow, HOUR_MS, MINUTE_MS, type Post} from '@ninefold/core';
import {signOut} from '../../../app/lib/services/signOut';
import {pushToggled} from '../../../app/lib/store/reminders';
import type {FakePlatform} from '../support/fakePlatform';
import {createApproverTeam, pass, type ApproverTeam} from './support';

let team: ApproverTeam;
beforeEach(async () => {
  team = await createApproverTeam();
});

function fireAlarm({planned, shown}: FakePlatform['device'], {id}: Post) {
  shown.set(id, planned.get(id)!);
  planned.delete(id);
}

const deviceCalls = () =>
  team.api.calls.map(({name}) => name).filter(name => name.endsWith('Device'));

describe('with no push service', () => {
  test("the approver's posts are set ahead in every workspace, and no others", async () => {
    const here = await team.addHandPost();
    const elsewhere = await team.addPostElsewhere();
    await team.addHandPost({status: 'draft'});
    await team.addPost({byHand: true});
    await team.addPost();
    const {device} = await team.startPhone();
    expect([...device.planned.values()]).toMatchObject([
      {
        title: 'Time to post to @harbor.daily',
        at: Date.now() + HOUR_MS,
        data: {postId: here.id},
      },
      {title: 'Time to post to @harbor.tokyo', data: {postId: elsewhere.id}},
    ]);
  });

  test('they follow a move, a deletion and a change of approvers at once', async () => {
    const {device} = await team.startPhone();
    const [moved, deleted] = [
      await team.addHandPost(),
      await team.addHandPost(),
    ];
    await pass();
    expect(device.planned.size).toBe(2);

    team.changePost(moved, {scheduledAt: fromNow(DAY_MS)});
    await team.call('deletePost', {postId: deleted.id});
    await pass();
    expect([...device.planned.values()]).toMatchObject([
      {id: moved.id, at: Date.now() + DAY_MS},
    ]);

    await team.call('setApprovers', {
      accountId: team.personal.id,
      approverIds: [],
    });
    await pass();
    expect(device.planned.size).toBe(0);
  });

  test('a background fetch puts right what changed while nothing was heard', async () => {
    const deleted = await team.addHandPost();
    const {device} = await team.startPhone();
    team.api.setReachable(false);
    team.api.setReachable(true);
    await team.call('deletePost', {postId: deleted.id});
    const added = await team.addHandPost();
    await pass();
    expect([...device.planned.keys()]).toEqual([deleted.id]);

    await device.wake();
    expect([...device.planned.keys()]).toEqual([added.id]);
  });

  test('what a background fetch read is stored though no timer runs', async () => {
    const {device} = await team.startPhone();
    await pass(1000);
    team.api.setReachable(false);
    team.api.setReachable(true);
    const post = await team.addHandPost();
    await device.wake();

    team.api.setReachable(false);
    const {runtime} = await team.startPhone({stored: device.stored});
    const {posts, media} = runtime.store.getState();
    expect(posts.byId).toHaveProperty(post.id);
    expect(Object.keys(media.byId)).toEqual(post.mediaIds);
  });

  test("the next day's media is fetched ahead, and no more", async () => {
    const soon = await team.addHandPost();
    await team.addHandPost({scheduledAt: fromNow(2 * DAY_MS)});
    const {platform} = await team.startPhone();
    const fetched = jest.mocked(platform.handOff.fetchAhead).mock.calls.flat(2);
    expect(new Set(fetched.map(({id}) => id))).toEqual(new Set(soon.mediaIds));
  });

  test('a post that came due unheard is shown at the next sync, once', async () => {
    const post = await team.addDuePost();
    const {device, platform} = await team.startPhone();
    expect([...device.shown.keys()]).toEqual([post.id]);
    device.shown.clear();
    await device.wake();
    expect(platform.notifications.show).toHaveBeenCalledTimes(1);
  });

  test('an inexact alarm that is running late is not lost to a sync', async () => {
    const post = await team.addHandPost();
    const {device, setOnline} = await team.startPhone();
    device.access = {permission: 'granted', exactAlarms: false};
    setOnline(false);
    await pass();
    jest.setSystemTime(Date.now() + HOUR_MS + 2 * MINUTE_MS);
    await device.wake();
    expect([...device.shown.keys()]).toEqual([post.id]);
  });

  test('a snooze takes the notification away and sets the next, and finishing clears it', async () => {
    const post = await team.addDuePost();
    const {device} = await team.startPhone();
    await team.call('snoozePost', {postId: post.id, minutes: 10});
    await pass();
    expect(device.shown.size).toBe(0);
    expect(device.planned.get(post.id)?.at).toBe(Date.now() + 10 * MINUTE_MS);

    jest.setSystemTime(Date.now() + 10 * MINUTE_MS);
    fireAlarm(device, post);
    await team.call('markPosted', {postId: post.id});
    await pass();
    expect(device.shown.size).toBe(0);
  });
});

describe('one post makes one notification', () => {
  async function reachDueTime() {
    const post = await team.addHandPost();
    const phone = await team.startPhone({push: team.push});
    jest.setSystemTime(Date.now() + HOUR_MS);
    async function tellByEveryRoute() {
      team.push.fire(team.reminderOf(post));
      team.notify(post);
      await phone.device.wake();
      await pass();
    }
    return {
      ...phone,
      post,
      tellByEveryRoute,
      show: phone.platform.notifications.show,
    };
  }

  test("when the phone's alarm comes first", async () => {
    const {device, post, show, tellByEveryRoute} = await reachDueTime();
    fireAlarm(device, post);
    await tellByEveryRoute();
    expect(show).not.toHaveBeenCalled();
    expect([...device.shown.keys()]).toEqual([post.id]);
  });

  test('when the alarm was swiped away before a late push', async () => {
    const {device, show, tellByEveryRoute} = await reachDueTime();
    device.planned.clear();
    jest.setSystemTime(Date.now() + MINUTE_MS);
    await tellByEveryRoute();
    expect(show).not.toHaveBeenCalled();
  });

  test('when the push comes first, until the nudge replaces it', async () => {
    const {device, post, show, tellByEveryRoute} = await reachDueTime();
    await tellByEveryRoute();
    expect(show).toHaveBeenCalledTimes(1);
    expect(device.planned.size).toBe(0);

    team.push.fire({
      ...team.reminderOf(post),
      title: 'Still to post',
      at: fromNow(15 * MINUTE_MS),
    });
    await pass();
    expect([...device.shown.values()]).toMatchObject([
      {id: post.id, title: 'Still to post'},
    ]);
  });

  test('and a silent push clears it while the app hears nothing else', async () => {
    const {device, post, setOnline, tellByEveryRoute} = await reachDueTime();
    await tellByEveryRoute();
    setOnline(false);
    team.push.fire({...team.reminderOf(post), kind: 'clear', at: fromNow(1)});
    await pass();
    expect(device.shown.size).toBe(0);
  });
});

test('the toggle and sign-out each stop everything on this device', async () => {
  const due = await team.addDuePost();
  await team.addHandPost();
  const {device, runtime} = await team.startPhone({push: team.push});
  const counts = () => [device.shown.size, device.planned.size];
  expect(counts()).toEqual([1, 1]);

  runtime.store.dispatch(pushToggled(false));
  team.push.fire({...team.reminderOf(due), at: fromNow(1)});
  await pass();
  expect(counts()).toEqual([0, 0]);

  runtime.store.dispatch(pushToggled(true));
  team.push.fire({...team.reminderOf(due), at: fromNow(2)});
  await pass();
  expect(counts()).toEqual([1, 1]);
  expect(deviceCalls()).toEqual([
    'registerDevice',
    'forgetDevice',
    'registerDevice',
  ]);

  await signOut(runtime);
  await pass();
  expect(runtime.platform.handOff.forgetFetched).toHaveBeenCalledTimes(1);
  expect(counts()).toEqual([0, 0]);
});

test('a toggle made offline reaches the server with the connection', async () => {
  const {runtime, setOnline} = await team.startPhone({push: team.push});
  setOnline(false);
  runtime.store.dispatch(pushToggled(false));
  await pass();
  team.api.calls.length = 0;
  setOnline(true);
  await pass();
  expect(deviceCalls()).toEqual(['forgetDevice']);
});

test('a phone that may show nothing is taken off, so that e-mail goes at once', async () => {
  const {device} = await team.startPhone({push: team.push});
  device.access = {permission: 'denied', exactAlarms: true};
  await device.wake();
  expect(deviceCalls()).toEqual(['registerDevice', 'forgetDevice']);
});

test('an alert about an account outlasts a sync', async () => {
  const {device} = await team.startPhone();
  const accountId = team.account.id;
  team.api.announce({
    type: 'alert',
    message: {
      kind: 'account',
      at: fromNow(),
      title: 'Account needs reconnecting',
      body: '',
      accountId,
    },
  });
  await pass();
  await device.wake();
  expect([...device.shown.values()]).toMatchObject([
    {data: {kind: 'account', accountId}},
  ]);
});
