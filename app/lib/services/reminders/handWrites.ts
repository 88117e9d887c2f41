import {
  fromNow,
  handActions,
  type HandAction,
  type HandInputs,
  type HandScene,
  type InputOf,
} from '@ninefold/core';
import {asApiError, isRefusal} from '../../api/failures';
import {postsReceived} from '../../store/posts';
import {loadPost} from '../posts/loadPosts';
import type {Runtime} from '../runtime';

/** A browser lets a tap open another tab for about five seconds. */
const CLAIM_PATIENCE_MS = 4000;

export type QueuedAction = Exclude<HandAction, 'claimPost'>;

/** Shows the action at once and sends it when it can. Rejects with its refusal. */
export async function sendHandAction<Name extends QueuedAction>(
  runtime: Runtime,
  scene: Omit<HandScene, 'now'>,
  name: Name,
  values: HandInputs[Name],
): Promise<void> {
  const {id: postId, scheduledAt} = scene.post;
  const input = {
    postId,
    doneAt: fromNow(),
    seenDueAt: scheduledAt ?? undefined,
    ...values,
  };
  const outcome = await runtime.outbox.send<QueuedAction>({
    name,
    input: input as InputOf<QueuedAction>,
    patches: {[postId]: handActions[name]({...scene, now: Date.now()}, input)},
  });
  if (outcome.state === 'refused') {
    await Promise.allSettled([loadPost(runtime, postId)]);
    throw outcome.error;
  }
}

/** After `refused`, the store holds the post as it now is, which shows why. */
type Claim = 'claimed' | 'refused' | 'unchecked';

/**
 * Tells the team who is on it, and so reads the post afresh. It is never
 * queued: a claim that arrives late would only mislead.
 */
export function claimPost(
  runtime: Runtime,
  postId: string,
  takeOver = false,
): Promise<Claim> {
  async function ask(): Promise<Claim> {
    try {
      await runtime.outbox.flush();
      const post = await runtime.request('claimPost', {postId, takeOver});
      runtime.store.dispatch(postsReceived([post]));
      return 'claimed';
    } catch (error) {
      if (!isRefusal(asApiError(error))) {
        return 'unchecked';
      }
      await Promise.allSettled([loadPost(runtime, postId)]);
      return 'refused';
    }
  }
  return new Promise(resolve => {
    const timer = setTimeout(() => resolve('unchecked'), CLAIM_PATIENCE_MS);
    void ask()
      .then(resolve)
      .finally(() => clearTimeout(timer));
  });
}
