// The only import of notifee, so that moving to its fork is a one-line change.
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import {i18n} from '../../../locales';
import {colors} from '../../../styles/theme';
import type {KeyValueStorage} from '../device';
import type {
  LocalNotification,
  NotificationAccess,
  Notifications,
  PlannedNotification,
} from '../notifications';
import {createTapRelay} from '../tapRelay';

const CHANNEL_ID = 'posts';
const ASKED_KEY = 'notifications-asked';
/** Android holds 50 waiting notifications, and iOS 64. */
const MOST_AHEAD = 40;
/** A time in the past throws, and iOS counts whole seconds. */
const LEAST_LEAD_MS = 1000;
const SAME_TAP_MS = 3000;

async function toNotifee(local: LocalNotification): Promise<Notification> {
  const {id, title, body, data} = local;
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: i18n.t('device.notificationChannel'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    title: asPlainText(title),
    body: asPlainText(body),
    data,
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: colors.action,
      pressAction: {id: 'default'},
    },
    ios: {sound: 'default'},
  };
}

/** Android reads a notification's text as HTML. */
function asPlainText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

async function hasExactAlarms(): Promise<boolean> {
  const {android} = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function setAhead(planned: PlannedNotification[]): Promise<string[]> {
  // Without the permission, an exact alarm is dropped with no error.
  const type = (await hasExactAlarms())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  const waiting = await notifee.getTriggerNotificationIds();
  const nearest = planned
    .filter(({at}) => at > Date.now() + LEAST_LEAD_MS)
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_AHEAD);
  const ids = nearest.map(({id}) => id);
  const unwanted = waiting.filter(id => !ids.includes(id));
  await Promise.all(unwanted.map(id => notifee.cancelTriggerNotification(id)));
  for (const notification of nearest) {
    await notifee.createTriggerNotification(await toNotifee(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: notification.at,
      alarmManager: {type},
    });
  }
  return ids;
}

function listenForTaps(): Notifications['onTap'] {
  const taps = createTapRelay();
  let last: {id?: string; at: number} = {at: 0};

  // A tap that starts the app arrives both as an event and as the initial one.
  function report({id, data = {}}: Notification): void {
    if (id !== last.id || Date.now() - last.at > SAME_TAP_MS) {
      last = {id, at: Date.now()};
      const texts = Object.entries(data).map(([key, value]) => [
        key,
        `${value}`,
      ]);
      taps.report(Object.fromEntries(texts));
    }
  }

  async function onEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS && detail.notification) {
      report(detail.notification);
    }
  }

  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
  void notifee
    .getInitialNotification()
    .then(initial => initial && report(initial.notification));
  return taps.onTap;
}

export function createNotifications(storage: KeyValueStorage): Notifications {
  async function readPermission(): Promise<NotificationAccess['permission']> {
    const {authorizationStatus} = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
      return (await notifee.isChannelBlocked(CHANNEL_ID))
        ? 'denied'
        : 'granted';
    }
    // Android says "denied" before it has ever asked.
    const unasked =
      Platform.OS === 'android'
        ? (await storage.getItem(ASKED_KEY)) === null
        : authorizationStatus === AuthorizationStatus.NOT_DETERMINED;
    return unasked ? 'unasked' : 'denied';
  }

  const access = async (): Promise<NotificationAccess> => ({
    permission: await readPermission(),
    exactAlarms: await hasExactAlarms(),
  });

  return {
    access,
    async requestAccess() {
      await notifee.requestPermission();
      await storage.setItem(ASKED_KEY, 'yes');
      return access();
    },
    openSettings(part) {
      if (Platform.OS === 'ios') {
        return Linking.openSettings();
      }
      return part === 'exactAlarms'
        ? notifee.openAlarmPermissionSettings()
        : notifee.openNotificationSettings();
    },
    async show(notification) {
      await notifee.cancelTriggerNotification(notification.id);
      // iOS rejects where Android would show nothing.
      if ((await readPermission()) === 'granted') {
        await notifee.displayNotification(await toNotifee(notification));
      }
    },
    setAhead: async planned =>
      setAhead((await readPermission()) === 'granted' ? planned : []),
    async shownIds() {
      const shown = await notifee.getDisplayedNotifications();
      return shown.flatMap(({notification}) => notification.id ?? []);
    },
    cancel: id => notifee.cancelNotification(id),
    onTap: listenForTaps(),
  };
}
