import {sql} from 'drizzle-orm';
import {Logger, parseCronItems, run} from 'graphile-worker';
import type {Services} from '../services';
import {tasks} from './tasks';

export interface WorkerOptions {}

export interface RunningWorker {
  isHealthy(): Promise<boolean>;
  stop(): Promise<void>;
}

export async function startWorker(
  services: Services,
  _options: WorkerOptions,
): Promise<RunningWorker> {
  const runner = await run({
    pgPool: services.db.$client,
    noHandleSignals: true,
    pollInterval: 100,
    concurrency: 2,
    logger: new Logger(() => (_level, message) => services.log.debug(message)),
    taskList: Object.fromEntries(
      tasks.map(task => [
        task.name,
        (payload: unknown) => task.run(services, payload as never),
      ]),
    ),
    parsedCronItems: parseCronItems(
      tasks.flatMap(({name, cron}) => (cron ? {task: name, match: cron} : [])),
    ),
  });
  return {
    isHealthy: () =>
      services.db.execute(sql`select 1`).then(
        () => true,
        () => false,
      ),
    stop: () => runner.stop(),
  };
}
