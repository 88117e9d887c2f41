import {setTimeout as sleep} from 'node:timers/promises';

/** Runs `work` now and after each pause, never two at once. Returns the function that stops it. */
export function repeat(
  pauseMs: number,
  work: () => Promise<void>,
  onError: (error: unknown) => void,
): () => Promise<void> {
  const stopping = new AbortController();
  const {signal} = stopping;

  async function loop(): Promise<void> {
    while (!signal.aborted) {
      await work().catch(onError);
      await Promise.allSettled([sleep(pauseMs, null, {signal})]);
    }
  }

  const ended = loop();
  return () => {
    stopping.abort();
    return ended;
  };
}
