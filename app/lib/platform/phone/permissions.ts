import {Platform} from 'react-native';
import {
  PERMISSIONS,
  RESULTS,
  request,
  type Permission,
} from 'react-native-permissions';

type Need = 'pick' | 'save' | 'camera' | 'microphone';

const ANDROID_10 = 29;

function permissionsByNeed(): Record<Need, Permission | null> {
  const {ANDROID, IOS} = PERMISSIONS;
  if (Platform.OS === 'android') {
    return {
      pick: null,
      save:
        Platform.Version < ANDROID_10 ? ANDROID.WRITE_EXTERNAL_STORAGE : null,
      camera: ANDROID.CAMERA,
      microphone: ANDROID.RECORD_AUDIO,
    };
  }
  return {
    pick: IOS.PHOTO_LIBRARY,
    // Add-only access is too little: camera-roll reads back what it saved.
    save: IOS.PHOTO_LIBRARY,
    camera: IOS.CAMERA,
    microphone: IOS.MICROPHONE,
  };
}

/** Prompts only if this phone needs a permission and has not been told yet. */
export async function askFor(need: Need): Promise<boolean> {
  const permission = permissionsByNeed()[need];
  const status = permission ? await request(permission) : RESULTS.GRANTED;
  return status === RESULTS.GRANTED || status === RESULTS.LIMITED;
}
