import type {FlashListRef} from '@shopify/flash-list';
import type {LayoutRectangle} from 'react-native';

export const COLUMNS = 3;

/** From the top left of the list's visible part. */
export interface Point {
  x: number;
  y: number;
}

/** The list is asked where cells are, since rows that it has not drawn have guessed heights. */
export type GridList = Pick<
  FlashListRef<unknown>,
  | 'getLayout'
  | 'getWindowSize'
  | 'getAbsoluteLastScrollOffset'
  | 'getChildContainerDimensions'
  | 'computeVisibleIndices'
  | 'scrollToOffset'
>;

function holds({x, y, width, height}: LayoutRectangle, point: Point): boolean {
  return (
    point.x >= x && point.x < x + width && point.y >= y && point.y < y + height
  );
}

export function frameOf(
  list: GridList,
  index: number,
): LayoutRectangle | undefined {
  const layout = list.getLayout(index);
  return (
    layout && {...layout, y: layout.y - list.getAbsoluteLastScrollOffset()}
  );
}

/** The index of the tile that shows at a point, or -1. */
export function indexAt(list: GridList, point: Point): number {
  if (holds({x: 0, y: 0, ...list.getWindowSize()}, point)) {
    const {startIndex, endIndex} = list.computeVisibleIndices();
    for (let index = startIndex; index <= endIndex; index++) {
      const frame = frameOf(list, index);
      if (frame && holds(frame, point)) {
        return index;
      }
    }
  }
  return -1;
}

/** Scrolls just far enough to show a whole tile. */
export function reveal(list: GridList, index: number): void {
  const {y = 0, height = 0} = frameOf(list, index) ?? {};
  const hidden =
    y < 0 ? y : Math.max(0, y + height - list.getWindowSize().height);
  if (hidden !== 0) {
    list.scrollToOffset({
      offset: list.getAbsoluteLastScrollOffset() + hidden,
      animated: false,
    });
  }
}
