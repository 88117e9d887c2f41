import {Platform} from 'react-native';

export const systems = ['ios', 'android'] as const;
export type System = (typeof systems)[number];

export function runOn(system: System, version = 36) {
  Object.defineProperties(Platform, {
    OS: {value: system, configurable: true},
    Version: {value: version, configurable: true},
  });
}
