import {HOUR_MS, MINUTE_MS, type Post, type ProfilePost} from '@ninefold/core';

type Ours = Pick<Post, 'id' | 'caption' | 'scheduledAt' | 'publishedAt'>;
type Theirs = Pick<ProfilePost, 'id' | 'caption' | 'publishedAt'>;

// People post a little before the reminder, or mark a post just before they send it.
const LEEWAY_MS = HOUR_MS;
const LEEWAY_WITHOUT_CAPTION_MS = 15 * MINUTE_MS;

const plain = (caption: string): string =>
  caption.normalize('NFKC').toLowerCase().replace(/\s+/g, '');

/** How far apart in time the two lie, or null if they cannot be one post. */
function distance(ours: Ours, theirs: Theirs, now: number): number | null {
  const postedAt = Date.parse(theirs.publishedAt);
  const markedAt = ours.publishedAt ? Date.parse(ours.publishedAt) : now;
  const dueAt = ours.scheduledAt ? Date.parse(ours.scheduledAt) : markedAt;
  const apart = Math.abs(postedAt - (ours.publishedAt ? markedAt : dueAt));
  if (theirs.caption === '' || ours.caption === '') {
    return apart <= LEEWAY_WITHOUT_CAPTION_MS ? apart : null;
  }
  const isInTime =
    postedAt >= Math.min(dueAt, markedAt) - LEEWAY_MS &&
    postedAt <= markedAt + LEEWAY_MS;
  // Hashtags are often added after the pasted caption.
  return isInTime && theirs.caption.startsWith(ours.caption) ? apart : null;
}

/** Pairs our posts with Instagram's, one to one: agreeing captions first, then the nearest in time. */
export function pairLookAlikes(
  ours: Ours[],
  theirs: Theirs[],
  now: number,
): {postId: string; importedId: string}[] {
  const listed = theirs.map(post => ({...post, caption: plain(post.caption)}));
  const candidates = ours
    .map(post => ({...post, caption: plain(post.caption)}))
    .flatMap(post =>
      listed.flatMap(other => {
        const apart = distance(post, other, now);
        const byTimeAlone = Number(!post.caption || !other.caption);
        return apart === null
          ? []
          : {postId: post.id, importedId: other.id, byTimeAlone, apart};
      }),
    )
    .sort((a, b) => a.byTimeAlone - b.byTimeAlone || a.apart - b.apart);
  const taken = new Set<string>();
  return candidates.flatMap(({postId, importedId}) => {
    if (taken.has(postId) || taken.has(importedId)) {
      return [];
    }
    taken.add(postId).add(importedId);
    return {postId, importedId};
  });
}
