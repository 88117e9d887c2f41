import type {ReactNode, Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {DeviceFile} from './files';

export type PickResult =
  | {outcome: 'picked'; files: DeviceFile[]}
  | {outcome: 'cancelled'}
  | {outcome: 'denied'};

export interface Picker {
  /** Lets the person choose several photos and videos. Call it from a tap. */
  pick(): Promise<PickResult>;
}

export interface ViewfinderHandle {
  takePhoto(): Promise<DeviceFile>;
  /** Resolves with the clip after `stopRecording`, or at `maxSeconds`. */
  record(maxSeconds: number): Promise<DeviceFile>;
  stopRecording(): Promise<void>;
}

/** The live picture alone. The screen draws the shutter and other controls. */
export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  facing: 'back' | 'front';
  mode: 'photo' | 'video';
  onReady(): void;
  onError(error: Error): void;
  style?: StyleProp<ViewStyle>;
}

export interface Camera {
  /** Also asks for the microphone; refusing that only makes clips silent. */
  requestAccess(): Promise<'granted' | 'denied'>;
  Viewfinder(props: ViewfinderProps): ReactNode;
}

/** A view that takes files dropped on it. */
export interface DropZoneProps {
  onFiles(files: DeviceFile[]): void;
  /** Whether files are being held over it. */
  onHoverChange(hovering: boolean): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}
