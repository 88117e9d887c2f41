import {UNCONFIRMED} from '@ninefold/core';
import {posts, type PostRow} from '../../server/src/db/schema/posts';
import {publishingTiming} from '../../server/src/publishing/timing';
import type {Stack} from '../scratchStack';
import type {PublishedPost} from '../stand-ins/network/controls';

type Test = (post: PostRow, live: PublishedPost[]) => boolean;

const isUnconfirmed = (post: PostRow): boolean =>
  post.errorCode === UNCONFIRMED;

const isOutOfAttempts = (post: PostRow): boolean =>
  post.status === 'failed' && post.attempts === publishingTiming.retryMs.length;

/** X is sent the files themselves, so only Instagram's record names each slide. */
const isWhole = ({mediaIds}: PostRow, {slides}: PublishedPost): boolean =>
  slides.length === mediaIds.length &&
  slides.every(
    ({source}, index) =>
      !source.startsWith('http') || source.includes(`${mediaIds[index]}`),
  );

const tests = {
  live: (_post, live) => live.length > 0,
  outOfAttempts: isOutOfAttempts,
  unconfirmed: isUnconfirmed,
  unconfirmedYetListed: (post, live) =>
    isUnconfirmed(post) && live.length === 1,
  doubled: (_post, live) => live.length > 1,
  lost: (post, live) =>
    live.length === 0 && !isOutOfAttempts(post) && !isUnconfirmed(post),
  stuck: ({status}) => status !== 'published' && status !== 'failed',
  partial: (post, live) => live.some(copy => !isWhole(post, copy)),
  early: ({scheduledAt}, live) =>
    live.some(({receivedAt}) => receivedAt < Date.parse(scheduledAt ?? '')),
  misreported: (post, [copy]) =>
    !isUnconfirmed(post) && post.externalPostId !== (copy?.id ?? null),
} satisfies Record<string, Test>;

export type Verdict = Record<keyof typeof tests, number>;

/** Counts our posts by what the stand-ins' own records say of them. */
export async function judgePosts({
  services,
  instagram,
  x,
}: Stack): Promise<Verdict> {
  const published = [...instagram.published(), ...x.published()];
  const pairs = (await services.db.select().from(posts)).map(post => ({
    post,
    live: published.filter(({caption}) => caption === post.caption),
  }));
  return Object.fromEntries(
    Object.entries<Test>(tests).map(([name, test]) => [
      name,
      pairs.filter(({post, live}) => test(post, live)).length,
    ]),
  ) as Verdict;
}
