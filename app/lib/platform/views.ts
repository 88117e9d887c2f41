import type {StyleProp, ViewStyle} from 'react-native';

/** Plays with the system's controls, fitted inside the size that `style` gives. */
export interface VideoPlayerProps {
  uri: string;
  posterUri?: string;
  /** For screen readers. */
  label: string;
  /** Starts at once, muted and looping. */
  autoPlay?: boolean;
  onError?(): void;
  style?: StyleProp<ViewStyle>;
}

/**
 * A button that opens the system's date or time picker. Values are wall
 * strings, '2027-01-11' or '18:30', which the device's own zone never touches.
 */
export interface WallInputProps {
  value: string | null;
  onChange(value: string): void;
  /** What the button shows: the formatted value, or a prompt. */
  text: string;
  /** For screen readers, such as "Date". */
  label: string;
  /** Where a phone's picker starts while there is no value. */
  suggestion: string;
  invalid?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}
