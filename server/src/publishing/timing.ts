import {HOUR_MS, MINUTE_MS, SECOND_MS} from '@ninefold/core';

const seconds = (...counts: number[]): number[] =>
  counts.map(count => count * SECOND_MS);

/** Every duration that publishing goes by. */
export const publishingTiming = {
  /** How long before its time a post's media is handed to the network. */
  prepareAheadMs: 10 * MINUTE_MS,
  /** How often the network is asked whether a due post's media is processed. */
  processingPollMs: 2 * SECOND_MS,
  processingLimitMs: 20 * MINUTE_MS,
  /** Networks keep media for a day, which must also cover `missedAfterMs`. */
  preparedLifeMs: 12 * HOUR_MS,
  /** The pauses after faults before the due time. These cost no attempt. */
  earlyRetryMs: seconds(2, 5, 30, 60, 120, 180),
  /** The pause before each attempt that follows the try at the due time. */
  retryMs: seconds(60, 300, 900),
  /** How long after the claim a publish call may be sent or waited for. */
  commitTimeoutMs: 30 * SECOND_MS,
  /** How long a network's list may take to show a new post. */
  listLagMs: MINUTE_MS,
  /** The pauses between searches for a post in doubt. After the last, a person is asked. */
  lookAgainMs: seconds(2, 5, 15, 30, 60, 60, 120, 300, 300),
  /** How long a post waits for the one before it. */
  orderWaitMs: 2 * MINUTE_MS,
  missedAfterMs: 6 * HOUR_MS,
  /** How long a silent worker keeps its posts, its jobs and its locks. */
  leaseMs: 15 * SECOND_MS,
  /** A step that has hung for this long loses its lease, though its worker lives. */
  stepLimitMs: 3 * MINUTE_MS,
  sweepMs: SECOND_MS,
};

export type Timing = typeof publishingTiming;
