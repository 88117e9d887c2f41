import {expect, test} from 'vitest';
import {
  DAY_MS,
  fromNow,
  planMove,
  seenTimes,
  undoOf,
  type Post,
} from '@ninefold/core';
import {onBothBackends} from './backends';

const pair = (moved: Post, target: Post) => ({
  postIds: [moved.id, target.id] as [string, string],
});
const inDays = (days: number) => ({scheduledAt: fromNow(days * DAY_MS)});
const undated = {status: 'draft', scheduledAt: null} as const;

onBothBackends(newTeam => {
  test('a swap trades times once, and is refused if they are not as seen', async () => {
    const {addPost, call} = await newTeam();
    const [a, b] = [await addPost(inDays(1)), await addPost(inDays(2))];
    const swap = {...pair(a, b), seen: seenTimes([a, b])};
    const answer = await call('swapPosts', swap, a.id);
    expect(answer).toMatchObject({
      items: [
        {id: a.id, scheduledAt: b.scheduledAt},
        {id: b.id, scheduledAt: a.scheduledAt},
      ],
      nextCursor: null,
    });
    expect(await call('swapPosts', swap, a.id)).toEqual(answer);
    await expect(call('swapPosts', swap)).rejects.toMatchObject({
      status: 409,
      code: 'feedChanged',
    });
    await expect(call('swapPosts', pair(a, a))).rejects.toMatchObject({
      status: 400,
      message: 'Name each post once',
    });
    await expect(
      call('swapPosts', {postIds: [a.id] as never}),
    ).rejects.toMatchObject({status: 400});
  });

  test('an insert that unschedules a post needs consent, and Undo schedules it again', async () => {
    const {addPost, call} = await newTeam();
    const [a, b, draft] = [
      await addPost(inDays(1)),
      await addPost(inDays(2)),
      await addPost(undated),
    ];
    const move = {...pair(draft, a), kind: 'insert'} as const;
    await expect(call('insertPost', move)).rejects.toMatchObject({
      status: 409,
      details: {postIds: [b.id]},
    });
    expect(
      (await call('insertPost', {...move, unschedule: [b.id]})).items,
    ).toMatchObject([
      {id: draft.id, status: 'draft', scheduledAt: a.scheduledAt},
      {id: b.id, ...undated},
      {id: a.id, status: 'scheduled', scheduledAt: b.scheduledAt},
    ]);
    const undo = undoOf(move, planMove([a, b, draft], move, Date.now()));
    expect((await call('insertPost', undo)).items).toMatchObject(
      [draft, a, b].map(({id, status, scheduledAt, gridOrder}) => ({
        id,
        status,
        scheduledAt,
        gridOrder,
      })),
    );
  });

  test('no call of the planner schedules a draft that breaks a rule', async () => {
    const {addPost, call} = await newTeam();
    const [fine, empty] = [
      await addPost(undated),
      await addPost({...undated, mediaIds: []}),
    ];
    const dated = await addPost({...inDays(9), status: 'draft'});
    const refused = {status: 400, code: 'mediaMissing'};
    await expect(
      call('scheduleDrafts', pair(fine, empty)),
    ).rejects.toMatchObject(refused);
    await expect(
      call('swapPosts', {...pair(empty, dated), schedule: [empty.id]}),
    ).rejects.toMatchObject(refused);
    for (const post of [fine, empty, dated]) {
      expect(await call('getPost', {postId: post.id})).toEqual(post);
    }
  });

  test('drafts are scheduled in grid order, once, and only in the slots that were seen', async () => {
    const {addPost, call} = await newTeam();
    const [first, second] = [await addPost(undated), await addPost(undated)];
    const changed = {status: 409, code: 'feedChanged'};
    await expect(
      call('scheduleDrafts', {
        postIds: [first.id],
        seen: [{id: first.id, ...inDays(40)}],
      }),
    ).rejects.toMatchObject(changed);
    const {items} = await call('scheduleDrafts', pair(second, first));
    expect(items).toMatchObject(
      [first, second].map(({id}) => ({id, status: 'scheduled'})),
    );
    expect(items[0]!.scheduledAt! < items[1]!.scheduledAt!).toBe(true);
    await expect(
      call('scheduleDrafts', pair(second, first)),
    ).rejects.toMatchObject(changed);
  });

  test('a personal account has a profile, but none to import', async () => {
    const {call, account} = await newTeam();
    await expect(
      call('refreshProfile', {accountId: account.id}),
    ).rejects.toMatchObject({status: 409, code: 'notImported'});
    expect(await call('listProfilePosts', {accountId: account.id})).toEqual({
      items: [],
      nextCursor: null,
    });
  });
});
