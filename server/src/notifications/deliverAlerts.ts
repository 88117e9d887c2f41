import {fromNow, SECOND_MS} from '@ninefold/core';
import {transact} from '../db/transact';
import {addJobs} from '../jobs/queue';
import type {Task} from '../jobs/task';
import type {Services} from '../services';
import type {Alert} from './alert';
import {findDevices} from './devices';
import {sendPushes, type PushOutcome} from './gateway';
import {mailAlerts} from './mailAlerts';
import {stillWanted} from './stillWanted';

/** They end before the nudge, which is a fresh push. */
const RETRY_PAUSES_S = [1, 5, 15, 60, 180, 420];

interface Try {
  alert: Alert;
  deviceId: string;
  outcome?: PushOutcome;
}

async function pushToDevices(
  services: Services,
  alerts: Alert[],
): Promise<Try[]> {
  if (!services.settings.PUSH_GATEWAY_URL) {
    return [];
  }
  const devices = await findDevices(services.db, [
    ...new Set(alerts.map(({userId}) => userId)),
  ]);
  const pushes = alerts.flatMap(alert =>
    devices
      .filter(
        ({id, userId}) =>
          userId === alert.userId && id === (alert.deviceId ?? id),
      )
      .map(device => ({alert, device, message: alert.message})),
  );
  const outcomes = await sendPushes(services, pushes);
  return pushes.map(({alert, device}, index) => ({
    alert,
    deviceId: device.id,
    outcome: outcomes[index],
  }));
}

function needsMail(alert: Alert, tries: Try[]): boolean {
  return alert.by === 'pushOrMail'
    ? !tries.some(each => each.alert === alert && each.outcome === 'sent')
    : alert.by !== 'push';
}

/** Pushes and e-mails. Who may be told is read at each try, as a sign-out can come between two. */
export const deliverAlerts: Task<{alerts: Alert[]; retries: number}> = {
  name: 'deliverAlerts',
  isUrgent: true,
  async run(services, {alerts: queued, retries}) {
    const {db, settings} = services;
    const alerts = await stillWanted(db, queued);
    const tries = await pushToDevices(
      services,
      alerts.filter(({by}) => by !== 'mail'),
    );
    const toMail = alerts.filter(alert => needsMail(alert, tries));
    const toRetry = tries
      .filter(({outcome}) => outcome === 'failed')
      .map(({alert, deviceId}): Alert => ({...alert, by: 'push', deviceId}));
    if (toMail.length === 0 && toRetry.length === 0) {
      return;
    }
    await transact(db, async tx => {
      await mailAlerts(tx, settings.PUBLIC_URL, toMail);
      const pause = RETRY_PAUSES_S[retries];
      if (pause && toRetry.length > 0) {
        await addJobs(tx, deliverAlerts, [
          {
            payload: {alerts: toRetry, retries: retries + 1},
            runAt: fromNow(pause * SECOND_MS),
          },
        ]);
      }
    });
  },
};
