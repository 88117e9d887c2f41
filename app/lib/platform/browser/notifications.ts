import type {NotificationAccess, Notifications} from '../notifications';
import {createTapRelay} from '../tapRelay';

function readPermission(): NotificationAccess['permission'] {
  // Android's browsers have the class, but only a service worker may use it.
  if (!('Notification' in window) || navigator.userAgent.includes('Android')) {
    return 'unsupported';
  }
  const {permission} = Notification;
  return permission === 'default' ? 'unasked' : permission;
}

async function access(): Promise<NotificationAccess> {
  return {permission: readPermission(), exactAlarms: true};
}

export function createNotifications(): Notifications {
  const shown = new Map<string, Notification>();
  const taps = createTapRelay();

  function cancel(id: string): void {
    shown.get(id)?.close();
    shown.delete(id);
  }

  return {
    access,
    async requestAccess() {
      if (readPermission() === 'unasked') {
        await Notification.requestPermission();
      }
      return access();
    },
    openSettings: null,

    async show({id, title, body, data}) {
      if (readPermission() !== 'granted') {
        return;
      }
      // The tag makes one notification of those that several tabs show.
      const notification = new Notification(title, {body, tag: id});
      notification.onclick = () => {
        window.focus();
        cancel(id);
        taps.report(data);
      };
      shown.set(id, notification);
    },

    // Nothing can wake a closed page; an open one hears on the live channel.
    setAhead: async () => [],
    shownIds: async () => [...shown.keys()],
    cancel: async id => cancel(id),
    onTap: taps.onTap,
  };
}
