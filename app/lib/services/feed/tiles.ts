import {
  latestFirst,
  moveLock,
  toProfilePost,
  type MoveLock,
  type ProfilePost,
} from '@ninefold/core';
import type {ShownPost} from '../../store/shownPosts';

export type FeedTile = ShownPost | ProfilePost;

export const isPlanned = (tile: FeedTile): tile is ShownPost =>
  'status' in tile;

export function lockOf(tile: FeedTile, now: number): MoveLock | null {
  return isPlanned(tile) ? moveLock(tile, now) : 'published';
}

/**
 * The published part of a feed: the pages that were read, corrected by
 * what this device has heard of the account's own posts since.
 */
export function publishedTiles(
  listed: ProfilePost[],
  isWhole: boolean,
  ours: ShownPost[],
): ProfilePost[] {
  const oldest = isWhole ? undefined : [...listed].sort(latestFirst).at(-1);
  const byId = new Map(listed.map(post => [post.id, post]));
  for (const post of ours) {
    if (post.status !== 'published') {
      byId.delete(post.id);
    } else if (!byId.has(post.id)) {
      byId.set(post.id, toProfilePost(post));
    }
  }
  return [...byId.values()]
    .filter(
      post => !post.isGone && post.publishedAt >= (oldest?.publishedAt ?? ''),
    )
    .sort(latestFirst);
}
