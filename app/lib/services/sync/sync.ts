import type {LiveEvent} from '@ninefold/core';
import {
  liveEventHeard,
  networkChanged,
  syncStarted,
} from '../../store/connection';
import {selectToken, signedIn, signedOut} from '../../store/session';
import type {Basics} from '../basics';
import type {Outbox} from '../outbox/outbox';
import {endLeftSessions} from '../signOut';
import {
  loadAccounts,
  loadDirectory,
  loadMembers,
  loadWorkspaces,
} from './directory';
import {createLiveUpdates} from './liveUpdates';

export interface Sync {
  /** Sends what waits and reads afresh. Never rejects: what fails is tried at the next sync. */
  run(): Promise<void>;
  /** Adds work to the end of each sync, background ones too. */
  after(step: () => Promise<void>): void;
}

const directoryLoaders = {
  workspace: loadWorkspaces,
  accounts: loadAccounts,
  members: loadMembers,
};

export function startSync(basics: Basics, outbox: Outbox): Sync {
  const {store, platform, listen, opened} = basics;
  const live = createLiveUpdates(basics);
  const steps: (() => Promise<void>)[] = [];

  async function run(): Promise<void> {
    await opened;
    await Promise.allSettled([endLeftSessions(basics)]);
    if (selectToken(store.getState())) {
      store.dispatch(syncStarted());
      await Promise.allSettled([
        loadDirectory(basics),
        outbox.restore().then(outbox.flush),
      ]);
      await Promise.allSettled(steps.map(step => step()));
    }
  }

  async function resume(): Promise<void> {
    await opened;
    live.connect();
    await run();
  }

  async function react(event: LiveEvent): Promise<void> {
    if (event.type === 'ready') {
      await run();
    } else if (event.type === 'changed' && event.subject !== 'feed') {
      await Promise.allSettled([
        directoryLoaders[event.subject](basics, event.workspaceId),
      ]);
    }
  }

  listen({actionCreator: signedIn, effect: resume});
  listen({actionCreator: signedOut, effect: live.disconnect});
  listen({
    actionCreator: liveEventHeard,
    effect: ({payload}) => react(payload),
  });
  platform.lifecycle.onForeground(resume);
  platform.background.onWake(run);
  // This also tells the state at start-up. The server is tried whatever the device believes.
  platform.connection.onChange(isOnline => {
    store.dispatch(networkChanged(isOnline));
    if (!isOnline) {
      live.disconnect();
    }
    void resume();
  });

  return {run, after: step => steps.push(step)};
}
