import type {Notification, TimestampTrigger} from '@notifee/react-native';
import type {Notifications} from '../../app/lib/platform/notifications';
import {createFakePlatform} from '../app/support/fakePlatform';
import {systems, type System} from './support/system';

const MINUTE = 60_000;
const [DISMISSED, PRESS] = [0, 1];
const [INEXACT_WHILE_IDLE, EXACT_WHILE_IDLE] = [1, 3];

/** Runs notifee's own JavaScript, with its validation, over a native half. */
function start(system: System, initial: Notification | null = null) {
  const settings = {authorizationStatus: 1, android: {alarm: 1}};
  const waiting = new Map<string, TimestampTrigger>();
  const shown = new Map<string, Notification>();
  const native = {
    ANDROID_API_LEVEL: 36,
    addListener() {},
    removeListeners() {},
    createChannel: jest.fn(async () => {}),
    isChannelBlocked: jest.fn(async () => false),
    openAlarmPermissionSettings: jest.fn(),
    getNotificationSettings: async () => settings,
    requestPermission: async () => settings,
    getInitialNotification: async () => initial && {notification: initial},
    getTriggerNotificationIds: async () => [...waiting.keys()],
    createTriggerNotification: async (
      {id}: Notification,
      at: TimestampTrigger,
    ) => waiting.set(id!, at),
    displayNotification: async (each: Notification) =>
      shown.set(each.id!, each),
    getDisplayedNotifications: async () =>
      [...shown.values()].map(notification => ({notification})),
    cancelTriggerNotification: async (id: string) => waiting.delete(id),
    cancelNotification: async (id: string) => [
      waiting.delete(id),
      shown.delete(id),
    ],
    cancelAllNotificationsWithIds: ([id]: string[], kind: number): unknown =>
      kind === 0
        ? native.cancelNotification(id)
        : native.cancelTriggerNotification(id),
  };

  jest.resetModules();
  const {DeviceEventEmitter, NativeModules, Platform} = require('react-native');
  Platform.OS = system;
  NativeModules.NotifeeApiModule = native;
  const inBackground = jest.spyOn(
    require('@notifee/react-native').default,
    'onBackgroundEvent',
  );
  const notifications: Notifications =
    require('../../app/lib/platform/phone/notifications').createNotifications(
      createFakePlatform().storage,
    );
  const emit = (type: number, notification: Notification) =>
    DeviceEventEmitter.emit('app.notifee.notification-event', {
      type,
      detail: {notification},
    });
  const wake = inBackground.mock.calls[0][0] as (event: unknown) => unknown;
  return {notifications, native, settings, waiting, shown, emit, wake};
}

function reminder(id: string, minutes = 10) {
  const at = Date.now() + minutes * MINUTE;
  return {id, title: 'Time to post', body: '<3 & more', data: {postId: id}, at};
}

describe.each(systems)('on %s', system => {
  test('the nearest 40 reminders are set, and the rest cleared', async () => {
    const {notifications, waiting} = start(system);
    await notifications.setAhead([reminder('deleted'), reminder('p1', 500)]);
    const many = Array.from({length: 60}, (_, n) =>
      reminder(`p${59 - n}`, 59 - n),
    );
    const ids = await notifications.setAhead(many);
    expect(ids).toEqual(Array.from({length: 40}, (_, n) => `p${n + 1}`));
    expect([...waiting.keys()]).toEqual(ids);
    expect(waiting.get('p1')?.timestamp).toBe(many[58].at);
  });

  test('one post makes one notification, whose caption stays text', async () => {
    const {notifications, waiting, shown} = start(system);
    await notifications.setAhead([reminder('a')]);
    await notifications.show(reminder('a'));
    await notifications.show(reminder('a'));
    expect(waiting.size).toBe(0);
    expect(await notifications.shownIds()).toEqual(['a']);
    expect(shown.get('a')?.body).toBe(
      {ios: '<3 & more', android: '&lt;3 &amp; more'}[system],
    );
    await notifications.cancel('a');
    expect(await notifications.shownIds()).toEqual([]);
  });

  test('a tap that started the app arrives once, at a late listener', async () => {
    const {notifications, emit} = start(system, reminder('a'));
    await notifications.access();
    const listener = jest.fn();
    notifications.onTap(listener);
    emit(PRESS, reminder('a'));
    expect(listener.mock.calls).toEqual([[{postId: 'a'}]]);
  });

  test('taps arrive with the app open or in the background', async () => {
    const {notifications, emit, wake} = start(system);
    const listener = jest.fn();
    notifications.onTap(listener);
    emit(DISMISSED, reminder('a'));
    emit(PRESS, reminder('b'));
    await wake({type: PRESS, detail: {notification: reminder('c')}});
    expect(listener.mock.calls).toEqual([[{postId: 'b'}], [{postId: 'c'}]]);
  });

  test('not having asked is told apart from a denial', async () => {
    const {notifications, settings, shown} = start(system);
    settings.authorizationStatus = {ios: -1, android: 0}[system];
    expect((await notifications.access()).permission).toBe('unasked');
    settings.authorizationStatus = 0;
    expect((await notifications.requestAccess()).permission).toBe('denied');
    await notifications.show(reminder('a'));
    expect(shown.size).toBe(0);
  });
});

test('Android falls back to an inexact alarm, and offers the fix', async () => {
  const {notifications, native, settings, waiting} = start('android');
  await notifications.setAhead([reminder('a')]);
  expect(waiting.get('a')?.alarmManager).toEqual({type: EXACT_WHILE_IDLE});

  settings.android.alarm = 0;
  await notifications.setAhead([reminder('a')]);
  expect(waiting.get('a')?.alarmManager).toEqual({type: INEXACT_WHILE_IDLE});
  expect((await notifications.access()).exactAlarms).toBe(false);
  await notifications.openSettings?.('exactAlarms');
  expect(native.openAlarmPermissionSettings).toHaveBeenCalled();
});

test('Android opens the app on a tap, and counts a blocked channel as denied', async () => {
  const {notifications, native, shown} = start('android');
  await notifications.show(reminder('a'));
  expect(native.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({id: 'posts', name: 'Posts and accounts'}),
  );
  expect(shown.get('a')?.android).toMatchObject({
    channelId: 'posts',
    pressAction: {launchActivity: 'default'},
  });
  native.isChannelBlocked.mockResolvedValue(true);
  expect((await notifications.access()).permission).toBe('denied');
});
