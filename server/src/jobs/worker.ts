import {sql} from 'drizzle-orm';
import {MINUTE_MS, SECOND_MS} from '@ninefold/core';
import {LOOK_NOW} from '../publishing/postHooks';
import {laneNames, Publisher} from '../publishing/publisher';
import {publishingTiming} from '../publishing/timing';
import type {Services} from '../services';
import {beat} from './heartbeat';
import {startJobRunner} from './jobRunner';
import {repeat} from './repeat';
import {tasks} from './tasks';
import {openWorkerDatabase} from './workerDatabase';

const defaults = {
  ...publishingTiming,
  heartbeatMs: 3 * SECOND_MS,
  /** A job for now starts at once; this is how late one set for later may be. */
  jobPollMs: 250,
  /** How long the worker may get nothing done before it counts as unhealthy. */
  stallMs: MINUTE_MS,
};

export type WorkerOptions = Partial<typeof defaults>;

export interface RunningWorker {
  isHealthy(): Promise<boolean>;
  /** Finishes the jobs and network calls in flight. */
  stop(): Promise<void>;
}

/** One for each lane, one for results, and one for the sweep and the heartbeat. */
const CONNECTIONS = laneNames.length + 2;

export async function startWorker(
  services: Services,
  options: WorkerOptions,
): Promise<RunningWorker> {
  const timing = {...defaults, ...options};
  const database = openWorkerDatabase(services, CONNECTIONS, timing.leaseMs);
  const publisher = new Publisher(services, database, timing);
  const startJobs = () =>
    startJobRunner(
      services,
      [...tasks, {name: LOOK_NOW, run: () => publisher.sweep()}],
      timing,
    );
  const report = (err: unknown): void =>
    services.log.warn({err}, 'The worker lost the database');

  let isStopping = false;
  let jobs = await startJobs();
  const stopBeating = repeat(
    timing.heartbeatMs,
    async () => {
      if (jobs.isBroken() && !isStopping) {
        void jobs.stop();
        jobs = await startJobs();
      }
      await database.run(db => beat(db, jobs.poolId, timing.leaseMs));
    },
    report,
  );

  let soundAt = Date.now();
  const stopSweeping = repeat(
    timing.sweepMs,
    async () => {
      await publisher.sweep();
      soundAt = publisher.isFailing ? soundAt : Date.now();
    },
    report,
  );

  return {
    isHealthy: async () =>
      Date.now() - Math.min(soundAt, jobs.activeAt()) < timing.stallMs &&
      database
        .run(db => db.execute(sql`select 1`))
        .then(
          () => true,
          () => false,
        ),
    async stop() {
      isStopping = true;
      // Leases and the heartbeat are kept up until the last call has been answered.
      await Promise.all([publisher.stop(), jobs.stop()]);
      await Promise.all([stopSweeping(), stopBeating()]);
      // The heartbeat may have been starting a new runner.
      await jobs.stop();
      await database.close();
    },
  };
}
