import {describe, expect, test} from 'vitest';
import {fromNow, HOUR_MS, MINUTE_MS} from '@ninefold/core';
import {drawPhoto} from '../../../dev/pictures/artwork';
import {stackForFile} from '../../support/stackForFile';
import {createTeam} from '../../support/team';
import {eventually, publishingTeam} from './support';

const PHOTO_MS = 100;

// The durations are the real ones but for these, and tests move a post's own times instead.
const stack = stackForFile({
  instagram: {photoMs: PHOTO_MS},
  worker: {
    processingPollMs: 50,
    earlyRetryMs: [20, 20, 20],
    lookAgainMs: [30, 30, 30],
    sweepMs: 100,
    jobPollMs: 50,
  },
});

describe.concurrent('clear faults', () => {
  test('a passing fault gets 3 attempts, 1, 5 and 15 minutes apart, and then tells the author and the Owner', async () => {
    const team = await publishingTeam(stack);
    const author = await team.addMember();
    const bystander = await team.addMember();
    const post = await team.schedule();
    await team.rewrite(post, {authorId: author.user.id});
    team.failNext({call: 'create', error: 'unavailable', times: 4});
    let since = Date.now();
    await team.makeDue(post);

    for (const [attempts, minutes] of [1, 5, 15].entries()) {
      const waiting = await team.reaches(post, {
        status: 'publishing',
        errorCode: 'server_fault',
        attempts,
      });
      const triedAt = Date.parse(waiting.nextAttemptAt!) - minutes * MINUTE_MS;
      expect(triedAt).toBeGreaterThanOrEqual(since);
      since = Date.now();
      expect(triedAt).toBeLessThanOrEqual(since);
      await team.skipWait(post);
    }

    await team.reaches(post, {
      status: 'failed',
      attempts: 3,
      nextAttemptAt: null,
    });
    await eventually(() => {
      for (const {user} of [author, team.owner]) {
        expect(stack.mail.received(user.email)).toMatchObject([
          {
            text: expect.stringMatching(
              /Instagram is having trouble.*new\stime/s,
            ),
          },
        ]);
      }
    });
    expect(stack.mail.received(bystander.user.email)).toEqual([]);
    expect((await team.history(post)).slice(2).map(({kind}) => kind)).toEqual([
      'attemptFailed',
      'attemptFailed',
      'attemptFailed',
      'failed',
    ]);
  });

  test('a permanent fault fails at once, in words that say what to do', async () => {
    const team = await publishingTeam(stack);
    team.failNext({call: 'publish', error: 'restricted'});
    const post = await team.postNow();

    const {errorMessage} = await team.reaches(post, {
      status: 'failed',
      attempts: 0,
    });
    expect(errorMessage).toContain('Open the Instagram app');
  });

  test('"not ready" at publishing leads to the same container, and shows no failure', async () => {
    const team = await publishingTeam(stack);
    team.failNext({call: 'publish', error: 'notReady'});
    const post = await team.postNow();

    await team.reaches(post, {status: 'published', attempts: 0});
    expect(team.calls('create')).toHaveLength(1);
    expect(team.live()).toHaveLength(1);
    expect((await team.history(post)).filter(({message}) => message)).toEqual(
      [],
    );
  });

  test('a post that Instagram publishes without its caption says so, to the Owner too', async () => {
    const team = await publishingTeam(stack);
    team.failNext({call: 'attachCaption'});

    await team.reaches(await team.postNow(), {
      status: 'published',
      permalink: expect.any(String),
      errorMessage: expect.stringContaining('without its caption'),
    });
    await eventually(() =>
      expect(stack.mail.received(team.owner.user.email)).toMatchObject([
        {subject: expect.stringContaining('live, but incomplete')},
      ]),
    );
    expect(team.liveCaptions()).toEqual(['']);
  });

  test('one failed question about the processing costs no attempt', async () => {
    const team = await publishingTeam(stack);
    const post = await team.schedule();
    await team.prepare(post);
    team.failNext({call: 'status', error: 'badGateway'});
    await team.makeDue(post);

    await team.reaches(post, {status: 'published', attempts: 0});
    expect(team.calls('create')).toHaveLength(1);
  });

  test('a video that cannot be processed gets one new container, and no more', async () => {
    const team = await publishingTeam(stack);
    team.failNext({call: 'process', error: 'videoProcessing', times: 2});
    const post = await team.postNow();
    await team.reaches(post, {
      status: 'publishing',
      errorCode: 'video_processing',
    });
    await team.skipWait(post);

    await team.reaches(post, {status: 'failed', attempts: 1});
    expect(team.calls('create')).toHaveLength(2);
  });

  test('a container that is not found at publishing is tried once more, and then made anew', async () => {
    const team = await publishingTeam(stack);
    team.failNext({call: 'publish', error: 'containerMissing', times: 2});
    const post = await team.postNow();
    for (const attempts of [0, 1]) {
      await team.reaches(post, {errorCode: 'container_missing', attempts});
      expect(team.calls('create')).toHaveLength(1);
      await team.skipWait(post);
    }

    await team.reaches(post, {status: 'published', attempts: 2});
    expect(team.calls('create')).toHaveLength(2);
    expect(team.live()).toHaveLength(1);
  });

  test('a carousel whose slides went an hour ago is not taken for stuck', async () => {
    const team = await publishingTeam(stack);
    team.failNext({call: 'status', error: 'badGateway', times: 2});
    team.failNext({call: 'status', error: 'throttled'});
    const slides = [await team.addPhoto(), await team.addPhoto()];
    const post = await team.postNow({mediaIds: slides.map(({id}) => id)});
    await team.reaches(post, {
      errorCode: 'throttled',
      preparedAt: expect.any(String),
    });
    const processedAt = Date.now() + PHOTO_MS;
    await eventually(() => expect(Date.now()).toBeGreaterThan(processedAt));
    await team.rewrite(post, {preparedAt: fromNow(-HOUR_MS)});
    await team.skipWait(post);

    await team.reaches(post, {status: 'published', attempts: 0});
    expect(team.calls('create')).toHaveLength(3);
  });

  test('media that cannot be fetched twice, and then can, makes one post and no alarm', async () => {
    const team = await publishingTeam(stack);
    team.failNext({call: 'create', error: 'mediaUnreachable', times: 2});
    const post = await team.schedule();
    await team.prepare(post);
    await team.makeDue(post);

    await team.reaches(post, {status: 'published', attempts: 0});
    expect(team.live()).toHaveLength(1);
    expect(await team.history(post)).not.toContainEqual(
      expect.objectContaining({kind: 'warned'}),
    );
  });

  test('a public address that Instagram cannot reach is told to the Owner before the post is due', async () => {
    const team = await publishingTeam(stack);
    team.failNext({call: 'create', error: 'mediaUnreachable', times: 99});
    const post = await team.schedule({scheduledAt: fromNow(8 * MINUTE_MS)});

    await team.reaches(post, {
      status: 'scheduled',
      errorCode: 'media_unreachable',
      lookAt: post.scheduledAt,
    });
    await eventually(() =>
      expect(stack.mail.received(team.owner.user.email)).toMatchObject([
        {
          subject: expect.stringContaining('may not go out'),
          text: expect.stringContaining('PUBLIC_URL'),
        },
      ]),
    );
    await team.owner.call('updatePost', {postId: post.id, byHand: true});
    expect(await team.read(post)).toMatchObject({errorMessage: null});
  });

  test('a container that stays in progress fails after 20 minutes', async () => {
    const team = await publishingTeam(stack);
    team.failNext({call: 'process', error: 'stuck'});
    const post = await team.schedule({scheduledAt: fromNow(8 * MINUTE_MS)});
    await team.reaches(post, {preparedAt: expect.any(String)});
    await team.rewrite(post, {preparedAt: fromNow(-20 * MINUTE_MS)});
    await team.makeDue(post);

    const {errorMessage} = await team.reaches(post, {status: 'failed'});
    expect(errorMessage).toContain('after 20 minutes');
  });

  test('a throttled account waits as long as it was asked to, at the cost of no attempt', async () => {
    const team = await publishingTeam(stack);
    team.failNext({call: 'publish', error: 'throttled', retryAfterMs: HOUR_MS});
    const earliest = fromNow(HOUR_MS);
    const post = await team.postNow();

    const {nextAttemptAt} = await team.reaches(post, {
      status: 'publishing',
      errorCode: 'throttled',
    });
    expect(nextAttemptAt! >= earliest).toBe(true);
    await team.skipWait(post);
    await team.reaches(post, {
      status: 'published',
      attempts: 0,
      errorMessage: null,
    });
  });

  test('posts that fall due while the quota is spent share the wait, and keep their order', async () => {
    const team = await publishingTeam(stack);
    team.failNext({call: 'publish', error: 'quotaSpent'});
    const first = await team.postNow({caption: 'First'});
    const {nextAttemptAt} = await team.reaches(first, {
      errorCode: 'quota_spent',
    });
    const second = await team.postNow({caption: 'Second'});
    await team.reaches(second, {errorCode: 'quota_spent', nextAttemptAt});

    await team.skipWait(second);
    await team.reaches(second, {nextAttemptAt});
    expect(team.calls('publish')).toHaveLength(1);
    await team.skipWait(first);
    await team.skipWait(second);
    await team.reaches(second, {status: 'published', attempts: 0});
    expect(team.liveCaptions()).toEqual(['First', 'Second']);
  });

  test('code 190 with three posts due fails all three, with one push a device', async () => {
    const team = await publishingTeam(stack);
    const pushToken = `phone-${team.account.id}`;
    await team.owner.call('registerDevice', {pushToken, platform: 'android'});
    const posts = [
      await team.schedule(),
      await team.schedule(),
      await team.schedule(),
    ];
    await Promise.all(posts.map(team.prepare));
    stack.instagram.expireToken(team.account.externalId);
    await team.makeDue(posts);

    for (const post of posts) {
      await team.reaches(post, {
        status: 'failed',
        publishMode: 'auto',
        errorMessage: 'Account needs reconnecting',
      });
    }
    await eventually(() => {
      expect(stack.mail.received(team.owner.user.email)).toHaveLength(4);
      expect(stack.push.received(pushToken)).toMatchObject([
        {message: {kind: 'account'}},
      ]);
    });
    const {items} = await team.owner.call('listAccounts', {
      workspaceId: team.workspaceId,
    });
    expect(items).toMatchObject([{tokenStatus: 'expired'}]);
  });
});

describe.concurrent('unclear answers', () => {
  test.each(['spam', 'dropped', 'badGateway'] as const)(
    '%s, yet published: the post is found, and nothing is sent again',
    async error => {
      const team = await publishingTeam(stack);
      team.failNext({call: 'publish', error, yetDone: true});
      const post = await team.postNow();

      const {externalPostId, permalink} = await team.reaches(post, {
        status: 'published',
      });
      expect(team.live()).toMatchObject([{id: externalPostId, permalink}]);
      expect(team.calls('publish')).toHaveLength(1);
    },
  );

  test('an earlier post of ours with the same caption is not mistaken for it', async () => {
    const team = await publishingTeam(stack);
    await team.reaches(await team.postNow({caption: 'Twin'}), {
      status: 'published',
    });
    team.failNext({call: 'publish', error: 'spam', yetDone: true});

    const second = await team.reaches(await team.postNow({caption: 'Twin'}), {
      status: 'published',
    });
    expect(second.externalPostId).toBe(team.live()[1]!.id);
  });

  test('nor is a captionless post that another workspace is sending to the same account', async () => {
    const [team, other] = [
      await publishingTeam(stack),
      await createTeam(stack),
    ];
    const twin = await other.addPost(
      await other.addBusiness(team.account.handle),
      {caption: ''},
    );
    team.failNext({call: 'publish', error: 'dropped'});
    team.failNext({call: 'publish', delayMs: 1000});
    const post = await team.postNow({caption: ''});
    await team.reaches(post, {doubt: expect.objectContaining({looks: 4})});

    await team.makeDue(twin);
    await eventually(() => expect(team.live()).toHaveLength(1));
    await team.rewrite(post, {lookAt: fromNow()});
    await team.reaches(post, {doubt: expect.objectContaining({looks: 5})});
    const theirs = await team.reaches(twin, {status: 'published'});
    await team.rewrite(post, {sentAt: fromNow(-90_000), lookAt: fromNow()});

    const ours = await team.reaches(post, {status: 'published'});
    expect(team.live()).toMatchObject([
      {id: theirs.externalPostId},
      {id: ours.externalPostId},
    ]);
  });

  test('two equal matches need no person where the container says that it is published', async () => {
    const team = await publishingTeam(stack);
    await stack.instagram.seedPost(team.account.externalId, {
      caption: 'Twin',
      images: [await drawPhoto({width: 40, height: 40})],
    });
    team.failNext({call: 'publish', error: 'dropped', yetDone: true});

    await team.reaches(await team.postNow({caption: 'Twin'}), {
      status: 'published',
      externalPostId: null,
    });
    expect(team.calls('publish')).toHaveLength(1);
  });

  test('not finding it counts only 90 s after the call, and the retry has a check of its own', async () => {
    const team = await publishingTeam(stack);
    team.failNext({call: 'publish', error: 'dropped'});
    const post = await team.postNow();

    const waiting = await team.reaches(post, {
      errorCode: 'checking',
      doubt: expect.objectContaining({looks: 4}),
    });
    expect(Date.parse(waiting.lookAt!) - Date.parse(waiting.sentAt!)).toBe(
      90_000,
    );
    await expect(
      team.owner.call('stopPost', {postId: post.id}),
    ).rejects.toMatchObject({status: 409});
    expect(team.calls('publish')).toHaveLength(1);
    const looks = team.calls('list').length;

    await team.rewrite(post, {sentAt: fromNow(-90_000), lookAt: fromNow()});
    await team.reaches(post, {status: 'published', attempts: 1});
    expect(team.calls('list').length).toBeGreaterThanOrEqual(looks + 2);
    expect(team.live()).toHaveLength(1);
  });

  test('X calling the retry a duplicate, while its list hides the post, leaves it unconfirmed', async () => {
    const team = await publishingTeam(stack);
    const {id, externalId} = await team.addX();
    stack.x.configure({idempotency: false, refuseDuplicates: true});
    stack.x.lagLists(HOUR_MS);
    stack.x.failNext({
      call: 'publish',
      error: 'dropped',
      yetDone: true,
      externalId,
    });
    const post = await team.addPost({id}, {mediaIds: []});
    await team.makeDue(post);

    for (const attempts of [0, 1]) {
      await team.reaches(post, {
        attempts,
        doubt: expect.objectContaining({looks: 4}),
      });
      await team.rewrite(post, {sentAt: fromNow(-90_000), lookAt: fromNow()});
    }
    await team.reaches(post, {status: 'failed', errorCode: 'unconfirmed'});
    expect(stack.x.published(externalId)).toHaveLength(1);
  });

  test('a network that cannot be searched leaves the post unconfirmed, and Try again sends it', async () => {
    const team = await publishingTeam(stack);
    team.failNext({call: 'publish', error: 'dropped'});
    team.failNext({call: 'list', error: 'unavailable', times: 99});
    const post = await team.postNow();
    await team.reaches(post, {doubt: expect.objectContaining({looks: 4})});
    await team.rewrite(post, {sentAt: fromNow(-90_000), lookAt: fromNow()});
    await team.reaches(post, {status: 'failed', errorCode: 'unconfirmed'});
    expect(team.calls('publish')).toHaveLength(1);

    await team.owner.call('tryPostAgain', {postId: post.id});
    await team.reaches(post, {status: 'published'});
    expect(team.live()).toHaveLength(1);
  });

  test('two equal matches leave it unconfirmed, and only a person releases it', async () => {
    const team = await publishingTeam(stack);
    const {owner, workspaceId} = team;
    await stack.instagram.seedPost(team.account.externalId, {
      caption: 'Twin',
      images: [await drawPhoto({width: 40, height: 40})],
    });
    team.failNext({call: 'publish', error: 'spam', yetDone: true});
    const {id: postId} = await team.reaches(
      await team.postNow({caption: 'Twin'}),
      {status: 'failed', errorCode: 'unconfirmed'},
    );
    const scheduledAt = fromNow(HOUR_MS);

    for (const release of [
      () => owner.call('updatePost', {postId, scheduledAt}),
      () => owner.call('publishPost', {postId}),
      () =>
        owner.call('reschedulePosts', {
          workspaceId,
          posts: [{id: postId, scheduledAt}],
        }),
    ]) {
      await expect(release()).rejects.toMatchObject({
        status: 409,
        code: 'unconfirmed',
      });
    }
    expect(await owner.call('confirmPostLive', {postId})).toMatchObject({
      status: 'published',
      errorCode: null,
    });
    await expect(owner.call('tryPostAgain', {postId})).rejects.toMatchObject({
      status: 409,
    });
    expect(team.calls('publish')).toHaveLength(1);
  });
});

describe.concurrent('people stepping in', () => {
  test('a post that waits for a retry keeps its photo and its text until it is stopped', async () => {
    const team = await publishingTeam(stack);
    const {owner} = team;
    team.failNext({call: 'create', error: 'unavailable'});
    const post = await team.postNow();
    const postId = post.id;
    await team.reaches(post, {errorCode: 'server_fault'});

    await expect(
      owner.call('deleteMedia', {mediaId: post.mediaIds[0]!}),
    ).rejects.toMatchObject({
      status: 409,
      details: {posts: [{id: postId}]},
    });
    const edit = () => owner.call('updatePost', {postId, caption: 'New'});
    await expect(edit()).rejects.toMatchObject({status: 409});
    await owner.call('stopPost', {postId});
    expect(await edit()).toMatchObject({
      status: 'failed',
      caption: 'New',
      nextAttemptAt: null,
    });
    expect((await team.history(post)).at(-1)).toMatchObject({
      kind: 'failed',
      actorName: 'Owner',
    });
  });

  test('failed posts are rescheduled all or none', async () => {
    const team = await publishingTeam(stack);
    const [a, b, healthy] = [
      await team.schedule(),
      await team.schedule(),
      await team.schedule(),
    ];
    const foreign = await (await publishingTeam(stack)).schedule();
    await team.makeDue([a, b], -7 * HOUR_MS);
    await Promise.all(
      [a, b].map(post => team.reaches(post, {errorCode: 'missed'})),
    );
    const scheduledAt = fromNow(HOUR_MS);
    const rescheduleWith = ({id}: {id: string}, time = scheduledAt) =>
      team.owner.call('reschedulePosts', {
        workspaceId: team.workspaceId,
        posts: [
          {id: a.id, scheduledAt},
          {id, scheduledAt: time},
        ],
      });

    await expect(rescheduleWith(b, fromNow(MINUTE_MS))).rejects.toThrow(
      'at least 5 minutes ahead',
    );
    await expect(rescheduleWith(a)).rejects.toThrow('Name each post once');
    await expect(rescheduleWith(healthy)).rejects.toMatchObject({status: 409});
    await expect(rescheduleWith(foreign)).rejects.toMatchObject({status: 404});
    expect(await team.read(a)).toMatchObject({status: 'failed'});
    const fresh = {status: 'scheduled', scheduledAt, errorMessage: null};
    expect((await rescheduleWith(b)).items).toMatchObject([fresh, fresh]);
  });
});
