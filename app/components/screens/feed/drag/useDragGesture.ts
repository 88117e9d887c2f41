import {useMemo} from 'react';
import {Platform} from 'react-native';
import {
  GestureStateManager,
  PointerType,
  useCompetingGestures,
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import type {Drag} from './createDrag';
import type {Point} from './geometry';

const HOLD_MS = 300;
const MOUSE_SLOP = 5;
/** A browser ends a drag with a click on the tile that it began on. */
const CLICK_AFTER_DRAG_MS = 80;

const inBrowser = Platform.OS === 'web';

interface Pans {
  held: PanGestureConfig;
  byMouse: PanGestureConfig;
  isPanning(): boolean;
}

function configurePans(drag: Drag): Pans {
  let start: Point = {x: 0, y: 0};
  let isPanning = false;
  let settling: ReturnType<typeof setTimeout> | undefined;

  const panFor = (pointers: PointerType[]): PanGestureConfig => ({
    disableReanimated: true,
    maxPointers: 1,
    onBegin({x, y, pointerType, handlerTag}) {
      start = {x, y};
      const isOtherPointer = inBrowser && !pointers.includes(pointerType);
      // A finger that rests on a locked tile must still be able to scroll.
      const isResting =
        pointerType !== PointerType.MOUSE && !drag.canGrab(start);
      if (isOtherPointer || isResting) {
        GestureStateManager.fail(handlerTag);
      }
    },
    onActivate({x, y}) {
      clearTimeout(settling);
      isPanning = true;
      drag.grab(start);
      drag.follow({x, y});
    },
    onUpdate: ({x, y}) => drag.follow({x, y}),
    onDeactivate({canceled}) {
      settling = setTimeout(() => (isPanning = false), CLICK_AFTER_DRAG_MS);
      return canceled ? drag.cancel() : drag.drop();
    },
  });

  return {
    held: {
      ...panFor([PointerType.TOUCH, PointerType.STYLUS]),
      activateAfterLongPress: HOLD_MS,
      testID: 'feed-drag',
    },
    byMouse: {
      ...panFor([PointerType.MOUSE]),
      enabled: inBrowser,
      minDistance: MOUSE_SLOP,
    },
    isPanning: () => isPanning,
  };
}

/**
 * One gesture for the whole grid. One on each tile would be handed to another
 * post when the list recycles its cell during a long drag.
 */
export function useDragGesture(drag: Drag): {
  gesture: ReturnType<typeof useCompetingGestures>;
  isPanning(): boolean;
} {
  const {held, byMouse, isPanning} = useMemo(() => configurePans(drag), [drag]);
  const gesture = useCompetingGestures(
    usePanGesture(held),
    usePanGesture(byMouse),
  );
  return {gesture, isPanning};
}
