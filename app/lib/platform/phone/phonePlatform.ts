import AsyncStorage from '@react-native-async-storage/async-storage';
import {Linking, Platform as System} from 'react-native';
import {createClock} from '../clock';
import type {Platform} from '../platform';
import {background} from './background';
import {camera} from './camera';
import {clipboard, createConnection, dragging, lifecycle} from './device';
import {files} from './files';
import {saveToGallery} from './gallery';
import {imaging} from './imaging';
import {openNetworkApp} from './networkApps';
import {networkSignIn} from './networkSignIn';
import {createNotifications} from './notifications';
import {picker} from './picker';
import {fetchAhead, forgetFetched} from './slideShelf';
import {VideoPlayer} from './VideoPlayer';
import {DateInput, TimeInput} from './WallInputs';

export function createPhonePlatform(apiUrl: string): Platform {
  return {
    name: System.OS === 'ios' ? 'ios' : 'android',
    storage: AsyncStorage,
    otherTabs: null,
    connection: createConnection(apiUrl),
    lifecycle,
    background,
    clock: createClock(),
    clipboard,
    dragging,
    picker,
    camera,
    files,
    imaging,
    networkSignIn,
    handOff: {
      fetchAhead,
      forgetFetched,
      save: saveToGallery,
      open: openNetworkApp,
    },
    notifications: createNotifications(AsyncStorage),
    openSettings: () => Linking.openSettings(),
    DropZone: null,
    VideoPlayer,
    DateInput,
    TimeInput,
  };
}
