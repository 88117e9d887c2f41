import SystemClipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import {AppState, BackHandler} from 'react-native';
import type {Clipboard, Connection, Dragging, Lifecycle} from '../device';

export function createConnection(apiUrl: string): Connection {
  NetInfo.configure({
    // The library's own check calls a Google address.
    reachabilityUrl: `${apiUrl}/healthz`,
    // Any answer will do: a server whose worker is down still takes writes.
    reachabilityTest: async () => true,
    useNativeReachability: false,
  });
  return {
    onChange(listener) {
      let told: boolean | undefined;
      return NetInfo.addEventListener(({isConnected, isInternetReachable}) => {
        // Both are null until they are known.
        const online = isConnected !== false && isInternetReachable !== false;
        if (online !== told) {
          told = online;
          listener(online);
        }
      });
    },
  };
}

export const lifecycle: Lifecycle = {
  onForeground(listener) {
    // iOS is only "inactive" under a permission prompt, which is not leaving.
    let away = AppState.currentState === 'background';
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') {
        away = true;
      } else if (state === 'active' && away) {
        away = false;
        listener();
      }
    });
    return () => subscription.remove();
  },
};

export const clipboard: Clipboard = {
  copy: async text => SystemClipboard.setString(text),
};

// An active gesture already holds the list still on a phone.
export const dragging: Dragging = {
  begin(onCancel) {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onCancel();
      return true;
    });
    return () => back.remove();
  },
};
