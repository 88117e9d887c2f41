import type {PushMessage} from '@ninefold/core';

/** Remote pushes. An operator who has a push library hands one in from the entry file. */
export interface PushService {
  /** This device's push token. */
  register(): Promise<string>;
  onMessage(handler: (message: PushMessage) => void): () => void;
}
