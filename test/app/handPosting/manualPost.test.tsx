import {randomUUID} from 'node:crypto';
import {DAY_MS, fromNow, HOUR_MS, MINUTE_MS, type Post} from '@ninefold/core';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {signedIn} from '../../../app/lib/store/session';
import {createApproverTeam, pass, press, type ApproverTeam} from './support';

let team: ApproverTeam;
beforeEach(async () => {
  team = await createApproverTeam();
});

const sees = (text: string | RegExp) =>
  expect(screen.getByText(text)).toBeOnTheScreen();

async function happen(event: () => unknown) {
  await act(async () => {
    await event();
  });
  await pass();
}

function goDeaf() {
  team.api.setReachable(false);
  team.api.setReachable(true);
}

describe('a tap opens that post', () => {
  test('from a closed app, and then another from an open one', async () => {
    const first = await team.addDuePost({caption: 'First pot'});
    const second = await team.addDuePost({caption: 'Second pot'});
    const {device} = await team.openByTap({postId: first.id});
    sees('Post to @harbor.daily');
    expect([...device.shown.keys()]).toEqual([second.id]);

    await happen(() =>
      device.tapNotification(device.shown.get(second.id)!.data),
    );
    await press('Copy caption');
    expect(device.copied).toBe('Second pot');
  });

  test('and if the payload is lost, Calendar still flags it', async () => {
    await team.addDuePost();
    await team.openByTap({});
    expect(screen.getByLabelText('Calendar, 1 waiting')).toBeOnTheScreen();
    await press('1 post is waiting for you');
    sees('Copy caption');
  });

  test.each(['was signed out', 'turns out to have ended'])(
    'after sign-in, when the session %s',
    async state => {
      const post = await team.addDuePost();
      const signedOut = state === 'was signed out';
      const {runtime} = await team.openByTap({postId: post.id}, {signedOut});
      team.api.data.userIdByToken.clear();
      await happen(runtime.sync.run);
      expect(screen.queryByText('Copy caption')).toBeNull();

      await happen(async () =>
        runtime.store.dispatch(
          signedIn(await team.api.call('signIn', team.login)),
        ),
      );
      sees('Copy caption');
    },
  );

  test('in another workspace, with its timezone', async () => {
    const post = await team.addPostElsewhere();
    jest.setSystemTime(Date.now() + HOUR_MS + 2 * MINUTE_MS);
    const {runtime} = await team.openByTap({postId: post.id});
    sees('Post to @harbor.tokyo');
    sees('Due today at 20:00 · 2 min ago');
    expect(runtime.store.getState().session.workspaceId).toBe(post.workspaceId);
  });

  test('and says so if it has been moved, unscheduled, posted or deleted', async () => {
    const post = await team.addDuePost();
    await team.openByTap({postId: post.id});
    const fates: [Partial<Post>, string][] = [
      [
        {status: 'scheduled', scheduledAt: fromNow(DAY_MS)},
        'This post is now set for Thu 14 Jan at 10:00, Lisbon time.',
      ],
      [{publishMode: 'auto'}, 'No longer posted by hand'],
      [{status: 'draft'}, 'Back in drafts'],
      [
        {status: 'published', handledBy: randomUUID(), handledAt: fromNow()},
        'Already posted',
      ],
    ];
    for (const [change, words] of fates) {
      await happen(() => team.changePost(post, change));
      sees(words);
      expect(screen.queryByText('Mark as posted')).toBeNull();
    }
    await happen(() => team.call('deletePost', {postId: post.id}));
    sees('This post is gone');
  });
});

describe('the three steps', () => {
  test('five slides are shown numbered and saved once, also after a failure halfway', async () => {
    const mediaIds = Array.from({length: 5}, () => team.addMedia().id);
    const post = await team.addDuePost({mediaIds, note: 'Add the music'});
    const {platform} = await team.openByTap({postId: post.id});
    const save = jest.mocked(platform.handOff.save);
    ['1/5', '5/5', 'Add the music'].forEach(sees);

    save.mockImplementationOnce(async ({slides, onSaved}) => {
      onSaved({...slides[4]!, uri: 'ph://last'});
      throw new Error('No signal');
    });
    await press('Save media to phone');
    sees('1 of 5 saved');
    sees(/Saving stopped/);
    expect(team.read(post).claimedBy).toBe(team.session.user.id);

    await press('Save media to phone');
    sees('5 of 5 saved, in order');
    expect(save.mock.lastCall![0]).toMatchObject({
      slides: mediaIds.map(id => ({id})),
      alreadySaved: [{uri: 'ph://last'}],
    });
    await press('Save media to phone');
    sees('Already saved');
    expect(save).toHaveBeenCalledTimes(2);
  });

  test('a save under way is neither repeated nor cut short, even from a reopened screen', async () => {
    const {platform} = await team.openByTap({
      postId: (await team.addDuePost()).id,
    });
    const {save, open} = jest.mocked(platform.handOff);
    let finish!: (outcome: 'saved') => void;
    save.mockReturnValueOnce(new Promise(resolve => (finish = resolve)));
    await press('Save media to phone');
    await happen(() => fireEvent.press(screen.getByLabelText('Close')));
    await press('1 post is waiting for you');
    await press('Save media to phone');
    await press('Open network app');
    expect(save).toHaveBeenCalledTimes(1);
    expect(open).not.toHaveBeenCalled();

    await happen(() => finish('saved'));
    await press('Open network app');
    expect(open).toHaveBeenCalled();
  });

  test('denied photo access gets the explainer, and a missing app a clear message', async () => {
    const {platform} = await team.openByTap({
      postId: (await team.addDuePost()).id,
    });
    jest.mocked(platform.handOff.save).mockResolvedValueOnce('denied');
    jest.mocked(platform.handOff.open).mockResolvedValueOnce('missing');
    await press('Save media to phone');
    await press('Open Settings');
    expect(platform.openSettings).toHaveBeenCalled();
    await press('Open network app');
    sees(/Instagram is not installed/);
  });

  test('the hand-off names our saved item, and the question is asked even after a restart', async () => {
    const post = await team.addDuePost();
    const {platform, device} = await team.openByTap({postId: post.id});
    await press('Save media to phone');
    await press('Open network app');
    expect(
      jest.mocked(platform.handOff.open).mock.lastCall![0].saved,
    ).toMatchObject([{uri: `ph://${post.mediaIds[0]}`}]);
    expect(screen.queryByText('Did it go out?')).toBeNull();
    await happen(device.comeBack);
    sees('Did it go out?');

    await pass(1000);
    screen.unmount();
    await team.openApp({stored: device.stored});
    const link = screen.getByLabelText('Link to the post (optional)');
    fireEvent.changeText(link, 'done');
    fireEvent(link, 'submitEditing');
    sees(/Paste the link/);
    fireEvent.changeText(link, 'instagram.com/p/Abc/?igsh=1');
    fireEvent(link, 'submitEditing');
    await pass();
    expect(team.read(post)).toMatchObject({
      status: 'published',
      permalink: 'https://instagram.com/p/Abc/',
    });
  });

  test('a post that a teammate moves during the trip can still be marked as posted', async () => {
    const post = await team.addDuePost();
    const {device} = await team.openByTap({postId: post.id});
    await press('Open network app');
    await happen(() =>
      team.changePost(post, {
        status: 'scheduled',
        scheduledAt: fromNow(DAY_MS),
      }),
    );
    await happen(device.comeBack);
    await press('Mark as posted');
    expect(team.read(post).status).toBe('published');
  });

  test('Open network app warns of a slow answer, and heeds it when it comes', async () => {
    const post = await team.addDuePost();
    const {platform} = await team.openByTap({postId: post.id});
    goDeaf();
    team.changePost(post, {claimedBy: randomUUID()});
    team.api.failNext('claimPost', {delayMs: 6000});
    await press('Open network app');
    await pass(5000);
    sees('This post could not be checked');
    await pass(2000);
    await press('Open anyway');
    expect(platform.handOff.open).not.toHaveBeenCalled();
  });

  test('Open network app reads the post afresh first', async () => {
    const post = await team.addDuePost();
    const {platform} = await team.openByTap({postId: post.id});
    await press('Copy caption');
    goDeaf();
    team.changePost(post, {caption: 'The right price'});
    await press('Open network app');
    sees(/was just changed/);
    sees('The caption has changed. Copy it again');

    team.changePost(post, {claimedBy: randomUUID()});
    await press('Open network app');
    sees('Take over');
    expect(platform.handOff.open).not.toHaveBeenCalled();
  });
});

test('a screen that was left open does not swallow its reminder', async () => {
  const post = await team.addHandPost();
  const {device} = await team.openByTap({postId: post.id});
  sees('Not due yet');
  jest.setSystemTime(Date.now() + HOUR_MS);
  await happen(() => team.notify(post));
  expect([...device.shown.keys()]).toEqual([post.id]);
});

test('with notifications denied the app tells, until the post is opened', async () => {
  const post = await team.addHandPost();
  const {device} = await team.openApp();
  device.access = {permission: 'denied', exactAlarms: true};
  await happen(() => team.notify(post));
  sees('Time to post to @harbor.daily');
  await press('1 post is waiting for you');
  expect(screen.queryByText('Time to post to @harbor.daily')).toBeNull();
});

test("with no signal, the phone's own reminder leads all the way to Mark as posted", async () => {
  const post = await team.addHandPost();
  const {device, platform, setOnline} = await team.openApp();
  await happen(() => setOnline(false));
  jest.setSystemTime(Date.now() + HOUR_MS);
  await happen(() => device.tapNotification(device.planned.get(post.id)!.data));

  await press('Save media to phone');
  sees('Saved');
  await press('Open network app');
  expect(platform.handOff.open).not.toHaveBeenCalled();
  await press('Open anyway');
  expect(platform.handOff.open).toHaveBeenCalled();
  await press('Skip');
  await press('Undo');
  await press('Mark as posted');
  sees('Marked as posted by you, today at 11:00.');
  expect(team.read(post).status).toBe('scheduled');

  jest.setSystemTime(Date.now() + HOUR_MS);
  await happen(() => setOnline(true));
  expect(team.read(post)).toMatchObject({
    status: 'published',
    handledAt: '2027-01-13T11:00:00.000Z',
  });
});

test('permission is asked for once a post gives a reason, and Settings warns of what is denied', async () => {
  const {device, platform, runtime} = await team.openApp();
  const {requestAccess, openSettings} = platform.notifications;
  async function setAccess(access: typeof device.access) {
    device.access = access;
    await happen(runtime.sync.run);
  }
  await setAccess({permission: 'unasked', exactAlarms: false});
  expect(screen.queryByText('Allow')).toBeNull();
  await happen(team.addHandPost);
  expect(requestAccess).not.toHaveBeenCalled();
  await press('Allow');
  expect(requestAccess).toHaveBeenCalled();

  await setAccess({permission: 'denied', exactAlarms: false});
  await press('Settings');
  sees('Notifications are turned off');
  await press('Open Settings');
  expect(openSettings).toHaveBeenLastCalledWith('permission');

  await setAccess({permission: 'granted', exactAlarms: false});
  sees('Reminders may come late');
  await press('Open Settings');
  expect(openSettings).toHaveBeenLastCalledWith('exactAlarms');
  await press('Send a test');
  expect([...device.shown.values()]).toMatchObject([
    {title: 'This is a test reminder'},
  ]);

  await happen(() =>
    team.call('setApprovers', {accountId: team.personal.id, approverIds: []}),
  );
  expect(screen.queryByText('Reminders may come late')).toBeNull();
});
