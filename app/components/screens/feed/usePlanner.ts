import type {SocialAccount} from '@ninefold/core';
import {useCallback, useMemo, useRef, useState} from 'react';
import {isPlanned, type FeedTile} from '../../../lib/services/feed/tiles';
import {useFeed, type Feed} from '../../../lib/services/feed/useFeed';
import {useAppSelector} from '../../../lib/store/hooks';
import type {ShownPost} from '../../../lib/store/shownPosts';
import {
  createDragStore,
  isInHand,
  useDragState,
  type DragStore,
} from './drag/dragState';
import {useMoves, type Moves} from './useMoves';

/** What the Feed tab and the panel beside the calendar have in common. */
export interface Planner extends Feed, Moves {
  account: SocialAccount;
  /** Every post that has yet to go out, whether or not Preview shows it. */
  planned: ShownPost[];
  dragStore: DragStore;
  isPreview: boolean;
  togglePreview(): void;
  isAdding: boolean;
  setAdding(isAdding: boolean): void;
}

const willBeOnProfile = (tile: FeedTile): boolean =>
  !isPlanned(tile) || (tile.status !== 'draft' && tile.status !== 'failed');

export function usePlanner(account: SocialAccount): Planner {
  const feed = useFeed(account.id);
  const moveKind = useAppSelector(state => state.feed.moveKind);
  const [isPreview, setPreview] = useState(false);
  const [isAdding, setAdding] = useState(false);
  const [dragStore] = useState(createDragStore);

  // Changes from elsewhere wait until the tile has been put down.
  const shown = useRef(feed.tiles);
  if (!useDragState(dragStore, isInHand)) {
    shown.current = feed.tiles;
  }
  const all = shown.current;
  const planned = useMemo(() => all.filter(isPlanned), [all]);
  const tiles = useMemo(
    () => (isPreview ? all.filter(willBeOnProfile) : all),
    [all, isPreview],
  );

  return {
    ...feed,
    ...useMoves(planned, moveKind, feed.reload),
    account,
    tiles,
    planned,
    dragStore,
    isPreview,
    togglePreview: useCallback(() => setPreview(was => !was), []),
    isAdding,
    setAdding(wanted) {
      setAdding(wanted);
      setPreview(false);
    },
  };
}
