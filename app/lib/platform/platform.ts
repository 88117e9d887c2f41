import type {ComponentType} from 'react';
import type {
  Background,
  Clipboard,
  Clock,
  Connection,
  Dragging,
  KeyValueStorage,
  Lifecycle,
  OtherTabs,
} from './device';
import type {Files, Imaging} from './files';
import type {HandOff} from './handOff';
import type {Camera, DropZoneProps, Picker} from './mediaSources';
import type {NetworkSignIn} from './networkSignIn';
import type {Notifications} from './notifications';
import type {VideoPlayerProps, WallInputProps} from './views';

/** Everything that the app asks of a device. What a device lacks is null. */
export interface Platform {
  name: 'ios' | 'android' | 'web';
  storage: KeyValueStorage;
  otherTabs: OtherTabs | null;
  connection: Connection;
  lifecycle: Lifecycle;
  background: Background;
  clock: Clock;
  clipboard: Clipboard;
  dragging: Dragging;
  picker: Picker;
  camera: Camera | null;
  files: Files;
  imaging: Imaging;
  networkSignIn: NetworkSignIn;
  handOff: HandOff;
  notifications: Notifications;
  /** Opens the app's page in the phone's Settings, after a denied permission. */
  openSettings: (() => Promise<void>) | null;
  DropZone: ComponentType<DropZoneProps> | null;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  DateInput: ComponentType<WallInputProps>;
  TimeInput: ComponentType<WallInputProps>;
}
