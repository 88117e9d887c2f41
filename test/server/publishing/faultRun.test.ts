import {expect, test} from 'vitest';
import {runWithFaults} from '../../../dev/fleet/faultRun';

test(
  'no post is doubled, lost, stuck, partial or early, whatever goes wrong',
  {timeout: 180_000},
  async () => {
    const counts = await runWithFaults({
      seed: 1,
      postCount: 100,
      durationMs: 3000,
    });

    expect(counts).toMatchObject({
      doubled: 0,
      lost: 0,
      stuck: 0,
      partial: 0,
      early: 0,
      misreported: 0,
      unconfirmedYetListed: 0,
      crashes: 0,
    });
    expect(counts.unconfirmed).toBeLessThanOrEqual(1);
    expect(counts.live).toBeGreaterThan(80);
  },
);
