import type {Queryable} from '../db/database';
import {addJobs} from '../jobs/queue';
import type {Task} from '../jobs/task';
import type {Mail} from './mailer';

export const sendMail: Task<Mail> = {
  name: 'sendMail',
  run: ({mailer}, mail) => mailer.send(mail),
};

/** Sends once the transaction commits, with retries. */
export function queueMail(tx: Queryable, mails: Mail[]): Promise<void> {
  return addJobs(
    tx,
    sendMail,
    mails.map(payload => ({payload})),
  );
}
