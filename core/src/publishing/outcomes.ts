import type {Post} from '../posts/models';
import {editLock} from '../posts/status';

type Standing = Pick<Post, 'status' | 'errorCode'>;

/** The `errorCode` of a publishing post whose last call got no clear answer. */
export const CHECKING = 'checking';

/** The `errorCode` of a post that met a dead token. */
export const NEEDS_RECONNECTING = 'needs_reconnecting';

export function mayStop({status, errorCode}: Standing): boolean {
  return status === 'publishing' && errorCode !== CHECKING;
}

/** Failed or missed, and known not to be live. */
export function mayReschedule(post: Standing): boolean {
  return post.status === 'failed' && !editLock(post);
}
