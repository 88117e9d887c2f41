import {checkMove, type DraftSlot, type Move, type Post} from '@ninefold/core';
import {asApiError} from '../../api/failures';
import {selectEveryPost} from '../../store/shownPosts';
import type {Outcome} from '../outbox/outbox';
import type {Runtime} from '../runtime';

/** Shows a move at once and sends it. One that this device can already tell is wrong is refused here. */
export async function sendMove(
  {store, outbox}: Runtime,
  move: Move,
): Promise<Outcome> {
  const {kind, ...input} = move;
  try {
    const steps = checkMove(
      selectEveryPost(store.getState()),
      move,
      Date.now(),
    );
    const patches = steps.map(({post, to: {status, ...slot}}) => [
      post.id,
      // A move that waits must not hide that its post has gone out meanwhile.
      status === post.status ? slot : {...slot, status},
    ]);
    return outbox.send({
      name: kind === 'swap' ? 'swapPosts' : 'insertPost',
      input,
      patches: Object.fromEntries(patches),
    });
  } catch (error) {
    return {state: 'refused', error: asApiError(error)};
  }
}

export function scheduleDrafts(
  {outbox}: Runtime,
  slots: DraftSlot<Post>[],
): Promise<Outcome> {
  return outbox.send({
    name: 'scheduleDrafts',
    input: {
      postIds: slots.map(({post}) => post.id),
      seen: slots.map(({post, to}) => ({
        id: post.id,
        scheduledAt: to.scheduledAt,
      })),
    },
    patches: Object.fromEntries(slots.map(({post, to}) => [post.id, to])),
  });
}
