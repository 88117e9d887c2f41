import {afterEach, beforeEach, expect, test, vi} from 'vitest';
import {Lane} from '../../../server/src/publishing/lane';

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
});

test('a lane starts on time, and calls that hang give their places to the rest', async () => {
  const waiting = Array.from({length: 10}, (_, index) => index);
  const work = vi.fn(() => new Promise<void>(() => {}));
  const lane = new Lane<number>({
    width: 4,
    slowMs: 1000,
    claim: async limit => ({
      items: waiting.splice(0, limit),
      nextAt: waiting.length > 0 ? 0 : Infinity,
    }),
    work,
    onError: vi.fn(),
  });
  lane.wakeAt(Date.now() + 500);

  const started = [];
  for (const ms of [499, 1, 1000, 1000]) {
    await vi.advanceTimersByTimeAsync(ms);
    started.push(work.mock.calls.length);
  }
  expect(started).toEqual([0, 4, 8, 10]);
});
