import type {AccessibilityProps} from 'react-native';
import {lockOf, type FeedTile} from '../../../../lib/services/feed/tiles';
import {i18n} from '../../../../locales';
import type {Drag} from './createDrag';
import {COLUMNS, reveal} from './geometry';

interface KeyPress {
  key?: string;
  repeat?: boolean;
  preventDefault(): void;
}

const arrowSteps: Record<string, number> = {
  ArrowLeft: -1,
  ArrowRight: 1,
  ArrowUp: -COLUMNS,
  ArrowDown: COLUMNS,
};

const isCarrying = ({store}: Drag): boolean => store.get().phase === 'carried';

function focusTile({store, surface}: Drag, index: number): void {
  const {list, tiles} = surface();
  const tile = tiles[index];
  if (list && tile) {
    reveal(list, index);
    store.set({focusId: tile.id});
  }
}

/** Drops the carried tile on this one, and says whether there was one to drop. */
export function dropCarried(drag: Drag, tile: FeedTile): boolean {
  if (!isCarrying(drag)) {
    return false;
  }
  drag.aim(tile);
  void drag.drop();
  return true;
}

/** The arrows move the focus, and a tile that was picked up with Space goes with it. */
export function keyboardProps(
  drag: Drag,
  tile: FeedTile,
): {onFocus(): void; onKeyDown(event: KeyPress): void} {
  return {
    onFocus: () => isCarrying(drag) && drag.aim(tile),
    async onKeyDown(event) {
      const {key = '', repeat} = event;
      const step = arrowSteps[key];
      const carried = isCarrying(drag) && drag.store.get().lifted;
      if (step) {
        event.preventDefault();
        focusTile(drag, drag.indexOf(tile) + step);
      } else if (carried && key === 'Escape') {
        drag.cancel();
        focusTile(drag, drag.indexOf(carried));
      } else if (key === ' ' || (carried && key === 'Enter')) {
        event.preventDefault();
        if (repeat) {
          return;
        }
        if (carried) {
          await drag.drop();
          drag.store.set({focusId: carried.id});
        } else {
          drag.pickUp(tile);
        }
      }
    },
  };
}

/** The same moves for a phone's screen reader. After "Pick up", activating another tile drops it there. */
export function screenReaderProps(
  drag: Drag,
  tile: FeedTile,
  isLifted: boolean,
): AccessibilityProps {
  function moveTo(neighbours: FeedTile[]): void {
    const target =
      neighbours.find(other => !lockOf(other, Date.now())) ?? neighbours[0];
    if (target) {
      drag.pickUp(tile);
      dropCarried(drag, target);
    }
  }
  const actions = {
    earlier: () => moveTo(drag.surface().tiles.slice(drag.indexOf(tile) + 1)),
    later: () =>
      moveTo(drag.surface().tiles.slice(0, drag.indexOf(tile)).reverse()),
    pickUp: () => drag.pickUp(tile),
    putBack: drag.cancel,
  };
  const names: (keyof typeof actions)[] = isLifted
    ? ['putBack']
    : ['earlier', 'later', 'pickUp'];
  return {
    accessibilityActions: names.map(name => ({
      name,
      label: i18n.t(`feed.actions.${name}`),
    })),
    onAccessibilityAction({nativeEvent}) {
      const name = names.find(each => each === nativeEvent.actionName);
      return name && actions[name]();
    },
  };
}
