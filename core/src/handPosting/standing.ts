import type {SocialAccount} from '../accounts/models';
import type {Role} from '../people/models';
import type {Post} from '../posts/models';

export interface TeamMember {
  userId: string;
  role: Role;
}

export function mayHandPost(
  {approverIds}: Pick<SocialAccount, 'approverIds'>,
  {userId, role}: TeamMember,
): boolean {
  return (
    role === 'owner' || approverIds.length === 0 || approverIds.includes(userId)
  );
}

export function hasComeDue(
  instant: string | null | undefined,
  now: number,
): boolean {
  return !!instant && Date.parse(instant) <= now;
}

type Timing = Pick<Post, 'status' | 'publishMode' | 'scheduledAt'>;

/** It is, or will be at its time, a person's to post. */
export function needsPerson({status, publishMode}: Timing): boolean {
  return (
    status === 'notified' ||
    (status === 'scheduled' && publishMode === 'notify')
  );
}

/** Also true of a due post that a device with no signal still holds as scheduled. */
export function isToPost(post: Timing, now: number): boolean {
  return (
    post.status === 'notified' ||
    (needsPerson(post) && hasComeDue(post.scheduledAt, now))
  );
}
