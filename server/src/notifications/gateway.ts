import {request} from 'undici';
import * as z from 'zod';
import type {Services} from '../services';
import {inBatches} from './batches';
import {dropDevices} from './devices';
import {toGorush, type Push} from './gorushFormat';

const MOST_IN_A_REQUEST = 100;
const TIMEOUT_MS = 10_000;

// Not BadDeviceToken: Apple also says that of good tokens when the gateway is set up wrongly.
const deadToken =
  /Unregistered|ExpiredToken|NotRegistered|entity was not found|not a valid FCM registration token/i;

const answerSchema = z.object({
  logs: z
    .array(
      z.object({
        type: z.string(),
        notif_id: z.string().optional(),
        token: z.string().optional(),
        error: z.string().default(''),
      }),
    )
    .nullish(),
});

export type PushOutcome = 'sent' | 'dead' | 'failed';

async function callGateway(
  {settings, log}: Services,
  pushes: Push[],
): Promise<PushOutcome[]> {
  const {PUSH_GATEWAY_URL, PUSH_GATEWAY_TOKEN, PUSH_IOS_TOPIC} = settings;
  const notifications = pushes.map((push, index) => ({
    ...toGorush(push, PUSH_IOS_TOPIC),
    notif_id: String(index),
  }));
  const {statusCode, body} = await request(`${PUSH_GATEWAY_URL}/api/push`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      authorization: PUSH_GATEWAY_TOKEN && `Bearer ${PUSH_GATEWAY_TOKEN}`,
    },
    body: JSON.stringify({notifications}),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const text = await body.text();
  if (statusCode !== 200) {
    throw new Error(`The gateway answered ${statusCode}`);
  }
  // Gorush answers 200 whatever became of each push, and lists the failures.
  const logs = answerSchema.parse(JSON.parse(text)).logs ?? [];
  return pushes.map(({device}, index) => {
    const failure = logs.find(
      ({type, notif_id: id, token}) =>
        type === 'failed-push' &&
        (id ? id === String(index) : token === device.pushToken),
    );
    if (!failure) {
      return 'sent';
    }
    log.warn({deviceId: device.id, reason: failure.error}, 'A push failed');
    return deadToken.test(failure.error) ? 'dead' : 'failed';
  });
}

/** Hands pushes to the gateway and drops dead tokens. The outcomes are in the same order. */
export async function sendPushes(
  services: Services,
  pushes: Push[],
): Promise<PushOutcome[]> {
  const answers = await Promise.all(
    inBatches(pushes, MOST_IN_A_REQUEST).map(batch =>
      callGateway(services, batch).catch((err: unknown) => {
        services.log.warn({err}, 'The push gateway did not take a request');
        return batch.map((): PushOutcome => 'failed');
      }),
    ),
  );
  const outcomes = answers.flat();
  await dropDevices(
    services.db,
    pushes
      .filter((_, index) => outcomes[index] === 'dead')
      .map(({device}) => device.id),
  );
  return outcomes;
}
