import {useSyncExternalStore} from 'react';
import type {FeedTile} from '../../../../lib/services/feed/tiles';
import type {ShownPost} from '../../../../lib/store/shownPosts';

export interface DragState {
  /** A tile is `dragged` by a pointer, or `carried` by the keyboard or a screen reader. */
  phase: 'idle' | 'dragged' | 'carried' | 'dropping' | 'landing';
  lifted: ShownPost | null;
  target: FeedTile | null;
  /** The locked tile that is saying why. */
  explainedId: string | null;
  /** The tile that is to take the keyboard's focus. */
  focusId: string | null;
}

/** Kept outside React's state, so that a change draws only the tiles that it concerns. */
export interface DragStore {
  get(): DragState;
  set(change: Partial<DragState>): void;
  subscribe(listener: () => void): () => void;
}

export function createDragStore(): DragStore {
  const listeners = new Set<() => void>();
  let state: DragState = {
    phase: 'idle',
    lifted: null,
    target: null,
    explainedId: null,
    focusId: null,
  };
  return {
    get: () => state,
    set(change) {
      state = {...state, ...change};
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function useDragState<Value>(
  store: DragStore,
  select: (state: DragState) => Value,
): Value {
  return useSyncExternalStore(store.subscribe, () => select(store.get()));
}

export const isInHand = ({phase}: DragState): boolean =>
  phase === 'dragged' || phase === 'carried';
