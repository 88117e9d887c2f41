import {
  hasComeDue,
  HOUR_MS,
  notificationIdOf,
  type PushMessage,
} from '@ninefold/core';
import type {LocalNotification} from '../../platform/notifications';
import {selectDuties, type Duty} from '../../store/duties';
import {messageTold, remindersPlanned} from '../../store/reminders';
import type {Basics} from '../basics';

/** By then an exact alarm has fired, even if the person has swiped it away since. */
const ALARM_LAG_MS = 5000;
/** A reminder that this device missed for longer is left to the strip and the e-mail. */
const CATCH_UP_MS = HOUR_MS;

/** The device's notifications. Its calls must not overlap. */
export interface Tray {
  /** Shows a message unless another route has. True if the system would not let it be seen. */
  tell(message: PushMessage): Promise<boolean>;
  /** Sets the coming reminders ahead, and shows any that were missed. */
  plan(): Promise<void>;
  /** Of these notifications, takes away the reminders whose posts do not wait now. */
  clearStale(ids: string[]): Promise<void>;
}

function toNotification(message: PushMessage): LocalNotification {
  const {title, body, ...data} = message;
  return {id: notificationIdOf(message), title, body, data};
}

/** The server's word that it is due outweighs a slow clock here. */
function isDue({post, reminder}: Duty, now: number): boolean {
  return (
    (post.status === 'notified' && !post.snoozedUntil) ||
    hasComeDue(reminder.at, now)
  );
}

export function createTray({store, platform: {notifications}}: Basics): Tray {
  const isOn = (): boolean => {
    const {session, reminders} = store.getState();
    return session.token !== null && reminders.isPushOn;
  };

  async function hasFiredHere(id: string, at: string): Promise<boolean> {
    if (store.getState().reminders.planned[id] !== at) {
      return false;
    }
    const {exactAlarms} = await notifications.access();
    return (
      (exactAlarms && hasComeDue(at, Date.now() - ALARM_LAG_MS)) ||
      (await notifications.shownIds()).includes(id)
    );
  }

  async function tell(message: PushMessage): Promise<boolean> {
    const id = notificationIdOf(message);
    const told = store.getState().reminders.told[id];
    if (!isOn() || (told && told.at >= message.at)) {
      return false;
    }
    if (!(await hasFiredHere(id, message.at))) {
      await notifications.show(toNotification(message));
    }
    store.dispatch(messageTold(message));
    return (await notifications.access()).permission !== 'granted';
  }

  function isOwed(duty: Duty, now: number): boolean {
    const {post, reminder} = duty;
    const wasSet = store.getState().reminders.planned[post.id] === reminder.at;
    return (
      (wasSet || post.status === 'notified') &&
      isDue(duty, now) &&
      !hasComeDue(reminder.at, now - CATCH_UP_MS)
    );
  }

  async function plan(): Promise<void> {
    const now = Date.now();
    const mine = selectDuties(store.getState()).filter(
      ({isApprover, post}) => isOn() && isApprover && !post.claimedBy,
    );
    const owed = mine.filter(duty => isOwed(duty, now));
    // First, since setting ahead cancels an inexact alarm that is running late.
    if (
      owed.length > 0 &&
      (await notifications.access()).permission === 'granted'
    ) {
      for (const {reminder} of owed) {
        await tell(reminder);
      }
    }
    const coming = mine
      .filter(duty => !isDue(duty, now))
      .map(({reminder}) => reminder);
    const setIds = await notifications.setAhead(
      coming.map(each => ({...toNotification(each), at: Date.parse(each.at)})),
    );
    const planned = coming
      .map(each => [notificationIdOf(each), each.at] as const)
      .filter(([id]) => setIds.includes(id));
    store.dispatch(remindersPlanned(Object.fromEntries(planned)));
  }

  function isStale(id: string): boolean {
    const state = store.getState();
    const {kind = 'reminder'} = state.reminders.told[id] ?? {};
    if (!isOn() || kind !== 'reminder') {
      return !isOn();
    }
    const duty = selectDuties(state).find(({post}) => post.id === id);
    return !duty || !isDue(duty, Date.now());
  }

  async function clearStale(ids: string[]): Promise<void> {
    await Promise.all(ids.filter(isStale).map(id => notifications.cancel(id)));
  }

  return {tell, plan, clearStale};
}
