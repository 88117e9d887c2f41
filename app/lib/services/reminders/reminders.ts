import {isAnyOf} from '@reduxjs/toolkit';
import {fromNow, notificationIdOf, type PushMessage} from '@ninefold/core';
import {i18n} from '../../../locales';
import {liveEventHeard} from '../../store/connection';
import {selectDuties, type Duty} from '../../store/duties';
import {accessRead, messageTold, pushToggled} from '../../store/reminders';
import {signedOut} from '../../store/session';
import type {Basics} from '../basics';
import {loadPost} from '../posts/loadPosts';
import type {Sync} from '../sync/sync';
import {createTurns} from './inTurn';
import {dueWithinADay, fetchMediaAhead, loadDuties} from './loadDuties';
import {createRegistration} from './registration';
import {createTray} from './tray';

/** `local` where there is no push service or no gateway. */
export type TestResult = 'pushed' | 'local' | 'failed';

export interface Reminders {
  /** Hears the messages that the system will not show, so that an open app can, and each `clear`. */
  onUnshown(listener: (message: PushMessage) => void): () => void;
  /** The person is looking at the post, so its reminder has done its job. */
  dismiss(reminder: PushMessage): void;
  /** Call it from a tap. */
  askForAccess(): Promise<void>;
  sendTest(): Promise<TestResult>;
}

const factsOf = ({reminder, isApprover, post}: Duty): string =>
  JSON.stringify([reminder, isApprover, post.mediaIds]);

function without(duties: Duty[], others: Duty[]): Duty[] {
  const same = new Set(others);
  return duties.filter(duty => !same.has(duty));
}

function notAmong(duties: Duty[], others: Duty[]): string[] {
  const known = new Set(others.map(factsOf));
  return duties
    .filter(duty => !known.has(factsOf(duty)))
    .map(({post}) => post.id);
}

/** Brings pushes, live alerts and the phone's own alarms together. What fails here is put right at the next sync. */
export function createReminders(basics: Basics, sync: Sync): Reminders {
  const {store, listen, push, request, platform} = basics;
  const {notifications} = platform;
  const tray = createTray(basics);
  const inTurn = createTurns(basics.opened);
  const register = createRegistration(basics);
  const listeners = new Set<(message: PushMessage) => void>();

  const hear = (message: PushMessage): Promise<void> =>
    inTurn(async () => {
      if (message.kind === 'clear') {
        // Cancelling also takes the alarm of a snooze, which planning sets again.
        await notifications.cancel(notificationIdOf(message));
        store.dispatch(messageTold({...message, kind: 'reminder'}));
        await tray.plan();
      }
      if (message.kind === 'clear' || (await tray.tell(message))) {
        listeners.forEach(listener => listener(message));
      }
    });

  const tidy = (isSuspect: (id: string) => boolean): Promise<void> =>
    inTurn(async () => {
      await tray.clearStale((await notifications.shownIds()).filter(isSuspect));
      await tray.plan();
    });

  async function refresh(): Promise<void> {
    store.dispatch(accessRead(await notifications.access()));
    // A notification may be newer than the cache, so only a later read can show it stale.
    const shownBefore = await notifications.shownIds();
    const [{status}] = await Promise.allSettled([loadDuties(basics)]);
    await tidy(id => status === 'fulfilled' && shownBefore.includes(id));
    await fetchMediaAhead(basics, dueWithinADay(basics));
  }

  async function follow(before: Duty[], after: Duty[]): Promise<void> {
    const gone = without(before, after);
    const come = without(after, before);
    const outdatedIds = notAmong(gone, come);
    const newIds = notAmong(come, gone);
    if (outdatedIds.length + newIds.length === 0) {
      return;
    }
    await tidy(id => outdatedIds.includes(id));
    const soon = dueWithinADay(basics).filter(({post}) =>
      newIds.includes(post.id),
    );
    if (soon.length > 0) {
      await fetchMediaAhead(basics, soon);
    }
  }

  sync.after(refresh);
  sync.after(register);
  listen({
    predicate: (_, state, before) =>
      selectDuties(state) !== selectDuties(before),
    async effect(_, {getState, getOriginalState}) {
      await Promise.allSettled([
        follow(selectDuties(getOriginalState()), selectDuties(getState())),
      ]);
    },
  });
  listen({
    matcher: isAnyOf(pushToggled, signedOut),
    async effect() {
      await Promise.allSettled([tidy(() => true), register()]);
    },
  });
  listen({
    actionCreator: signedOut,
    async effect() {
      await Promise.allSettled([platform.handOff.forgetFetched()]);
    },
  });
  listen({
    actionCreator: liveEventHeard,
    async effect({payload}) {
      if (payload.type === 'alert') {
        await Promise.allSettled([hear(payload.message)]);
      }
    },
  });
  push?.onMessage(async message => {
    await Promise.allSettled([hear(message)]);
    // A push may be all that an app in the background hears of the post.
    if (message.postId && store.getState().session.token) {
      await Promise.allSettled([loadPost(basics, message.postId)]);
    }
  });

  return {
    onUnshown(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    dismiss(reminder) {
      void Promise.allSettled([hear({...reminder, kind: 'clear'})]);
    },
    async askForAccess() {
      store.dispatch(accessRead(await notifications.requestAccess()));
      await Promise.allSettled([inTurn(tray.plan), register()]);
    },
    async sendTest() {
      if (push) {
        await register({afresh: true});
        const {outcome} = await request('sendTestPush', {});
        if (outcome !== 'noGateway') {
          return outcome === 'sent' ? 'pushed' : 'failed';
        }
      }
      const words = i18n.t('manual.settings.localTest', {returnObjects: true});
      await hear({kind: 'test', at: fromNow(), ...words});
      return 'local';
    },
  };
}
