import type {Services} from '../services';

/** A kind of job. One that throws is tried again, with growing pauses. */
export interface Task<Payload> {
  name: string;
  /** A crontab time, for a task that also runs by itself. */
  cron?: string;
  /** Runs ahead of other jobs that are waiting. */
  isUrgent?: boolean;
  run(services: Services, payload: Payload): Promise<void>;
}
