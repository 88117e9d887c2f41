import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {faImages} from '@fortawesome/free-solid-svg-icons/faImages';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../../lib/platform/context';
import {ModalFrame, PermissionExplainer} from '../../ui';

const icons = {photos: faImages, camera: faCamera};

interface AccessExplainerProps {
  subject: keyof typeof icons;
  onClose: () => void;
}

export function AccessExplainer({
  subject,
  onClose,
}: AccessExplainerProps): ReactElement {
  const {t} = useTranslation();
  const {openSettings} = usePlatform();
  return (
    <ModalFrame title={t(`library.access.${subject}.name`)} onClose={onClose}>
      <PermissionExplainer
        icon={icons[subject]}
        title={t(`library.access.${subject}.title`)}
        message={t(`library.access.${subject}.message`)}
        onOpenSettings={
          openSettings ? () => openSettings().then(onClose) : undefined
        }
        onDismiss={onClose}
      />
    </ModalFrame>
  );
}
