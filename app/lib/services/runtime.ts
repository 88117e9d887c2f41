import {createAppStore} from '../store/store';
import type {Basics, Dependencies} from './basics';
import {followOtherTabs} from './followOtherTabs';
import {createOutbox, type Outbox} from './outbox/outbox';
import {createReminders, type Reminders} from './reminders/reminders';
import {createRequest} from './request';
import {startSync, type Sync} from './sync/sync';
import {createUploads, type Uploads} from './uploads/uploads';

/** The app without its screens. It also runs when the system wakes the app in the background. */
export interface Runtime extends Basics {
  outbox: Outbox;
  sync: Sync;
  uploads: Uploads;
  reminders: Reminders;
  /** Resolves once screens can be drawn from what the device stored. */
  ready: Promise<void>;
}

export function createRuntime(dependencies: Dependencies): Runtime {
  const appStore = createAppStore(dependencies.platform.storage);
  const basics = {
    ...dependencies,
    ...appStore,
    request: createRequest(dependencies.api, appStore),
  };
  const outbox = createOutbox(basics);
  const ready = appStore.opened.then(outbox.restore);
  const sync = startSync(basics, outbox);
  followOtherTabs(basics, sync);
  return {
    ...basics,
    outbox,
    sync,
    ready,
    uploads: createUploads(basics, sync),
    reminders: createReminders(basics, sync),
  };
}
