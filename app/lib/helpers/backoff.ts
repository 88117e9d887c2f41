const FIRST_PAUSE_MS = 500;
const LONGEST_PAUSE_MS = 15_000;

/** A growing pause, spread so that devices do not all return at once. */
export function pauseAfter(failures: number): number {
  const pause = Math.min(FIRST_PAUSE_MS * 2 ** failures, LONGEST_PAUSE_MS);
  return pause * (0.5 + Math.random() / 2);
}
