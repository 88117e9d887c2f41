import {setTimeout as sleep} from 'node:timers/promises';
import {MINUTE_MS, type PostFormat} from '@ninefold/core';
import {posts} from '../../server/src/db/schema/posts';
import {isInLine} from '../../server/src/db/schema/publishingColumns';
import {judgePosts, type Verdict} from './judgePosts';
import {seedInBulk, type Seeder} from './seedInBulk';
import {startCopy, type Copy} from './startCopy';
import {startRelay} from './startRelay';
import {startWithoutWorker} from './startWithoutWorker';
import {untilNoPost} from './untilNoPost';

export interface FaultRun {
  seed: number;
  /** A multiple of 10. */
  postCount: number;
  /** The posts fall due, and the workers are struck, over this long. */
  durationMs: number;
}

export interface Blows {
  kills: number;
  pauses: number;
  databaseCuts: number;
  /** Workers that ended by themselves. */
  crashes: number;
}

/** Minutes become seconds. Lists lag well within `listLagMs`, as the real ones are taken to. */
const timing = {
  prepareAheadMs: 2000,
  processingPollMs: 100,
  earlyRetryMs: [100, 200, 400],
  retryMs: [100, 500, 1500],
  commitTimeoutMs: 1500,
  listLagMs: 2000,
  lookAgainMs: [100, 200, 400, 800, 800, 800, 800, 800, 1600, 1600, 1600, 1600],
  orderWaitMs: 2000,
  leaseMs: 2000,
  sweepMs: 200,
  heartbeatMs: 400,
};
const faultMix = {rate: 0.1, maxListLagMs: 600};
/** Long enough for the other worker to take a paused one's posts over and send them. */
const PAUSE_MS = timing.commitTimeoutMs + timing.listLagMs + 1000;
const CALM_MS = 1500;

const instagramFormats: PostFormat[] = [
  'single',
  'carousel',
  'video',
  'single',
  'carousel',
  'single',
  'single',
];
const xFormats: PostFormat[] = ['text', 'single', 'carousel'];

async function schedulePosts(
  seeder: Seeder,
  {postCount, durationMs}: FaultRun,
): Promise<void> {
  const accountCount = postCount / (instagramFormats.length + xFormats.length);
  const plan = (accountIds: string[], formats: PostFormat[]) =>
    accountIds.flatMap((accountId, row) =>
      formats.map((format, column) => ({
        accountId,
        format,
        dueAt:
          Date.now() +
          (durationMs * (row + column / formats.length)) / accountCount,
      })),
    );
  await seeder.addPosts([
    ...plan(await seeder.addAccounts('photo', accountCount), instagramFormats),
    ...plan(await seeder.addAccounts('shorttext', accountCount), xFormats),
  ]);
}

/** Takes posts through two workers while everything that can go wrong does. */
export async function runWithFaults(run: FaultRun): Promise<Verdict & Blows> {
  const stack = await startWithoutWorker({
    instagram: {latencyMs: 50, photoMs: 100, videoMs: 400},
    x: {latencyMs: 50},
  });
  const {instagram, x} = stack;
  // The networks forgive nothing here: whatever is sent twice goes out twice.
  instagram.configure({secondPublish: 'duplicate'});
  x.configure({idempotency: false, refuseDuplicates: false});
  [instagram, x].forEach(network =>
    network.mixFaults({...faultMix, seed: run.seed}),
  );

  const relay = await startRelay(stack.services.settings.DATABASE_URL);
  const env = {...stack.env, DATABASE_URL: relay.url, LOG_LEVEL: 'silent'};
  const copies: Copy[] = [];
  const blows = {kills: 0, pauses: 0, databaseCuts: 0};

  /** A copy that starts during a cut exits, and is started again as a supervisor would. */
  async function addCopy(triesLeft = 5): Promise<Copy> {
    try {
      const copy = await startCopy(env, timing);
      copies.push(copy);
      return copy;
    } catch (error) {
      return triesLeft > 0 ? addCopy(triesLeft - 1) : Promise.reject(error);
    }
  }

  /** A calm spell that ends as a publish call arrives, which is the worst moment for a blow. */
  async function awaitWorstMoment(): Promise<void> {
    await sleep(CALM_MS);
    const seen = instagram.calls('publish').length;
    const end = Date.now() + CALM_MS;
    while (instagram.calls('publish').length === seen && Date.now() < end) {
      await sleep(10);
    }
  }

  async function strike(
    copy: Copy,
    kills: boolean,
    until: number,
  ): Promise<void> {
    await awaitWorstMoment();
    let next = copy;
    if (kills) {
      blows.kills++;
      await copy.end('SIGKILL');
      next = await addCopy();
    } else {
      blows.pauses++;
      copy.process.kill('SIGSTOP');
      await sleep(PAUSE_MS);
      copy.process.kill('SIGCONT');
    }
    return Date.now() < until ? strike(next, !kills, until) : undefined;
  }

  async function cutDatabase(until: number): Promise<void> {
    do {
      await sleep(CALM_MS);
      await awaitWorstMoment();
      blows.databaseCuts++;
      relay.cut();
      await sleep(100);
      relay.restore();
    } while (Date.now() < until);
  }

  try {
    const [first, second, seeder] = await Promise.all([
      addCopy(),
      addCopy(),
      seedInBulk(stack),
    ]);
    await schedulePosts(seeder, run);
    const until = Date.now() + run.durationMs;
    await Promise.all([
      strike(first, true, until),
      strike(second, false, until),
      cutDatabase(until),
    ]);
    await untilNoPost(stack, isInLine(posts), MINUTE_MS);
    const crashes = copies.filter(
      copy => copy.process.exitCode !== null,
    ).length;
    return {...(await judgePosts(stack)), ...blows, crashes};
  } finally {
    await Promise.all(copies.map(copy => copy.end()));
    await relay.close();
    await stack.close();
  }
}
