import type {PushMessage} from '@ninefold/core';

/** One message on its way to one person. */
export interface Alert {
  userId: string;
  message: PushMessage;
  /** `pushOrMail` sends the e-mail only if no device took the push. */
  by: 'push' | 'mail' | 'pushAndMail' | 'pushOrMail';
  /** Set on a retry, so that the devices that have it are not pushed to again. */
  deviceId?: string;
}
