import {sql} from 'drizzle-orm';
import {describe, expect, test} from 'vitest';
import {fromNow, HOUR_MS, MINUTE_MS} from '@ninefold/core';
import {drawVideo} from '../../../dev/pictures/video';
import {listen} from '../../../dev/listen';
import {stackForFile} from '../../support/stackForFile';
import {eventually, publishingTeam} from './support';

const stack = stackForFile({
  worker: {processingPollMs: 50, sweepMs: 200, jobPollMs: 50},
});

describe.concurrent('going out', () => {
  test('a post is prepared unseen, then goes live at its time with its link and history', async () => {
    const team = await publishingTeam(stack);
    const heard = await listen(stack, team.owner.token);
    const post = await team.schedule({scheduledAt: fromNow(6 * MINUTE_MS)});
    await team.reaches(post, {step: 'commit'});
    expect(await team.read(post)).toEqual(post);
    expect(team.live()).toEqual([]);

    const dueAt = await team.makeDue(post, 500);
    await team.reaches(post, {status: 'published', step: null});

    const [live, ...others] = team.live();
    expect(others).toEqual([]);
    expect(live!.receivedAt).toBeGreaterThanOrEqual(Date.parse(dueAt));
    expect(team.calls('create')).toHaveLength(1);
    await eventually(() =>
      expect(heard.posts().at(-1)).toMatchObject({
        status: 'published',
        externalPostId: live!.id,
        permalink: live!.permalink,
        attempts: 0,
      }),
    );
    expect(await team.history(post)).toMatchObject([
      {kind: 'scheduled', actorName: 'Owner', scheduledAt: post.scheduledAt},
      {kind: 'scheduled', scheduledAt: dueAt},
      {kind: 'published', actorId: null},
    ]);
    heard.close();
  });

  test('slides picked C, A, B and uploaded B, A, C go out as C, A, B', async () => {
    const team = await publishingTeam(stack);
    const b = await team.addPhoto();
    const a = await team.owner.upload({
      workspaceId: team.workspaceId,
      file: await drawVideo(),
    });
    const c = await team.addPhoto();
    const post = await team.schedule({mediaIds: [c.id, a.id, b.id]});
    await team.makeDue(post);
    await team.reaches(post, {status: 'published'});

    expect(team.live()[0]!.slides).toMatchObject(
      [c, a, b].map(({id, type}) => ({
        type,
        source: expect.stringContaining(id),
      })),
    );
    expect(post.thumbUrl).toContain(c.id);
  });

  test('Post now sends a draft to X with its photo', async () => {
    const team = await publishingTeam(stack);
    const account = await team.addX();
    const post = await team.addPost(account, {
      status: 'draft',
      scheduledAt: null,
    });
    await team.owner.call('publishPost', {postId: post.id});

    const {externalPostId} = await team.reaches(post, {status: 'published'});
    expect(stack.x.published(account.externalId)).toMatchObject([
      {id: externalPostId, caption: post.caption, slides: [{type: 'photo'}]},
    ]);
  });

  test('overdue posts go out in order, and one over 6 hours late is missed', async () => {
    const team = await publishingTeam(stack);
    const posts = await Promise.all(
      ['1', '5', '7'].map(caption => team.schedule({caption})),
    );
    await stack.services.db.execute(
      sql`update posts set scheduled_at = now() - caption::int * interval '1 hour' where account_id = ${team.account.id}`,
    );

    await team.reaches(posts[0]!, {status: 'published'});
    await team.reaches(posts[2]!, {status: 'failed', errorCode: 'missed'});
    expect(team.liveCaptions()).toEqual(['5', '1']);
  });

  test('media that the network will have forgotten is handed over afresh', async () => {
    const team = await publishingTeam(stack);
    const post = await team.schedule();
    await team.prepare(post);
    await team.makeDue(post, 30 * HOUR_MS);
    await team.rewrite(post, {preparedAt: fromNow(-30 * HOUR_MS)});
    await team.makeDue(post);

    await team.reaches(post, {status: 'published', attempts: 0});
    expect(team.calls('create')).toHaveLength(2);
  });
});

describe.concurrent("an account's order", () => {
  test('posts due together go out in grid order, though the first is the slowest', async () => {
    const team = await publishingTeam(stack);
    const a = await team.schedule({caption: 'A'});
    const b = await team.schedule({caption: 'B'});
    const c = await team.schedule({caption: 'C'});
    await Promise.all([team.prepare(b), team.prepare(c)]);
    team.failNext({call: 'create', delayMs: 300});
    await team.makeDue([c, b, a]);

    await team.reaches(c, {status: 'published'});
    expect(team.liveCaptions()).toEqual(['A', 'B', 'C']);
  });

  test('a stuck post is waited for only 2 minutes, and the rest keep their order', async () => {
    const team = await publishingTeam(stack);
    const stuck = await team.schedule();
    const b = await team.schedule({caption: 'B'});
    const c = await team.schedule({caption: 'C'});
    await Promise.all([team.prepare(b), team.prepare(c)]);
    team.failNext({call: 'process', error: 'stuck'});
    await team.makeDue([stuck, b, c]);
    await team.reaches(stuck, {turnAt: expect.any(String)});
    await team.reaches(c, {status: 'publishing'});
    const turnAt = fromNow(500 - 2 * MINUTE_MS);
    await team.rewrite(stuck, {turnAt});

    await team.reaches(c, {status: 'published'});
    expect(team.liveCaptions()).toEqual(['B', 'C']);
    expect(team.live()[0]!.receivedAt).toBeGreaterThanOrEqual(
      Date.parse(turnAt) + 2 * MINUTE_MS,
    );
  });

  test('a Notify post is handed to people, and never waited for', async () => {
    const team = await publishingTeam(stack);
    const byHand = await team.schedule({byHand: true});
    const auto = await team.schedule();
    await team.makeDue([byHand, auto]);

    await team.reaches(auto, {status: 'published'});
    await team.reaches(byHand, {status: 'notified'});
    expect(team.liveCaptions()).toEqual([auto.caption]);
  });
});

describe.concurrent('races', () => {
  test('two posts swap times after one was prepared', async () => {
    const team = await publishingTeam(stack);
    const first = await team.schedule({caption: 'First'});
    const second = await team.schedule({caption: 'Second'});
    await team.prepare(first);
    await team.owner.call('swapPosts', {postIds: [first.id, second.id]});
    await team.reaches(first, {step: null, scheduledAt: second.scheduledAt});
    await team.reaches(second, {step: 'commit'});

    await team.makeDue(second);
    await team.reaches(second, {status: 'published'});
    expect(team.liveCaptions()).toEqual(['Second']);
    await team.makeDue(first);
    await team.reaches(first, {status: 'published'});
    expect(team.liveCaptions()).toEqual(['Second', 'First']);
  });

  test('an edit discards what was prepared', async () => {
    const team = await publishingTeam(stack);
    const post = await team.schedule({caption: 'Old'});
    await team.prepare(post);
    await team.owner.call('updatePost', {postId: post.id, caption: 'New'});
    await team.reaches(post, {step: 'commit'});
    await team.rewrite(post, {scheduledAt: fromNow()});

    await team.reaches(post, {status: 'published'});
    expect(team.liveCaptions()).toEqual(['New']);
  });

  test('a prepare in flight brings back neither old content, a draft nor a deleted post', async () => {
    const team = await publishingTeam(stack);
    const [edited, drafted, deleted, untouched] = [
      await team.schedule({caption: 'Old'}),
      await team.schedule(),
      await team.schedule(),
      await team.schedule(),
    ];
    team.failNext({call: 'create', delayMs: 1500, times: 4});
    await team.makeDue([edited, drafted, deleted], 8 * MINUTE_MS);
    await eventually(() => expect(team.calls('create')).toHaveLength(3));
    await team.makeDue(untouched, 9 * MINUTE_MS);
    await eventually(() => expect(team.calls('create')).toHaveLength(4));
    await Promise.all([
      team.owner.call('updatePost', {postId: edited.id, caption: 'New'}),
      team.owner.call('updatePost', {postId: drafted.id, status: 'draft'}),
      team.owner.call('deletePost', {postId: deleted.id}),
    ]);
    // Its slow answer is the last to arrive.
    await team.reaches(untouched, {step: 'commit'});
    await team.reaches(edited, {step: 'commit'});
    await team.rewrite(drafted, {scheduledAt: fromNow()});
    await team.rewrite(edited, {scheduledAt: fromNow()});

    await team.reaches(edited, {status: 'published'});
    await team.reaches(drafted, {status: 'draft', prepared: null});
    expect(team.liveCaptions()).toEqual(['New']);
  });

  test('Post now, pressed many times among edits as the post falls due, sends what is stored, once', async () => {
    const team = await publishingTeam(stack);
    const post = await team.schedule();
    await team.prepare(post);
    await team.makeDue(post, 20);
    await Promise.allSettled(
      [1, 2, 3, 4].flatMap(round => [
        team.owner.call('publishPost', {postId: post.id}),
        team.owner.call('updatePost', {
          postId: post.id,
          caption: `Edit ${round}`,
        }),
      ]),
    );

    const {caption} = await team.reaches(post, {status: 'published'});
    expect(team.liveCaptions()).toEqual([caption]);
    expect(team.calls('publish')).toHaveLength(1);
  });
});
