import {useCallback, useMemo} from 'react';
import {openStatuses} from '@ninefold/core';
import {useSelectorInSight} from '../../store/inSight';
import {selectPosts} from '../../store/shownPosts';
import {usePosts} from '../posts/usePosts';
import type {Loading} from '../useLoad';
import {publishedTiles, type FeedTile} from './tiles';
import {useProfilePosts, type MorePages} from './useProfilePosts';

export interface Feed extends Loading {
  /** Undated drafts, then upcoming posts, then published ones, each with the latest first. */
  tiles: FeedTile[];
  more: MorePages;
}

/** All that is planned is loaded, as an insert may move any of it. */
export function useFeed(accountId: string): Feed {
  const planned = usePosts({accountId, status: openStatuses});
  const {listed, isWhole, more, ...profile} = useProfilePosts(accountId);
  const all = useSelectorInSight(selectPosts);
  const tiles = useMemo(() => {
    const ours = all.filter(post => post.accountId === accountId);
    const upcoming = [...planned.posts].reverse();
    return [...upcoming, ...publishedTiles(listed, isWhole, ours)];
  }, [all, accountId, planned.posts, listed, isWhole]);
  const {reload: reloadPlanned} = planned;
  const {reload: reloadProfile} = profile;
  const reload = useCallback(() => {
    reloadPlanned();
    reloadProfile();
  }, [reloadPlanned, reloadProfile]);
  return {
    tiles,
    more,
    isLoading: planned.isLoading || profile.isLoading,
    error: planned.error ?? profile.error,
    reload,
  };
}
