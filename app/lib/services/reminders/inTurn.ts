export type InTurn = (work: () => Promise<void>) => Promise<void>;

/** Runs pieces of work one after another, starting once `start` resolves. */
export function createTurns(start: Promise<void>): InTurn {
  let last = start;
  return work => (last = last.then(work, work));
}
