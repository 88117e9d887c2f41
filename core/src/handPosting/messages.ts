import type {SocialAccount} from '../accounts/models';
import type {Post} from '../posts/models';
import {networkLimits} from '../rules/limits';
import type {PushMessage} from './models';

const EXCERPT_LENGTH = 120;

/** One line of at most `length` characters, never cut inside one. */
export function excerptOf(text: string, length = EXCERPT_LENGTH): string {
  const characters = [...text.replace(/\s+/g, ' ').trim()];
  return characters.length > length
    ? `${characters.slice(0, length - 1).join('')}…`
    : characters.join('');
}

/** A post's reminder, in the same words whether the server or the phone makes it. */
export function reminderFor(
  post: Pick<Post, 'id' | 'workspaceId' | 'caption'>,
  {handle, network}: Pick<SocialAccount, 'handle' | 'network'>,
  at: string,
): PushMessage {
  return {
    kind: 'reminder',
    at,
    title: `Time to post to @${handle}`,
    body:
      excerptOf(post.caption) ||
      `It is ready for ${networkLimits[network].name}.`,
    workspaceId: post.workspaceId,
    postId: post.id,
  };
}

type Subject = Partial<Record<'kind' | 'postId' | 'accountId', string>>;

/** A device shows one notification for each of these. */
export function notificationIdOf({kind, postId, accountId}: Subject): string {
  return postId ?? accountId ?? kind ?? '';
}

/** The path in the app that a notification's tap, or its e-mail's link, opens. */
export function pathFor({kind, postId, accountId}: Subject): string {
  if (postId) {
    return kind === 'publishing'
      ? `editor?postId=${postId}`
      : `manual/${postId}`;
  }
  if (kind === 'account' && accountId) {
    return `connect?accountId=${accountId}`;
  }
  return kind === 'test' ? 'settings' : 'calendar';
}
