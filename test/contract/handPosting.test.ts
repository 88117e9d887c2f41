import {expect, test} from 'vitest';
import {onBothBackends} from './backends';

onBothBackends(newTeam => {
  test('a due post can be claimed, snoozed, skipped, reopened and marked as posted', async () => {
    const {call, addPost, user} = await newTeam();
    const postId = (await addPost()).id;
    await expect(call('markPosted', {postId})).rejects.toMatchObject({
      status: 409,
      code: 'notWaiting',
    });
    await call('publishPost', {postId});

    expect(await call('claimPost', {postId})).toMatchObject({
      status: 'notified',
      claimedBy: user.id,
    });
    expect(await call('snoozePost', {postId, minutes: 10})).toMatchObject({
      claimedBy: null,
      snoozedUntil: expect.any(String),
    });
    expect(await call('skipPost', {postId})).toMatchObject({
      status: 'skipped',
      handledBy: user.id,
      snoozedUntil: null,
    });
    expect(await call('reopenPost', {postId})).toMatchObject({
      status: 'notified',
      handledBy: null,
    });
    expect(
      await call('markPosted', {postId, link: 'instagram.com/p/Abc/?igsh=1'}),
    ).toMatchObject({
      status: 'published',
      permalink: 'https://instagram.com/p/Abc/',
    });
  });

  test('a device is registered and forgotten', async () => {
    const {call, user} = await newTeam();
    expect(
      await call('registerDevice', {pushToken: ' abc ', platform: 'iOS'}),
    ).toMatchObject({
      userId: user.id,
      pushToken: 'abc',
      platform: 'ios',
    });
    expect(await call('forgetDevice', {})).toBeUndefined();
    await expect(
      call('registerDevice', {pushToken: '', platform: 'pager'}),
    ).rejects.toMatchObject({
      status: 400,
      message: 'pushToken is not valid. platform must be ios, android or web',
    });
  });
});
