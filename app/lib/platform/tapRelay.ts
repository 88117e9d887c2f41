import type {NotificationData, Notifications} from './notifications';

interface TapRelay extends Pick<Notifications, 'onTap'> {
  report(data: NotificationData): void;
}

/** Passes taps on, and holds the latest while nobody is listening yet. */
export function createTapRelay(): TapRelay {
  const listeners = new Set<(data: NotificationData) => void>();
  let unheard: NotificationData | null = null;

  function report(data: NotificationData): void {
    unheard = listeners.size === 0 ? data : null;
    listeners.forEach(listener => listener(data));
  }

  return {
    report,
    onTap(listener) {
      listeners.add(listener);
      if (unheard) {
        report(unheard);
      }
      return () => listeners.delete(listener);
    },
  };
}
