import {Animated, Easing, Platform} from 'react-native';
import type {Point} from './geometry';

const GLIDE_MS = 240;

/** `onArrival` is skipped when another motion takes over. */
export function glide(
  value: Animated.Value | Animated.ValueXY,
  toValue: number | Point,
  onArrival?: () => void,
): void {
  Animated.timing(value, {
    toValue,
    duration: GLIDE_MS,
    easing: Easing.out(Easing.back(0.8)),
    useNativeDriver: Platform.OS !== 'web',
  }).start(({finished}) => finished && onArrival?.());
}
