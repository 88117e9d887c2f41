import {describe, expect, test} from 'vitest';
import {fromNow, HOUR_MS, MINUTE_MS, type Post} from '@ninefold/core';
import {bringForward} from '../../../dev/bringForward';
import {followUpNow} from '../../../dev/followUpNow';
import {followUpPosts} from '../../../server/src/notifications/followUp';
import {stackForFile} from '../../support/stackForFile';
import {addDevice, createHandTeam} from './support';

const stack = stackForFile();

/** Skips to the post's next step, and gives the minutes skipped. */
const skipAhead = async (post: Post) =>
  Math.ceil((await followUpNow(stack.services, post))! / MINUTE_MS);

describe('dealing with a post', () => {
  test('approvers and the Owner may, and any member where there is no approver', async () => {
    const team = await createHandTeam(stack);
    const member = await team.addMember();
    const {id: postId} = await team.addDuePost();
    for (const name of [
      'claimPost',
      'markPosted',
      'skipPost',
      'snoozePost',
    ] as const) {
      await expect(
        member.call(name, {postId, minutes: 10}),
      ).rejects.toMatchObject({status: 403});
    }
    expect(await team.owner.call('claimPost', {postId})).toMatchObject({
      claimedBy: team.owner.user.id,
    });
    await team.approve([]);
    expect(await member.call('markPosted', {postId})).toMatchObject({
      status: 'published',
    });
  });

  test('of two who begin together one has it, until the other takes over', async () => {
    const team = await createHandTeam(stack);
    const both = [team.approver, team.owner];
    const {id: postId} = await team.addDuePost();
    const tries = await Promise.allSettled(
      both.map(person => person.call('claimPost', {postId})),
    );
    const winner = both[tries.findIndex(({status}) => status === 'fulfilled')]!;
    const loser = both[tries.findIndex(({status}) => status === 'rejected')]!;
    expect((await team.read({id: postId})).claimedBy).toBe(winner.user.id);

    await loser.call('claimPost', {postId, takeOver: true});
    await expect(winner.call('claimPost', {postId})).rejects.toMatchObject({
      status: 409,
      details: {claimedBy: loser.user.id},
    });
  });

  test("Mark as posted records who and when, and clears the others' notifications", async () => {
    const team = await createHandTeam(stack);
    const {owner, approver} = team;
    const token = await addDevice(approver, 'ios');
    const post = await team.addDuePost();
    const postId = post.id;
    await team.allSent();

    const doneAt = fromNow(-1000);
    expect(await owner.call('markPosted', {postId, doneAt})).toMatchObject({
      status: 'published',
      handledBy: owner.user.id,
      handledAt: doneAt,
      publishedAt: doneAt,
    });
    await expect(approver.call('markPosted', {postId})).rejects.toMatchObject({
      code: 'alreadyPosted',
    });
    await expect(approver.call('reopenPost', {postId})).rejects.toMatchObject({
      status: 409,
    });
    const link = 'https://www.instagram.com/p/Abc/';
    expect(await owner.call('markPosted', {postId, link})).toMatchObject({
      permalink: link,
      handledAt: doneAt,
    });
    const history = await owner.call('listPostHistory', {postId});
    expect(history.items[0]).toMatchObject({
      kind: 'published',
      actorName: 'Owner',
    });

    await skipAhead(post);
    expect(await team.pushesTo(token)).toMatchObject([
      {kind: 'reminder'},
      {kind: 'clear', postId},
    ]);
    expect(stack.push.received(token)[1]!.notification).toMatchObject({
      push_type: 'background',
    });
    expect(await team.mailsTo(approver)).toEqual([]);
  });

  test('a skipped post can be edited back to scheduled, and is followed afresh', async () => {
    const team = await createHandTeam(stack);
    const post = await team.addDuePost();
    await team.allSent();
    await team.approver.call('skipPost', {postId: post.id});
    expect(
      await team.owner.call('updatePost', {
        postId: post.id,
        scheduledAt: fromNow(HOUR_MS),
      }),
    ).toMatchObject({status: 'scheduled', handledBy: null, notifiedAt: null});
    await bringForward(stack.services, [post]);
    await expect
      .poll(() => stack.mail.received(team.approver.user.email))
      .toHaveLength(2);
    expect(await skipAhead(post)).toBe(15);
  });
});

describe('nothing is forgotten', () => {
  test('a nudge and an e-mail after 15 minutes, the Owner after an hour, and then quiet', async () => {
    const team = await createHandTeam(stack);
    const [approvers, owners] = [
      await addDevice(team.approver),
      await addDevice(team.owner),
    ];
    const post = await team.addDuePost();
    await team.allSent();
    const withLink = {text: expect.stringContaining(`/app/manual/${post.id}`)};

    expect(await skipAhead(post)).toBe(15);
    expect(await team.pushesTo(approvers)).toMatchObject([
      {},
      {title: 'Still to post to @harbor.daily'},
    ]);
    expect(await team.mailsTo(team.approver)).toMatchObject([withLink]);
    expect(await team.pushesTo(owners)).toEqual([]);

    expect(await skipAhead(post)).toBe(45);
    expect(await team.pushesTo(owners)).toMatchObject([
      {title: 'A post to @harbor.daily has waited an hour'},
    ]);
    expect(await team.mailsTo(team.owner)).toMatchObject([withLink]);

    expect(await followUpNow(stack.services, post)).toBeNull();
    await team.approver.call('skipPost', {postId: post.id});
    expect((await team.pushesTo(owners)).at(-1)).toMatchObject({kind: 'clear'});
  });

  test.each([10, 60] as const)(
    'a snooze of %i minutes reminds again and restarts the clock',
    async minutes => {
      const team = await createHandTeam(stack);
      const token = await addDevice(team.approver);
      const post = await team.addDuePost();
      await team.allSent();
      await team.approver.call('snoozePost', {postId: post.id, minutes});

      // The job that was set for the first nudge finds nothing due.
      await followUpPosts.run(stack.services, {postIds: [post.id]});
      expect(await team.pushesTo(token)).toMatchObject([
        {kind: 'reminder'},
        {kind: 'clear'},
      ]);

      expect(await skipAhead(post)).toBe(minutes);
      expect((await team.pushesTo(token))[2]).toMatchObject({
        title: 'Time to post to @harbor.daily',
      });
      expect(await team.mailsTo(team.approver)).toEqual([]);
      expect(await skipAhead(post)).toBe(15);
    },
  );

  test('a post that was begun, or undone, is still followed', async () => {
    const team = await createHandTeam(stack);
    await addDevice(team.approver);
    const post = await team.addDuePost();
    for (const name of ['markPosted', 'reopenPost', 'claimPost'] as const) {
      await team.approver.call(name, {postId: post.id});
    }
    expect(await skipAhead(post)).toBe(15);
    expect(await team.mailsTo(team.approver)).toMatchObject([
      {subject: 'Did the post to @harbor.daily go out?'},
    ]);
  });

  test('with no approver nobody gets a push, and the Owner gets an e-mail', async () => {
    const team = await createHandTeam(stack);
    const token = await addDevice(team.owner);
    await team.approve([]);
    await team.addDuePost();
    expect(await team.pushesTo(token)).toEqual([]);
    expect(await team.mailsTo(team.owner)).toMatchObject([
      {subject: '@harbor.daily has a post due and no approver'},
    ]);
  });

  test('posts that are due together make one e-mail, with a link to each', async () => {
    const team = await createHandTeam(stack);
    const posts = [
      await team.addPost(team.account),
      await team.addPost(team.account),
    ];
    await bringForward(stack.services, posts);
    await expect
      .poll(() => stack.mail.received(team.approver.user.email))
      .not.toEqual([]);
    const [mail, ...more] = await team.mailsTo(team.approver);
    expect(more).toEqual([]);
    expect(mail!.subject).toBe('Time to post to @harbor.daily (and 1 more)');
    posts.forEach(({id}) => expect(mail!.text).toContain(`/app/manual/${id}`));
  });
});
