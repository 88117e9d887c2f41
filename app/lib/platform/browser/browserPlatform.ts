import AsyncStorage from '@react-native-async-storage/async-storage';
import {createClock} from '../clock';
import type {Platform} from '../platform';
import {
  clipboard,
  connection,
  createDragging,
  lifecycle,
  otherTabs,
} from './device';
import {DropZone} from './DropZone';
import {files} from './files';
import {handOff} from './handOff';
import {imaging} from './imaging';
import {createNotifications} from './notifications';
import {picker} from './picker';
import {VideoPlayer} from './VideoPlayer';
import {DateInput, TimeInput} from './WallInputs';

export function createBrowserPlatform(): Platform {
  return {
    name: 'web',
    storage: AsyncStorage,
    otherTabs,
    connection,
    lifecycle,
    background: {onWake: () => {}},
    clock: createClock(),
    clipboard,
    dragging: createDragging(),
    picker,
    camera: null,
    files,
    imaging,
    networkSignIn: {
      pageFor: () => null,
      openInBrowser: async url => window.location.assign(url),
    },
    handOff,
    notifications: createNotifications(),
    openSettings: null,
    DropZone,
    VideoPlayer,
    DateInput,
    TimeInput,
  };
}
