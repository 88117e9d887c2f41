import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {faCameraRotate} from '@fortawesome/free-solid-svg-icons/faCameraRotate';
import {faCircle} from '@fortawesome/free-solid-svg-icons/faCircle';
import {faStop} from '@fortawesome/free-solid-svg-icons/faStop';
import {networkLimits} from '@ninefold/core';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DeviceFile} from '../../../lib/platform/files';
import type {
  Camera,
  ViewfinderHandle,
  ViewfinderProps,
} from '../../../lib/platform/mediaSources';
import {useAction} from '../../../lib/services/useAction';
import {colors, space} from '../../../styles/theme';
import {
  Banner,
  Button,
  IconButton,
  ModalFrame,
  Pill,
  Segmented,
} from '../../ui';

type SetUp = Pick<ViewfinderProps, 'mode' | 'facing'>;

const modes = ['photo', 'video'] as const;
const {maxSeconds} = networkLimits.photo.video!;

interface CameraModalProps {
  camera: Camera;
  onCapture: (file: DeviceFile) => void;
  onClose: () => void;
}

export function CameraModal({
  camera: {Viewfinder},
  onCapture,
  onClose,
}: CameraModalProps): ReactElement {
  const {t} = useTranslation();
  const viewfinder = useRef<ViewfinderHandle>(null);
  const [{mode, facing}, setSetUp] = useState<SetUp>({
    mode: 'photo',
    facing: 'back',
  });
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>(
    'starting',
  );
  const capture = useAction(async () => {
    const handle = viewfinder.current;
    if (handle) {
      onCapture(
        await (mode === 'photo'
          ? handle.takePhoto()
          : handle.record(maxSeconds)),
      );
      onClose();
    }
  });
  const isRecording = capture.isBusy && mode === 'video' && status === 'ready';

  function change(setUp: SetUp): void {
    if (setUp.mode !== mode || setUp.facing !== facing) {
      setStatus('starting');
      setSetUp(setUp);
    }
  }

  function stop(): void {
    viewfinder.current?.stopRecording().catch(() => setStatus('failed'));
  }

  return (
    <ModalFrame
      title={t('library.camera.title')}
      // Closing in the middle of a recording keeps the clip.
      onClose={isRecording ? stop : onClose}
      scroll={false}
      actions={
        !capture.isBusy && (
          <Segmented
            label={t('library.camera.mode')}
            options={modes.map(value => ({
              value,
              label: t(`library.type.${value}`),
            }))}
            value={mode}
            onChange={value => change({mode: value, facing})}
          />
        )
      }
      notices={
        (status === 'failed' || capture.error) && (
          <Banner flush tone="danger" message={t('library.camera.failed')} />
        )
      }
      footer={
        isRecording ? (
          <Button
            grow
            variant="danger"
            icon={faStop}
            label={t('library.camera.stop')}
            onPress={stop}
          />
        ) : (
          <>
            <IconButton
              outlined
              icon={faCameraRotate}
              label={t('library.camera.flip')}
              disabled={capture.isBusy}
              onPress={() =>
                change({mode, facing: facing === 'back' ? 'front' : 'back'})
              }
            />
            <Button
              grow
              icon={mode === 'photo' ? faCamera : faCircle}
              label={t(
                mode === 'photo'
                  ? 'library.camera.takePhoto'
                  : 'library.camera.record',
              )}
              disabled={status !== 'ready'}
              busy={capture.isBusy}
              onPress={capture.run}
            />
          </>
        )
      }>
      <View style={styles.stage}>
        <Viewfinder
          ref={viewfinder}
          mode={mode}
          facing={facing}
          onReady={() => setStatus('ready')}
          onError={() => setStatus('failed')}
          style={StyleSheet.absoluteFill}
        />
        {isRecording && (
          <Pill
            tone="urgent"
            icon={faCircle}
            label={t('library.camera.recording', {seconds: maxSeconds})}
          />
        )}
      </View>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    padding: space.md,
    backgroundColor: colors.text,
  },
});
