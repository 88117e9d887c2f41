import type {ApiError, EditableField, Post, PostChanges} from '@ninefold/core';
import {v4 as newId} from 'uuid';
import {createPosts, updatePost} from '../../../lib/services/posts/savePosts';
import type {Runtime} from '../../../lib/services/runtime';
import type {Outcome} from '../../../lib/services/outbox/outbox';

export interface Saved {
  postIds: string[];
  /** Why it waits in the outbox, if it does. */
  delay?: ApiError;
  /** The fields in which it replaced a change that this device had not heard of. */
  overwritten: EditableField[];
}

/** Throws a refusal, and returns the reason for a wait. */
function delayOf(outcome: Outcome): ApiError | undefined {
  if (outcome.state === 'refused') {
    throw outcome.error;
  }
  return outcome.state === 'queued' ? outcome.error : undefined;
}

export async function saveNew(
  runtime: Runtime,
  accountIds: string[],
  values: PostChanges,
): Promise<Saved> {
  const posts = accountIds.map(accountId => ({
    ...values,
    accountId,
    id: newId(),
  }));
  const delay = delayOf(await createPosts(runtime, posts));
  return {postIds: posts.map(({id}) => id), delay, overwritten: []};
}

export async function saveChanges(
  runtime: Runtime,
  post: Post,
  changes: PostChanges,
): Promise<Saved> {
  const outcome = await updatePost(runtime, post, changes);
  const answer = outcome.state === 'sent' ? outcome.output : undefined;
  return {
    postIds: [post.id],
    delay: delayOf(outcome),
    overwritten: answer?.overwritten ?? [],
  };
}
