import {differingFields, fromNow, publishingDefaults} from '@ninefold/core';
import type {Queryable} from '../db/database';
import {posts, type PostRow} from '../db/schema/posts';
import {addJobs} from '../jobs/queue';
import type {PostChange} from '../posts/savePosts';
import {eventOf} from './decide/eventOf';
import {nothingPrepared} from './decide/outcome';
import {addToHistory} from './history';
import {unseen} from './store/agenda';
import {isAnyOf} from './store/isAnyOf';
import {publishingTiming} from './timing';

export {nothingPrepared};

/** The job that tells a worker to look at the posts now, ahead of its next sweep. */
export const LOOK_NOW = 'lookAtPosts';

/** Without its claim, the result of a prepare that is in flight is dropped. */
const fromTheStart = {
  step: null,
  lookAt: null,
  claim: null,
  faults: [],
} satisfies Partial<PostRow>;

/** Set when a post returns to draft or scheduled. */
export const neverTried = {
  ...publishingDefaults,
  ...nothingPrepared,
  ...fromTheStart,
  turnAt: null,
  sentAt: null,
  doubt: null,
} satisfies Partial<PostRow>;

function upsetsPreparing({before, after}: PostChange): boolean {
  return (
    before?.status === 'scheduled' &&
    after !== null &&
    after.step !== null &&
    (after.status !== 'scheduled' ||
      differingFields(before, after).some(field => field !== 'note'))
  );
}

/** Keeps publishing and history in step with changes to posts, in their own transaction. */
export async function followChanges(
  tx: Queryable,
  actorId: string | null,
  changes: PostChange[],
): Promise<void> {
  const upset = changes
    .filter(upsetsPreparing)
    .flatMap(({after}) => after ?? []);
  if (upset.length > 0) {
    const dropsWarning = upset.some(post => post.errorCode !== null);
    await tx
      .update(posts)
      .set({...fromTheStart, ...(dropsWarning ? publishingDefaults : unseen)})
      .where(
        isAnyOf(
          posts.id,
          upset.map(({id}) => id),
        ),
      );
  }
  await addToHistory(
    tx,
    actorId,
    changes.flatMap(({before, after: post}) => {
      const kind = post && eventOf(before, post);
      return kind ? {post, kind} : [];
    }),
  );
  const soon = fromNow(publishingTiming.prepareAheadMs);
  const isAnySoon = changes.some(
    ({after}) =>
      after?.status === 'scheduled' && (after.scheduledAt ?? '') <= soon,
  );
  await addJobs(
    tx,
    {name: LOOK_NOW, isUrgent: true},
    isAnySoon ? [{payload: {}}] : [],
  );
}
