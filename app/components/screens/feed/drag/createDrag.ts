import {Animated} from 'react-native';
import type {Dragging} from '../../../../lib/platform/device';
import {
  isPlanned,
  lockOf,
  type FeedTile,
} from '../../../../lib/services/feed/tiles';
import {isInHand, type DragStore} from './dragState';
import {scrollAtEdges} from './edgeScroll';
import {frameOf, indexAt, type GridList, type Point} from './geometry';
import {glide} from './motion';

/** The grid as it is now. */
export interface Surface {
  tiles: FeedTile[];
  list: GridList | null;
  /** Resolves once the move shows, or has been given up. */
  onDrop(movedId: string, targetId: string): Promise<void>;
}

export interface Drag {
  store: DragStore;
  surface(): Surface;
  /** The lifted tile's top left corner. */
  position: Animated.ValueXY;
  indexOf(tile: FeedTile | null): number;
  canGrab(point: Point): boolean;
  /** Lifts the tile at a point, to follow the pointer. */
  grab(point: Point): void;
  follow(point: Point): void;
  /** Lifts a tile with no pointer. It then hovers over whichever tile is aimed at. */
  pickUp(tile: FeedTile): void;
  aim(tile: FeedTile | undefined): void;
  scrolled(): void;
  drop(): Promise<void>;
  cancel(): void;
  /** Glides the lifted tile to wherever it now belongs. */
  land(): void;
}

/** Leaves the outline of a carried tile's target in sight. */
const HOVER = 12;

export function createDrag(
  store: DragStore,
  dragging: Dragging,
  surface: () => Surface,
): Drag {
  const position = new Animated.ValueXY();
  let pointer: Point = {x: 0, y: 0};
  let grip: Point = {x: 0, y: 0};
  let releases: (() => void)[] = [];

  const indexOf: Drag['indexOf'] = tile =>
    surface().tiles.findIndex(({id}) => id === tile?.id);

  function cornerOf(tile: FeedTile | null): Point | undefined {
    const {list} = surface();
    const frame = list && frameOf(list, indexOf(tile));
    return frame ? {x: frame.x, y: frame.y} : undefined;
  }

  function tileAt(point: Point): FeedTile | undefined {
    const {list, tiles} = surface();
    return list ? tiles[indexAt(list, point)] : undefined;
  }

  function letGo(): void {
    releases.forEach(release => release());
    releases = [];
  }

  function cancel(): void {
    letGo();
    if (isInHand(store.get())) {
      store.set({phase: 'landing', target: null});
    }
  }

  /** Gives the tile's corner, unless it stays put. */
  function lift(
    tile: FeedTile,
    phase: 'dragged' | 'carried',
  ): Point | undefined {
    const corner = cornerOf(tile);
    if (!corner || !isPlanned(tile) || lockOf(tile, Date.now())) {
      store.set({explainedId: tile.id});
      return undefined;
    }
    letGo();
    releases.push(dragging.begin(cancel));
    position.setValue(corner);
    store.set({phase, lifted: tile, target: null, explainedId: null});
    return corner;
  }

  function hover(): void {
    const {phase, lifted, target} = store.get();
    const corner = phase === 'carried' && cornerOf(target ?? lifted);
    if (corner) {
      glide(position, {
        x: corner.x + (corner.x > 0 ? -HOVER : HOVER),
        y: corner.y - HOVER,
      });
    }
  }

  function aim(tile: FeedTile | undefined): void {
    const state = store.get();
    const target = tile && tile.id !== state.lifted?.id ? tile : null;
    if (isInHand(state) && target !== state.target) {
      store.set({target});
      hover();
    }
  }

  function follow(point: Point): void {
    if (store.get().phase === 'dragged') {
      pointer = point;
      position.setValue({x: point.x - grip.x, y: point.y - grip.y});
      aim(tileAt(point));
    }
  }

  return {
    store,
    surface,
    position,
    indexOf,
    aim,
    follow,
    cancel,
    canGrab(point) {
      const tile = tileAt(point);
      return tile !== undefined && !lockOf(tile, Date.now());
    },
    grab(point) {
      const {list} = surface();
      const tile = tileAt(point);
      const corner = tile && lift(tile, 'dragged');
      if (list && corner) {
        pointer = point;
        grip = {x: point.x - corner.x, y: point.y - corner.y};
        releases.push(scrollAtEdges(list, () => pointer));
      }
    },
    pickUp(tile) {
      lift(tile, 'carried');
      hover();
    },
    scrolled() {
      follow(pointer);
      hover();
    },
    async drop() {
      const {lifted, target} = store.get();
      if (!isInHand(store.get()) || !lifted || !target) {
        cancel();
      } else if (lockOf(target, Date.now())) {
        store.set({explainedId: target.id});
        cancel();
      } else {
        letGo();
        store.set({phase: 'dropping'});
        await surface().onDrop(lifted.id, target.id);
        store.set({phase: 'landing', target: null});
      }
    },
    land() {
      const rest = (): void => store.set({phase: 'idle', lifted: null});
      const corner = cornerOf(store.get().lifted);
      return corner ? glide(position, corner, rest) : rest();
    },
  };
}
