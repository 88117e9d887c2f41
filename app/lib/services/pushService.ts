import type {PushMessage} from '@ninefold/core';

/** Remote pushes. An operator who has a push library hands one in from the entry file. */
export interface PushService {
  /** This device's push token. It is called at each sync, so it must not ask the person anything. */
  register(): Promise<string>;
  /** Hands over each push's data. The app shows the notification, and has done so when the handler resolves. */
  onMessage(handler: (message: PushMessage) => Promise<void>): () => void;
}
