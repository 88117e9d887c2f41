import {fromNow, type OutputOf, type PushMessage} from '@ninefold/core';
import type {Caller} from '../auth/sessions';
import type {Services} from '../services';
import {findDevices} from './devices';
import {sendPushes} from './gateway';

/** Not a job: the person is waiting to hear what the gateway said. */
export async function sendTestPush(
  services: Services,
  {userId, sessionId}: Caller,
): Promise<OutputOf<'sendTestPush'>> {
  if (!services.settings.PUSH_GATEWAY_URL) {
    return {outcome: 'noGateway'};
  }
  const message: PushMessage = {
    kind: 'test',
    at: fromNow(),
    title: 'Pushes reach this device',
    body: 'You will be told like this when it is time to post.',
  };
  const devices = await findDevices(services.db, [userId]);
  const outcomes = await sendPushes(
    services,
    devices
      .filter(device => device.sessionId === sessionId)
      .map(device => ({device, message})),
  );
  if (outcomes.includes('sent')) {
    return {outcome: 'sent'};
  }
  return {outcome: outcomes.includes('failed') ? 'failed' : 'noDevice'};
}
