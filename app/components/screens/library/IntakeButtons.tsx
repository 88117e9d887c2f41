import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../../lib/platform/context';
import {CameraModal} from '../../modals/camera/CameraModal';
import {Button, IconButton, type ButtonProps} from '../../ui';
import {AccessExplainer} from './AccessExplainer';
import type {Intake} from './useIntake';

interface IntakeButtonsProps {
  intake: Intake;
  variant?: ButtonProps['variant'];
}

export function IntakeButtons({
  intake,
  variant,
}: IntakeButtonsProps): ReactElement {
  const {t} = useTranslation();
  const {camera} = usePlatform();
  const {shown, close} = intake;
  return (
    <>
      {camera && (
        <IconButton
          outlined
          icon={faCamera}
          label={t('library.camera.title')}
          onPress={intake.openCamera}
        />
      )}
      <Button
        variant={variant}
        icon={faArrowUpFromBracket}
        label={t('library.upload.action')}
        onPress={intake.pickFiles}
      />
      {camera && shown === 'camera' && (
        <CameraModal
          camera={camera}
          onCapture={file => intake.addFiles([file])}
          onClose={close}
        />
      )}
      {shown === 'cameraDenied' && (
        <AccessExplainer subject="camera" onClose={close} />
      )}
      {shown === 'photosDenied' && (
        <AccessExplainer subject="photos" onClose={close} />
      )}
    </>
  );
}
