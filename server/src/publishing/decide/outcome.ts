import {
  CHECKING,
  HOUR_MS,
  MINUTE_MS,
  NEEDS_RECONNECTING,
  ruleMessages,
  UNCONFIRMED,
  type PostEventKind,
} from '@ninefold/core';
import type {PostRow} from '../../db/schema/posts';
import type {publishingColumns} from '../../db/schema/publishingColumns';
import type {LivePost} from '../../networks/publisher';
import type {Fault} from '../../networks/result';
import type {Timing} from '../timing';

/** The part of a post that the publisher changes. */
export type Progress = Pick<PostRow, 'status' | keyof typeof publishingColumns>;

export type PostState = Progress & Pick<PostRow, 'scheduledAt'>;

/** A decision about one post: its changes, and what follows from them. */
export interface Outcome extends Partial<Progress> {
  event?: PostEventKind;
  expiresAccount?: boolean;
}

export interface Moment {
  now: number;
  timing: Timing;
}

export type Reason = Pick<Fault, 'code' | 'message'>;

export const reasons = {
  needsReconnecting: {
    code: NEEDS_RECONNECTING,
    message: 'Account needs reconnecting',
  },
  checking: {
    code: CHECKING,
    message:
      'The network gave no clear answer. Ninefold is looking for the post there before it sends anything again.',
  },
  unconfirmed: {code: UNCONFIRMED, message: `${ruleMessages.unconfirmed}.`},
  stopped: {
    code: 'stopped',
    message:
      'Publishing was stopped. Schedule the post again when it is ready.',
  },
  outOfAttempts: ({code, message}: Reason): Reason => ({
    code,
    message: `${message} That was the last attempt, so give the post a new time.`,
  }),
  missed: ({missedAfterMs}: Timing): Reason => ({
    code: 'missed',
    message: `This post could not go out within ${Math.ceil(missedAfterMs / HOUR_MS)} hours of its time. Give it a new one.`,
  }),
  stuck: ({processingLimitMs}: Timing): Reason => ({
    code: 'processing_stuck',
    message: `The network had not processed the media after ${Math.ceil(processingLimitMs / MINUTE_MS)} minutes. Schedule the post again, or post by hand.`,
  }),
};

export const at = (ms: number): string => new Date(ms).toISOString();

export const dueAt = ({scheduledAt}: PostState): number =>
  Date.parse(scheduledAt ?? '');

export const showing = (reason: Reason | null): Partial<Progress> => ({
  errorCode: reason?.code ?? null,
  errorMessage: reason?.message ?? null,
});

export function failed(reason: Reason): Outcome {
  return {
    ...showing(reason),
    status: 'failed',
    event: 'failed',
    step: null,
    lookAt: null,
    nextAttemptAt: null,
  };
}

/** `live` is null where the network vouches for the post but never names it. */
export function published(
  post: PostState,
  live: LivePost | null,
  {now}: Pick<Moment, 'now'>,
): Outcome {
  const needsLink = live !== null && live.permalink === null;
  return {
    externalPostId: live?.externalPostId ?? null,
    permalink: live?.permalink ?? null,
    ...showing(live?.flaw ?? null),
    status: 'published',
    event: 'published',
    publishedAt: post.sentAt ?? post.doubt?.since ?? at(now),
    step: needsLink ? 'link' : null,
    lookAt: needsLink ? at(now) : null,
    nextAttemptAt: null,
    // An unnamed post is told from its look-alikes by what was prepared.
    ...(live && {prepared: null}),
    doubt: null,
    faults: [],
  };
}

/** Set when a post's content changes, so that the old content never goes out. */
export const nothingPrepared = {prepared: null, preparedAt: null};
