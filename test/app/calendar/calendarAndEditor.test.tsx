import {fromNow, MINUTE_MS} from '@ninefold/core';
import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {openLink} from '../../../app/components/navigation/navigationRef';
import {signedIn, workspaceChosen} from '../../../app/lib/store/session';
import {
  addPersonal,
  expectShown,
  expectValue,
  pass,
  press,
  restart,
  saved,
  start,
  team,
  type,
} from './support';

describe('Calendar', () => {
  test('filters by account, and follows a post live', async () => {
    const post = await team.addPost();
    await addPersonal();
    await start();
    const card = () => within(screen.getByTestId(`post-${post.id}`));
    expect(card().getByText('Auto')).toBeOnTheScreen();
    act(() => {
      team.changePost(post, {status: 'failed'});
    });
    expect(card().getByText('Failed')).toBeOnTheScreen();
    expect(
      screen.getByLabelText(/13 January, 1 post, needs attention/),
    ).toBeOnTheScreen();

    await press('harbor.daily');
    expect(screen.queryByTestId(`post-${post.id}`)).toBeNull();
    expectShown('No posts scheduled');
  });

  test('a slow month shows a spinner, then a way to retry, and is never called empty', async () => {
    await team.addPost({
      scheduledAt: '2027-02-13T09:00:00Z',
      caption: 'February beans',
    });
    await start();
    team.api.failNext('listPosts', {delayMs: 60_000});
    await press('Next month');
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    await pass(15_000);
    expectShown(/taking too long/);
    expect(screen.queryByText('No posts scheduled')).toBeNull();
    expect(screen.queryByText('Nothing on this day.')).toBeNull();
    await press('Try again');
    expectShown('February beans');
  });

  test("a day in a phone's week shows its slots, then opens the editor", async () => {
    await start();
    await press('Week');
    await press('Friday 15 January, no posts');
    expectShown('Friday 15 January');
    expect(screen.queryByLabelText('Caption')).toBeNull();
    await press('Friday 15 January, no posts');
    expectValue('Date', '2027-01-15');
  });
});

describe('Post editor', () => {
  test('makes one post for each account, in the next slot that is free on both', async () => {
    const personal = await addPersonal();
    await team.addPost();
    await team.addPost({
      accountId: personal.id,
      scheduledAt: '2027-01-14T20:00:00Z',
    });
    const [first, second] = [team.addMedia().id, team.addMedia().id];
    await start(
      `editor?accountId=${team.account.id}&mediaIds=${first},${second}`,
    );
    await press('harbor.daily');
    expectShown(/No approver, so nobody gets a push/);
    await press('Slide 2');
    await press('Move earlier');
    await press('Next free slot');
    expectValue('Date', '2027-01-15');
    await press('Schedule');
    expect(saved().slice(2)).toMatchObject([
      {
        accountId: team.account.id,
        publishMode: 'auto',
        status: 'scheduled',
        mediaIds: [second, first],
      },
      {
        accountId: personal.id,
        publishMode: 'notify',
        status: 'scheduled',
        mediaIds: [second, first],
      },
    ]);
  });

  test('offers "Post by hand" for a video that Instagram would refuse', async () => {
    const video = team.addMedia({
      type: 'video',
      durationSec: 10,
      video: {codec: 'VP9', frameRate: 30, sound: null},
    });
    await start(`editor?day=2027-01-20&mediaIds=${video.id}`);
    await press('Schedule');
    expectShown(/Instagram refuses VP9/);
    expect(saved()).toEqual([]);
    fireEvent.press(screen.getAllByText('Post by hand')[0]!);
    type('Note for the approver', 'Add the café song');
    await press('Schedule');
    expect(saved()).toMatchObject([
      {publishMode: 'notify', byHand: true, note: 'Add the café song'},
    ]);
  });

  test('mends a typo two minutes before the post is due', async () => {
    const post = team.changePost(await team.addPost(), {
      scheduledAt: fromNow(2 * MINUTE_MS),
    });
    await start(`editor?postId=${post.id}`);
    type('Caption', 'Mended');
    await press('Schedule');
    expect(saved()).toMatchObject([
      {caption: 'Mended', status: 'scheduled', scheduledAt: post.scheduledAt},
    ]);
  });

  test('a change from elsewhere shows the banner, and the last write wins field by field', async () => {
    const post = await team.addPost();
    await start(`editor?postId=${post.id}`);
    type('Caption', 'Mine');
    const scheduledAt = '2027-01-20T15:00:00.000Z';
    act(() => {
      team.changePost(post, {caption: 'Theirs', scheduledAt});
    });
    expectShown('Saving puts your caption in place of theirs.');
    expectValue('Time', '15:00');
    await press('Use theirs');
    expectValue('Caption', 'Theirs');
    await press('Undo');
    await press('Schedule');
    expect(saved()).toMatchObject([{caption: 'Mine', scheduledAt}]);
  });

  test('a post that changed before it was opened shows no banner', async () => {
    const post = await team.addPost();
    await start();
    Object.assign(saved()[0]!, {caption: 'Newer', version: post.version + 1});
    team.api.failNext('getPost', {delayMs: 500});
    act(() => openLink(`editor?postId=${post.id}`));
    await pass();
    expectValue('Caption', post.caption);
    await pass(500);
    expectValue('Caption', 'Newer');
    expect(screen.queryByText('This post was changed elsewhere')).toBeNull();
  });

  test('says so when a save overwrote a change that it had not heard of', async () => {
    const post = await team.addPost();
    await start(`editor?postId=${post.id}`);
    saved()[0]!.caption = 'Theirs';
    type('Caption', 'Mine');
    await press('Schedule');
    expectShown('Your save put your caption in place of theirs.');
  });

  test('a 409 shows the banner, and the text can be kept as a new draft', async () => {
    const post = await team.addPost();
    await start(`editor?postId=${post.id}`);
    type('Caption', 'Too late');
    team.api.failNext('updatePost', 409);
    await press('Schedule');
    expectShown('This post was changed elsewhere');
    expectValue('Caption', 'Too late');

    act(() => {
      team.changePost(post, {status: 'published'});
    });
    await press('Save as a new draft');
    expect(saved()).toMatchObject([
      {caption: post.caption, status: 'published'},
      {caption: 'Too late', status: 'draft'},
    ]);
  });

  test('a slow save shows a spinner, then a retry message, and arrives once', async () => {
    await start('editor');
    type('Caption', 'Patience');
    team.api.failNext('createPosts', {delayMs: 60_000});
    await press('Save draft');
    await press('Save draft');
    expect(screen.getByRole('button', {busy: true})).toHaveTextContent(
      'Save draft',
    );
    type('Caption', 'Patience, and more');
    expectValue('Caption', 'Patience');
    await pass(15_000);
    expectShown(/taking too long.*will be tried again/);
    await pass(10_000);
    expect(saved()).toMatchObject([{caption: 'Patience'}]);
  });

  test('a slow save that ends after Close leaves the next post alone', async () => {
    await start('editor');
    type('Caption', 'First');
    team.api.failNext('createPosts', {delayMs: 5000});
    await press('Save draft');
    await press('Close');
    await press('Create post');
    expectValue('Caption', '');
    type('Caption', 'Second');
    await pass(5000);
    expect(saved()).toMatchObject([{caption: 'First'}]);
    expectValue('Caption', 'Second');
  });

  test('a slow save that is refused after Close keeps its text, beside the next post', async () => {
    const {id} = team.addMedia();
    await start(`editor?day=2027-01-20&mediaIds=${id}`);
    type('Caption', 'First');
    team.api.failNext('createPosts', {delayMs: 5000});
    await press('Schedule');
    await press('Close');
    await press('Create post');
    type('Caption', 'Second');
    team.api.data.media.length = 0;
    await pass(5000);
    expect(saved()).toMatchObject([{caption: 'First', status: 'draft'}]);
    expectValue('Caption', 'Second');
    await press('Save draft');
    expectShown(/is kept as a draft/);
  });

  test('restored changes give way to a newly tapped slot or photo, but not to a reload', async () => {
    const [old, tapped] = [team.addMedia().id, team.addMedia().id];
    const link = `editor?day=2027-01-20&time=09:00&mediaIds=${old}`;
    const {runtime} = await start(link);
    type('Caption', 'Half a thought');
    type('Time', '18:30');
    await restart(runtime, link);
    expectValue('Time', '18:30');

    await restart(runtime, `editor?mediaIds=${tapped}`);
    expectValue('Time', '18:30');
    type('Caption', 'A whole thought');
    await restart(runtime, 'editor?day=2027-01-22&time=12:00');
    await press('Schedule');
    expect(saved()).toMatchObject([
      {
        caption: 'A whole thought',
        mediaIds: [tapped],
        scheduledAt: '2027-01-22T12:00:00.000Z',
      },
    ]);
  });

  test('a slow server is not called being offline', async () => {
    const post = await team.addPost();
    team.api.failNext('getPost', {delayMs: 60_000});
    const {setOnline} = await start(`editor?postId=${post.id}`);
    await pass(15_000);
    expectShown(/^Ninefold is not answering. You can save/);
    act(() => setOnline(false));
    await pass();
    expectShown(/^You are offline. You can save/);
  });

  test('a queued Delete says that the post is still scheduled', async () => {
    const post = await team.addPost();
    const {setOnline} = await start(`editor?postId=${post.id}`);
    act(() => setOnline(false));
    await press('Delete');
    await press('Delete');
    expectShown(/The post is still scheduled as it was/);
    expect(screen.getByTestId(`post-${post.id}`)).toHaveTextContent(
      /Waiting for connection/,
    );
    act(() => setOnline(true));
    await pass(10_000);
    expect(saved()).toEqual([]);
  });

  test('asks before typed text is lost', async () => {
    await start('editor');
    type('Caption', 'Half a thought');
    await press('Close');
    await press('Keep editing');
    expectValue('Caption', 'Half a thought');
    await press('Close');
    await press('Discard');
    await press('Create post');
    expectValue('Caption', '');
  });

  test('typed text survives a crash of the screen', async () => {
    const {platform} = await start('editor');
    const log = jest.spyOn(console, 'error').mockImplementation(() => {});
    const input = jest
      .spyOn(platform as any, 'DateInput')
      .mockImplementation(() => {
        throw new Error('The picker broke');
      });
    type('Caption', 'Worth keeping');
    expectShown('Something went wrong on this screen');
    input.mockRestore();
    log.mockRestore();
    await press('Go back');
    await press('Create post');
    expectValue('Caption', 'Worth keeping');
    expectShown('Your unsaved changes are back.');
  });
});

describe('links', () => {
  test('one opened while signed out waits for sign-in and a workspace', async () => {
    const post = await team.addPost();
    const {runtime} = await start(`editor?postId=${post.id}`, {
      signedOut: true,
    });
    expect(screen.queryByLabelText('Caption')).toBeNull();
    act(() => {
      runtime.store.dispatch(signedIn(team.session));
    });
    await pass();
    act(() => {
      runtime.store.dispatch(workspaceChosen(team.workspaceId));
    });
    await pass();
    expectValue('Caption', post.caption);
  });

  test('one to a post in another workspace opens that workspace', async () => {
    const post = await team.addPost();
    const other = await team.call('createWorkspace', {
      name: 'Tokyo Tea',
      timezone: 'Asia/Tokyo',
    });
    const {runtime} = await start();
    act(() => {
      runtime.store.dispatch(workspaceChosen(other.id));
    });
    act(() => openLink(`editor?postId=${post.id}`));
    await pass();
    expectValue('Time', '11:00');
    expect(runtime.store.getState().session.workspaceId).toBe(team.workspaceId);
  });
});
