import type {GridList, Point} from './geometry';

const EDGE = 72;
const TOP_SPEED_PER_MS = 1.1;
/** A tile lifted near an edge must be moved this far towards it before the list follows. */
const INTENT = 12;
const LONGEST_FRAME_MS = 50;

const clamp = (value: number, min: number, max: number): number =>
  Math.min(Math.max(value, min), max);

/** Scrolls while the pointer is near the top or the bottom, until the returned function is called. */
export function scrollAtEdges(
  list: GridList,
  pointer: () => Point,
): () => void {
  let highest = pointer().y;
  let lowest = highest;
  let lastTime = Date.now();
  // A phone reports its offset a frame or two late, so each step builds on the one before.
  let goal: number | null = null;
  let frame = requestAnimationFrame(step);

  function step(): void {
    const {x, y} = pointer();
    const {width, height} = list.getWindowSize();
    highest = Math.min(highest, y);
    lowest = Math.max(lowest, y);
    const top = Math.min(EDGE, lowest - INTENT);
    const bottom = Math.max(height - EDGE, highest + INTENT);
    const pull =
      x < 0 || x > width ? 0 : clamp((y - clamp(y, top, bottom)) / EDGE, -1, 1);
    const elapsed = Math.min(Date.now() - lastTime, LONGEST_FRAME_MS);
    lastTime = Date.now();
    if (pull === 0) {
      goal = null;
    } else {
      const from = goal ?? list.getAbsoluteLastScrollOffset();
      const end = Math.max(
        from,
        list.getChildContainerDimensions().height - height,
      );
      goal = clamp(
        from + pull * Math.abs(pull) * TOP_SPEED_PER_MS * elapsed,
        0,
        end,
      );
      list.scrollToOffset({offset: goal, animated: false});
    }
    frame = requestAnimationFrame(step);
  }

  return () => cancelAnimationFrame(frame);
}
