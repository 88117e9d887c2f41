import {format} from 'date-fns/format';
import {
  useImperativeHandle,
  useRef,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import {AppState} from 'react-native';
import {
  Camera as CameraView,
  useMicrophonePermission,
  usePhotoOutput,
  useVideoOutput,
  type Recorder,
} from 'react-native-vision-camera';
import type {Camera, ViewfinderProps} from '../mediaSources';
import {describeFile} from './files';
import {askFor} from './permissions';

/** A minute at this rate is 60 MB, well inside the limit for a video. */
const BITS_PER_SECOND = 8_000_000;
/** Recorders run a few frames past their limit, which would break ours. */
const OVERRUN_SECONDS = 0.5;

function captureName(extension: string): string {
  return `${format(Date.now(), 'yyyy-MM-dd HH.mm.ss')}.${extension}`;
}

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function Session({
  ref,
  facing,
  mode,
  onReady,
  onError,
  style,
}: ViewfinderProps): ReactElement {
  const inFront = useSyncExternalStore(
    watchAppState,
    () => AppState.currentState !== 'background',
  );
  const photos = usePhotoOutput({containerFormat: 'jpeg'});
  const videos = useVideoOutput({
    enableAudio: useMicrophonePermission().hasPermission,
    fileType: 'mp4',
    targetBitRate: BITS_PER_SECOND,
  });
  const started = useRef<Promise<Recorder> | null>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const {filePath} = await photos.capturePhotoToFile({}, {});
      return describeFile(filePath, captureName('jpg'), 'image/jpeg');
    },
    async record(maxSeconds) {
      const path = await new Promise<string>((resolve, reject) => {
        started.current = videos
          .createRecorder({maxDuration: maxSeconds - OVERRUN_SECONDS})
          .then(async recorder => {
            await recorder.startRecording(resolve, reject);
            return recorder;
          });
        started.current.catch(reject);
      });
      return describeFile(path, captureName('mp4'), 'video/mp4');
    },
    async stopRecording() {
      const recorder = await started.current;
      if (recorder?.isRecording) {
        await recorder.stopRecording();
      }
    },
  }));

  return (
    <CameraView
      style={style}
      device={facing}
      isActive={inFront}
      outputs={[mode === 'photo' ? photos : videos]}
      resizeMode="contain"
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={onReady}
      onError={onError}
    />
  );
}

export const camera: Camera = {
  async requestAccess() {
    if (!(await askFor('camera'))) {
      return 'denied';
    }
    await askFor('microphone');
    return 'granted';
  },
  // A session of its own for each set-up, so that each reports when it is ready.
  Viewfinder: props => <Session key={props.facing + props.mode} {...props} />,
};
