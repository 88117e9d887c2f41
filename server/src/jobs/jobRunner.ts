import {EventEmitter} from 'node:events';
import {Logger, parseCronItems, run, type WorkerEvents} from 'graphile-worker';
import {describeError} from '../log';
import type {Services} from '../services';
import type {Task} from './task';

const JOBS_AT_ONCE = 50;

export interface JobRunner {
  poolId: string;
  /** graphile-worker shuts down when it cannot record a job's end. */
  hasEnded: boolean;
  /** When it last asked for jobs and was answered, or finished one. */
  activeAt: number;
  stop(): Promise<void>;
}

export async function startJobRunner(
  services: Services,
  tasks: Task<never>[],
  pollMs: number,
): Promise<JobRunner> {
  const {db, log} = services;
  const state = {poolId: '', hasEnded: false, activeAt: Date.now()};
  const markActive = (): void => {
    state.activeAt = Date.now();
  };
  const events: WorkerEvents = new EventEmitter();
  events.on('pool:create', ({workerPool}) => {
    state.poolId = workerPool.id;
  });
  events.on('localQueue:getJobs:complete', markActive);
  events.on('job:complete', markActive);

  const perform = (task: Task<never>) => (payload: unknown) =>
    task.run(services, payload as never).catch(err => {
      log.warn({err, task: task.name}, 'A job failed');
      // The message is stored with the job, and a query's own can hold secrets.
      throw new Error(describeError(err).message);
    });

  const runner = await run({
    pgPool: db.$client,
    events,
    noHandleSignals: true,
    logger: new Logger(() => (_level, message) => log.debug(message)),
    taskList: Object.fromEntries(tasks.map(task => [task.name, perform(task)])),
    parsedCronItems: parseCronItems(
      tasks.flatMap(({name, cron}) => (cron ? {task: name, match: cron} : [])),
    ),
    preset: {
      worker: {
        pollInterval: pollMs,
        concurrentJobs: JOBS_AT_ONCE,
        // Without a local queue, each of those places polls by itself.
        localQueue: {size: JOBS_AT_ONCE + 1},
        completeJobBatchDelay: 0,
        failJobBatchDelay: 0,
      },
    },
  });
  const ended = Promise.allSettled([runner.promise]).then(() => {
    state.hasEnded = true;
  });
  return Object.assign(state, {
    async stop() {
      // Stopping rejects if it has shut itself down already.
      await Promise.allSettled([runner.stop(), ended]);
    },
  });
}
