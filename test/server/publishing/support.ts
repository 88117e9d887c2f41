import {eq} from 'drizzle-orm';
import {expect, vi} from 'vitest';
import {fromNow, type Post} from '@ninefold/core';
import {bringForward} from '../../../dev/bringForward';
import type {Stack} from '../../../dev/scratchStack';
import {posts, type PostRow} from '../../../server/src/db/schema/posts';
import {findPost} from '../../../server/src/posts/findPosts';
import {createTeam} from '../../support/team';

type Plan = Parameters<Stack['instagram']['failNext']>[0];

/** Polls outside `expect.poll`, which cannot tell concurrent tests apart. */
export function eventually<Value>(assertion: () => Value | Promise<Value>) {
  return vi.waitFor(assertion, {timeout: 30_000, interval: 40});
}

/** A team with a business account of its own, so that tests can share a server and run at once. */
export async function publishingTeam(stack: Stack) {
  const team = await createTeam(stack);
  const account = await team.addBusiness();
  const {externalId} = account;
  const {instagram, services} = stack;
  // The import of the profile would otherwise use up a fault planned for the list.
  await eventually(() =>
    expect(instagram.calls('list', externalId)).not.toEqual([]),
  );

  const reaches = ({id}: {id: string}, wanted: Partial<PostRow>) =>
    eventually(async () => {
      const row = await findPost(services.db, id);
      expect(row, row.errorMessage ?? undefined).toMatchObject(wanted);
      return row;
    });
  const makeDue = (due: Post | Post[], inMs = 0) =>
    bringForward(services, [due].flat(), inMs);

  /** Sets columns behind the server's back, as the passing of time would. */
  const rewrite = ({id}: {id: string}, values: Partial<PostRow>) =>
    services.db.update(posts).set(values).where(eq(posts.id, id));
  const failNext = (plan: Plan) => instagram.failNext({...plan, externalId});
  async function postNow(fields?: Parameters<typeof team.addPost>[1]) {
    const {id} = await team.addPost(account, {...fields, status: 'draft'});
    return team.owner.call('publishPost', {postId: id});
  }

  return {
    ...team,
    account,
    reaches,
    makeDue,
    schedule: (post?: Parameters<typeof team.addPost>[1]) =>
      team.addPost(account, post),
    /** Brings a post near enough to be prepared, and waits until it is. */
    async prepare(post: Post) {
      await makeDue(post, 8 * 60_000);
      return reaches(post, {step: 'commit'});
    },
    rewrite,
    failNext,
    postNow,
    skipWait: (post: Post) =>
      rewrite(post, {lookAt: fromNow(), nextAttemptAt: fromNow()}),
    calls: (kind: Plan['call']) => instagram.calls(kind, externalId),
    live: () => instagram.published(externalId),
    liveCaptions: () =>
      instagram.published(externalId).map(({caption}) => caption),
    async history({id}: {id: string}) {
      const {items} = await team.owner.call('listPostHistory', {postId: id});
      return items.reverse();
    },
  };
}
