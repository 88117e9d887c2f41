import type {Role} from '../people/models';
import {DAY_MS, fromNow} from '../time/durations';
import type {SocialAccount} from './models';

const WARNING_MS = 7 * DAY_MS;

/** A token that can be renewed is renewed long before this, so a person has to step in. */
export function expiresSoon({
  tokenStatus,
  tokenExpiresAt,
}: Pick<SocialAccount, 'tokenStatus' | 'tokenExpiresAt'>): boolean {
  return (
    tokenStatus === 'connected' &&
    tokenExpiresAt !== null &&
    tokenExpiresAt <= fromNow(WARNING_MS)
  );
}

export function mayReconnect(
  {approverIds}: Pick<SocialAccount, 'approverIds'>,
  {userId, role}: {userId: string; role: Role},
): boolean {
  return role === 'owner' || approverIds.includes(userId);
}
