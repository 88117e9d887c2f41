import {expect, test} from 'vitest';
import type {LiveEvent, MediaFilter} from '@ninefold/core';
import {onBothBackends} from './backends';

onBothBackends(newTeam => {
  test('the Library is filtered, and searched whatever the case or accents', async () => {
    const {call, addPhoto, addPost, workspaceId} = await newTeam();
    await addPost();
    for (const label of ['Café CRÈME', 'Smørrebrød 100%', '抹茶ラテ']) {
      await call('labelMedia', {
        mediaId: (await addPhoto()).id,
        label: ` ${label} `,
      });
    }
    const found = async (filter: MediaFilter) =>
      (await call('listMedia', {workspaceId, ...filter})).items.map(
        ({label}) => label,
      );

    expect(await found({search: ' creme  CAFE\u0301 '})).toEqual([
      'Café CRÈME',
    ]);
    expect(await found({search: 'brod'})).toEqual(['Smørrebrød 100%']);
    expect(await found({search: '%'})).toEqual(['Smørrebrød 100%']);
    expect(await found({search: 'ラテ'})).toEqual(['抹茶ラテ']);
    expect(await found({search: 'ca_cr'})).toEqual(['Café CRÈME']);
    expect(await found({search: 're'})).toEqual([]);
    expect(await found({type: 'video'})).toEqual([]);
    expect(await found({type: 'photo', usage: 'unused'})).toHaveLength(3);
    expect(await found({usage: 'used'})).toHaveLength(1);
  });

  test('pages neither repeat nor skip when an item is added between them', async () => {
    const {call, addPhoto, workspaceId} = await newTeam();
    await Promise.all([addPhoto(), addPhoto()]);
    const whole = await call('listMedia', {workspaceId});
    const first = await call('listMedia', {workspaceId, limit: 2});
    await expect
      .poll(Date.now)
      .toBeGreaterThan(Date.parse(whole.items[0]!.createdAt));
    await addPhoto();
    const second = await call('listMedia', {
      workspaceId,
      limit: 2,
      cursor: first.nextCursor!,
    });
    expect([...first.items, ...second.items]).toEqual(whole.items);
    expect(second.nextCursor).toBeNull();
  });

  test('deleting is blocked with the posts that need the item, and announced once done', async () => {
    const {api, token, call, addPost, photo, workspaceId} = await newTeam();
    const events: LiveEvent[] = [];
    const close = api.listen(token, {
      onEvent: event => events.push(event),
      onClose() {},
    });
    await expect.poll(() => events, {timeout: 15_000}).not.toEqual([]);
    const post = await addPost({status: 'draft'});
    await expect(
      call('deleteMedia', {mediaId: photo.id}),
    ).rejects.toMatchObject({
      status: 409,
      details: {posts: [post], count: 1},
    });

    await call('deletePost', {postId: post.id});
    await call('deleteMedia', {mediaId: photo.id});
    await expect
      .poll(() => events, {timeout: 15_000})
      .toContainEqual({
        type: 'media',
        workspaceId,
        items: [],
        removedIds: [photo.id],
      });
    await expect(
      call('deleteMedia', {mediaId: photo.id}),
    ).rejects.toMatchObject({status: 404});
    close();
  });
});
