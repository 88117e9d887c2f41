import {TextInput, View} from 'react-native';
import type {DeviceFile} from '../../../app/lib/platform/files';
import type {
  LocalNotification,
  NotificationAccess,
  NotificationData,
  PlannedNotification,
} from '../../../app/lib/platform/notifications';
import type {Platform} from '../../../app/lib/platform/platform';
import {unsavedSlides} from '../../../app/lib/platform/slideFiles';
import {createTapRelay} from '../../../app/lib/platform/tapRelay';
import type {WallInputProps} from '../../../app/lib/platform/views';

export function deviceFile(name: string, sizeBytes = 1000): DeviceFile {
  const mimeType = name.endsWith('.mp4') ? 'video/mp4' : 'image/jpeg';
  return {location: name, name, mimeType, sizeBytes};
}

/** Set it with `fireEvent.changeText(screen.getByLabelText('Date'), …)`. */
function WallInput({label, value, onChange}: WallInputProps) {
  return (
    <TextInput aria-label={label} value={value ?? ''} onChangeText={onChange} />
  );
}

function subscribeTo<Listener>(listeners: Set<Listener>) {
  return (listener: Listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
}

/**
 * A phone in memory. `device` shows its state and plays the person's part.
 * Hand in an earlier one's `device.stored` to restart the app.
 */
export function createFakePlatform(stored = new Map<string, string>()) {
  const connectionListeners = new Set<(online: boolean) => void>();
  const foregroundListeners = new Set<() => void>();
  const dragCancellers = new Set<() => void>();
  const wakeTasks: (() => Promise<void>)[] = [];
  const taps = createTapRelay();

  const device = {
    stored,
    online: true,
    copied: null as string | null,
    access: {permission: 'granted', exactAlarms: true} as NotificationAccess,
    shown: new Map<string, LocalNotification>(),
    planned: new Map<string, PlannedNotification>(),
    setOnline(online: boolean) {
      device.online = online;
      connectionListeners.forEach(listener => listener(online));
    },
    comeBack: () => foregroundListeners.forEach(listener => listener()),
    cancelDrag: () => dragCancellers.forEach(cancel => cancel()),
    wake: () => Promise.all(wakeTasks.map(task => task())),
    tapNotification: (data: NotificationData) => taps.report(data),
  };

  const platform: Platform = {
    name: 'ios',
    storage: {
      getItem: async key => stored.get(key) ?? null,
      async setItem(key, value) {
        stored.set(key, value);
      },
      async removeItem(key) {
        stored.delete(key);
      },
      getAllKeys: async () => [...stored.keys()],
    },
    connection: {
      onChange(listener) {
        listener(device.online);
        return subscribeTo(connectionListeners)(listener);
      },
    },
    otherTabs: null,
    lifecycle: {onForeground: subscribeTo(foregroundListeners)},
    background: {onWake: task => wakeTasks.push(task)},
    clock: {uses24Hours: () => true},
    clipboard: {
      async copy(text) {
        device.copied = text;
      },
    },
    dragging: {begin: subscribeTo(dragCancellers)},
    picker: {pick: jest.fn(async () => ({outcome: 'cancelled'}) as const)},
    camera: null,
    files: {
      keep: jest.fn(async file => file),
      previewUri: async file => `file:///${file.location}`,
      attach: jest.fn(async (form, field, file) =>
        form.append(field, file.name),
      ),
      discard: jest.fn(async () => {}),
    },
    imaging: {
      shrink: jest.fn(async (photo, sizeBytes) => ({...photo, sizeBytes})),
      poster: jest.fn(async () => deviceFile('poster.jpg')),
      crop: jest.fn(async () => deviceFile('crop.jpg')),
    },
    networkSignIn: {
      pageFor: () => null,
      openInBrowser: jest.fn(async () => {}),
    },
    handOff: {
      fetchAhead: jest.fn(async () => {}),
      forgetFetched: jest.fn(async () => {}),
      save: jest.fn(async request => {
        for (const {id, type} of unsavedSlides(request)) {
          request.onSaved({id, type, uri: `ph://${id}`});
        }
        return 'saved' as const;
      }),
      open: jest.fn(async () => 'opened' as const),
    },
    notifications: {
      access: async () => device.access,
      requestAccess: jest.fn(async () => device.access),
      openSettings: jest.fn(async () => {}),
      show: jest.fn(async notification => {
        device.planned.delete(notification.id);
        device.shown.set(notification.id, notification);
      }),
      async setAhead(planned) {
        const coming = planned.filter(({at}) => at > Date.now());
        device.planned = new Map(coming.map(each => [each.id, each]));
        return [...device.planned.keys()];
      },
      shownIds: async () => [...device.shown.keys()],
      async cancel(id) {
        device.planned.delete(id);
        device.shown.delete(id);
      },
      onTap: taps.onTap,
    },
    openSettings: jest.fn(async () => {}),
    DropZone: null,
    VideoPlayer: ({label}) => <View accessible aria-label={label} />,
    DateInput: WallInput,
    TimeInput: WallInput,
  };

  return {...platform, device};
}

export type FakePlatform = ReturnType<typeof createFakePlatform>;
