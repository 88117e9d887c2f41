import {ApiError} from '../api/errors';
import {ruleMessages} from '../rules/messages';
import type {Post, PostStatus} from './models';

/** A post in one of these may yet go out, so it needs its media. */
export const openStatuses: PostStatus[] = [
  'draft',
  'scheduled',
  'publishing',
  'notified',
  'failed',
];

/** The `errorCode` of a failed post that may be live. Only a person can settle it. */
export const UNCONFIRMED = 'unconfirmed';

export type EditLock = 'publishing' | 'published' | typeof UNCONFIRMED;

/** Why a post can be neither edited nor sent, if it cannot. */
export function editLock({
  status,
  errorCode,
}: Pick<Post, 'status' | 'errorCode'>): EditLock | null {
  if (status === 'publishing' || status === 'published') {
    return status;
  }
  return status === 'failed' && errorCode === UNCONFIRMED ? UNCONFIRMED : null;
}

export function lockedError(lock: EditLock): ApiError {
  return new ApiError(409, lock, ruleMessages[lock]);
}

/** `unlessPublished` is for a caller who last saw the post before it was due. */
export function assertDeletable(
  {status}: Pick<Post, 'status'>,
  unlessPublished = false,
): void {
  if (status === 'publishing' || (status === 'published' && unlessPublished)) {
    throw lockedError(status);
  }
}
