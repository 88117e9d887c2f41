import {EventEmitter} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {Logger, parseCronItems, run, type WorkerEvents} from 'graphile-worker';
import {openDatabase} from '../db/database';
import {describeError} from '../log';
import type {Services} from '../services';
import type {Task} from './task';

const JOBS_AT_ONCE = 50;
/** One listens, one fetches jobs and one records their ends. */
const CONNECTIONS = 3;

/**
 * graphile-worker stops for good when it cannot record a job's end, and waits for ever on
 * a connection that has gone silent. So a runner has its own pool, and is replaced whole.
 */
export interface JobRunner {
  poolId: string;
  isBroken(): boolean;
  /** When it last asked for jobs and was answered, or finished one. */
  activeAt(): number;
  /** Resolves once the jobs in hand are done. */
  stop(): Promise<void>;
}

export async function startJobRunner(
  services: Services,
  tasks: Task<never>[],
  {jobPollMs, leaseMs}: {jobPollMs: number; leaseMs: number},
): Promise<JobRunner> {
  const {settings, log} = services;
  const pgPool = openDatabase(settings.DATABASE_URL, CONNECTIONS, log).$client;
  const running = new Set<Promise<void>>();
  let poolId = '';
  let activeAt = Date.now();

  const events: WorkerEvents = new EventEmitter();
  events.on('pool:create', ({workerPool}) => {
    poolId = workerPool.id;
  });
  events.on('localQueue:getJobs:complete', () => {
    activeAt = Date.now();
  });
  const gaveUp = new Promise(resolve => events.on('pool:fatalError', resolve));

  const perform = (task: Task<never>) => async (payload: unknown) => {
    const job = task.run(services, payload as never);
    running.add(job);
    try {
      await job;
    } catch (err) {
      log.warn({err, task: task.name}, 'A job failed');
      // The message is stored with the job, and a query's own can hold secrets.
      throw new Error(describeError(err).message);
    } finally {
      running.delete(job);
      activeAt = Date.now();
    }
  };

  const runner = await run({
    pgPool,
    events,
    noHandleSignals: true,
    logger: new Logger(() => (_level, message) => log.debug(message)),
    taskList: Object.fromEntries(tasks.map(task => [task.name, perform(task)])),
    parsedCronItems: parseCronItems(
      tasks.flatMap(({name, cron}) => (cron ? {task: name, match: cron} : [])),
    ),
    preset: {
      worker: {
        pollInterval: jobPollMs,
        concurrentJobs: JOBS_AT_ONCE,
        // Without a local queue, each of those places polls by itself.
        localQueue: {size: JOBS_AT_ONCE + 1},
        // Unbatched, a failure to record a job's end is an unhandled rejection.
        completeJobBatchDelay: 0,
        failJobBatchDelay: 0,
      },
    },
  }).catch(async error => {
    await pgPool.end();
    throw error;
  });

  let hasEnded = false;
  const ended = Promise.race([
    gaveUp,
    Promise.allSettled([runner.promise]),
  ]).then(() => {
    hasEnded = true;
  });

  async function stop(): Promise<void> {
    // This rejects if the runner has stopped by itself, and never settles once it gave up.
    void Promise.allSettled([runner.stop()]);
    await Promise.allSettled(running);
    const patience = sleep(leaseMs, null, {ref: false});
    await Promise.race([ended, patience]);
    await Promise.race([pgPool.end(), patience]);
  }

  let stopping: Promise<void> | undefined;
  return {
    poolId,
    isBroken: () =>
      hasEnded ||
      (running.size < JOBS_AT_ONCE && Date.now() - activeAt > leaseMs),
    activeAt: () => activeAt,
    stop: () => (stopping ??= stop()),
  };
}
