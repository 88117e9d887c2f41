import type {Post} from '../posts/models';
import {isFarEnoughAhead, MIN_LEAD_MINUTES} from '../rules/time';

export const moveLockMessages = {
  published: 'Published posts stay where they are',
  publishing: 'This post is being published',
  notified: 'This post is waiting to be posted by hand',
  failed: 'This post failed. Open it to choose a new time',
  skipped: 'This post was skipped. Open it to choose a new time',
  dueSoon: `This post is due within ${MIN_LEAD_MINUTES} minutes, so it keeps its slot`,
} as const;

export type MoveLock = keyof typeof moveLockMessages;

/** Why a post can neither move nor give up its slot, if it cannot. */
export function moveLock(
  {status, scheduledAt}: Pick<Post, 'status' | 'scheduledAt'>,
  now: number,
): MoveLock | null {
  if (status === 'scheduled') {
    return canGoOutAt(scheduledAt, now) ? null : 'dueSoon';
  }
  return status === 'draft' ? null : status;
}

export function canGoOutAt(time: string | null, now: number): boolean {
  return time !== null && isFarEnoughAhead(time, now);
}
