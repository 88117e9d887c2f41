import {expect, test} from 'vitest';
import {onBothBackends} from './backends';

onBothBackends(newTeam => {
  test('an account is added once, given approvers, and removed with its posts', async () => {
    const {call, addPost, workspaceId, user} = await newTeam();
    const add = (handle: string) =>
      call('addAccount', {
        workspaceId,
        network: 'photo',
        kind: 'personal',
        handle,
      });
    const {id: accountId} = await add('@Harbor.Pier');
    await expect(add('harbor.pier')).rejects.toMatchObject({
      status: 409,
      code: 'alreadyAdded',
    });
    expect(
      await call('setApprovers', {accountId, approverIds: [user.id]}),
    ).toMatchObject({handle: 'harbor.pier', approverIds: [user.id]});

    const post = await addPost({accountId});
    expect(await call('countAccountPosts', {accountId})).toEqual({
      scheduled: 1,
    });
    await call('removeAccount', {accountId});
    await expect(call('getPost', {postId: post.id})).rejects.toMatchObject({
      status: 404,
    });
  });

  test('the networks say how they connect, and an unknown ticket connects nothing', async () => {
    const {call} = await newTeam();
    expect((await call('listNetworks', {})).items).toEqual([
      {network: 'photo', signIn: true, pastedToken: true},
      {network: 'shorttext', signIn: true, pastedToken: false},
    ]);
    await expect(
      call('completeConnection', {ticket: 'nonesuch'}),
    ).rejects.toMatchObject({status: 404});
  });
});
