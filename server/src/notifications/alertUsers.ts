import {excerptOf, fromNow, type PushMessage} from '@ninefold/core';
import type {Queryable} from '../db/database';
import {addJobs} from '../jobs/queue';
import {announce, type Notice} from '../live/announce';
import type {Alert} from './alert';
import {inBatches} from './batches';
import {deliverAlerts} from './deliverAlerts';

const ALERTS_IN_A_JOB = 100;
/** Apple and Google take 4 KB, and an iOS push holds its text twice. */
const MAX_BODY_LENGTH = 350;

/** Tells open apps, and sets the jobs that push and e-mail, once the transaction commits. */
export async function sendAlerts(
  tx: Queryable,
  alerts: Alert[],
): Promise<void> {
  await addJobs(
    tx,
    deliverAlerts,
    inBatches(alerts, ALERTS_IN_A_JOB).map(batch => ({
      payload: {alerts: batch, retries: 0},
    })),
  );
  await announce(
    tx,
    ...alerts
      .filter(({by}) => by !== 'mail')
      .map(({userId, message}): Notice => ({type: 'alert', userId, message})),
  );
}

/** One message to each of these people, on all their devices and by e-mail if asked. */
export function alertUsers(
  tx: Queryable,
  userIds: string[],
  content: Omit<PushMessage, 'at'>,
  {mail = false}: {mail?: boolean} = {},
): Promise<void> {
  const body = excerptOf(content.body, MAX_BODY_LENGTH);
  const message = {...content, body, at: fromNow()};
  return sendAlerts(
    tx,
    [...new Set(userIds)].map(userId => ({
      userId,
      message,
      by: mail ? 'pushAndMail' : 'push',
    })),
  );
}
