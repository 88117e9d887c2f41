import {expect, test} from 'vitest';
import {DAY_MS, fromNow, MINUTE_MS, type LiveEvent} from '@ninefold/core';
import {onBothBackends} from './backends';

onBothBackends(newTeam => {
  test('a scheduled post comes back with its format, mode and UTC time', async () => {
    const team = await newTeam();
    const post = await team.addPost({scheduledAt: '2090-02-01T08:00:00+05:45'});
    expect(post).toMatchObject({
      status: 'scheduled',
      format: 'single',
      publishMode: 'notify',
      scheduledAt: '2090-02-01T02:15:00.000Z',
      authorId: team.user.id,
      attempts: 0,
      externalPostId: null,
    });
    expect(await team.call('getPost', {postId: post.id})).toEqual(post);
  });

  test('a post that breaks a rule is refused, but may be a draft', async () => {
    const {addPost, photo, call, workspaceId} = await newTeam();
    const mediaIds = Array(11).fill(photo.id);
    await expect(addPost({mediaIds})).rejects.toMatchObject({
      status: 400,
      message: 'Carousels hold 2–10 items',
    });
    await expect(
      addPost({scheduledAt: fromNow(2 * MINUTE_MS)}),
    ).rejects.toMatchObject({
      status: 400,
      message: 'Choose a time at least 5 minutes ahead',
    });
    expect((await call('listPosts', {workspaceId})).items).toEqual([]);

    const draft = await addPost({mediaIds, scheduledAt: null, status: 'draft'});
    await expect(
      call('updatePost', {postId: draft.id, status: 'scheduled'}),
    ).rejects.toMatchObject({
      details: {problems: [{code: 'carouselSize'}, {code: 'timeMissing'}]},
    });
    await expect(call('publishPost', {postId: draft.id})).rejects.toMatchObject(
      {code: 'carouselSize'},
    );
  });

  test('several posts are saved all or none', async () => {
    const {call, newPost, workspaceId} = await newTeam();
    await expect(
      call('createPosts', {
        workspaceId,
        posts: [newPost(), newPost({mediaIds: []})],
      }),
    ).rejects.toMatchObject({code: 'mediaMissing'});
    const {items} = await call('createPosts', {
      workspaceId,
      posts: [newPost({caption: 'a'}), newPost({caption: 'b'})],
    });
    expect(items.map(post => post.caption)).toEqual(['a', 'b']);
    expect((await call('listPosts', {workspaceId})).items).toHaveLength(2);
  });

  test('a repeated key gets the first answer, and a repeated id is refused', async () => {
    const {call, newPost, workspaceId} = await newTeam();
    const first = await call('createPost', newPost(), 'create');
    expect(await call('createPost', newPost(), 'create')).toEqual(first);
    await expect(
      call('createPost', newPost({id: first.id})),
    ).rejects.toMatchObject({status: 409, code: 'postExists'});
    expect((await call('listPosts', {workspaceId})).items).toHaveLength(1);

    await call('deletePost', {postId: first.id}, 'delete');
    await expect(
      call('deletePost', {postId: first.id}, 'delete'),
    ).resolves.toBeUndefined();
    await expect(call('deletePost', {postId: first.id})).rejects.toMatchObject({
      status: 404,
      details: {thing: 'post'},
    });
  });

  test('the last write wins field by field, and says what it overwrote', async () => {
    const {call, addPost} = await newTeam();
    const {id: postId, caption} = await addPost();
    await call('updatePost', {postId, caption: 'Theirs', note: 'Add music'});
    expect(
      await call('updatePost', {postId, caption: 'Mine', seen: {caption}}),
    ).toMatchObject({
      caption: 'Mine',
      note: 'Add music',
      status: 'scheduled',
      overwritten: ['caption'],
    });
    expect(
      (
        await call('updatePost', {
          postId,
          caption: 'Again',
          seen: {caption: 'Mine'},
        })
      ).overwritten,
    ).toEqual([]);
  });

  test('lists page through undated drafts, then the latest first, and filter', async () => {
    const {call, addPost, workspaceId} = await newTeam();
    const [early, late] = [fromNow(DAY_MS), fromNow(2 * DAY_MS)];
    await addPost({caption: 'late', scheduledAt: late});
    await addPost({caption: 'undated', scheduledAt: null, status: 'draft'});
    await addPost({caption: 'early 1', scheduledAt: early});
    await addPost({caption: 'early 2', scheduledAt: early});

    async function captions(
      filter: object,
      cursor?: string,
    ): Promise<string[]> {
      const page = await call('listPosts', {
        workspaceId,
        limit: 1,
        cursor,
        ...filter,
      });
      const rest = page.nextCursor
        ? await captions(filter, page.nextCursor)
        : [];
      return [...page.items.map(post => post.caption), ...rest];
    }
    expect(await captions({})).toEqual([
      'undated',
      'late',
      'early 2',
      'early 1',
    ]);
    expect(await captions({from: early, to: late})).toEqual([
      'early 2',
      'early 1',
    ]);
    expect(await captions({from: late})).toEqual(['late']);
    expect(await captions({status: ['draft']})).toEqual(['undated']);
  });

  test("another workspace's posts, accounts and media are not found", async () => {
    const [ours, theirs] = [await newTeam(), await newTeam()];
    const post = await theirs.addPost();
    await expect(ours.call('getPost', {postId: post.id})).rejects.toMatchObject(
      {status: 404},
    );
    await expect(
      ours.addPost({accountId: theirs.account.id}),
    ).rejects.toMatchObject({details: {thing: 'account'}});
    await expect(
      ours.addPost({mediaIds: [theirs.photo.id]}),
    ).rejects.toMatchObject({details: {thing: 'photo or video'}});
    await expect(
      ours.api.call('getPost', {postId: post.id}),
    ).rejects.toMatchObject({status: 401, code: 'signedOut'});
  });

  test('changes arrive on the live channel', async () => {
    const {api, token, call, addPost} = await newTeam();
    const events: LiveEvent[] = [];
    const close = api.listen(token, {
      onEvent: event => events.push(event),
      onClose() {},
    });
    await expect.poll(() => events).toContainEqual({type: 'ready'});
    const post = await addPost();
    await expect
      .poll(() => events)
      .toContainEqual(expect.objectContaining({type: 'posts', items: [post]}));
    await call('deletePost', {postId: post.id});
    await expect
      .poll(() => events)
      .toContainEqual(
        expect.objectContaining({type: 'posts', removedIds: [post.id]}),
      );
    close();
  });
});
