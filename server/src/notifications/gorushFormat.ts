import {notificationIdOf, type Device, type PushMessage} from '@ninefold/core';

const APNS = 1;
const FCM = 2;

export interface Push {
  device: Device;
  message: PushMessage;
}

/** One token to a notification, since Gorush masks the tokens in its answer. */
export function toGorush({device, message}: Push, iosTopic: string): object {
  const common = {tokens: [device.pushToken], data: message};
  const isSilent = message.kind === 'clear';
  const priority = isSilent ? 'normal' : 'high';
  if (device.platform !== 'ios') {
    // Data alone. With a title, Android would draw its own notification beside the app's.
    return {...common, platform: FCM, priority, android: {priority}};
  }
  const forApple = {...common, platform: APNS, priority, topic: iosTopic};
  if (isSilent) {
    return {...forApple, push_type: 'background', content_available: true};
  }
  return {
    ...forApple,
    push_type: 'alert',
    title: message.title,
    message: message.body,
    sound: 'default',
    // iOS makes this the notification's id, so it replaces the one that the phone set.
    collapse_id: notificationIdOf(message),
  };
}
