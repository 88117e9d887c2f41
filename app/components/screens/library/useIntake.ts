import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {DeviceFile} from '../../../lib/platform/files';
import {useRuntime} from '../../../lib/services/useRuntime';
import {useWorkspace} from '../../../lib/store/hooks';
import {useToast} from '../../ui';

/** The ways that files come into the Library. */
export interface Intake {
  addFiles(files: DeviceFile[]): void;
  pickFiles(): void;
  openCamera(): void;
  shown: 'camera' | 'cameraDenied' | 'photosDenied' | null;
  close(): void;
}

export function useIntake(onAdded: (uploadIds: string[]) => void): Intake {
  const {t} = useTranslation();
  const {platform, uploads} = useRuntime();
  const workspaceId = useWorkspace().id;
  const toast = useToast();
  const [shown, setShown] = useState<Intake['shown']>(null);

  const addFiles = (files: DeviceFile[]): void =>
    onAdded(uploads.add(workspaceId, files));

  return {
    addFiles,
    pickFiles: () =>
      platform.picker.pick().then(
        result => {
          if (result.outcome === 'picked') {
            addFiles(result.files);
          } else if (result.outcome === 'denied') {
            setShown('photosDenied');
          }
        },
        () => toast({message: t('library.upload.pickFailed')}),
      ),
    openCamera: () =>
      platform.camera?.requestAccess().then(
        access => setShown(access === 'granted' ? 'camera' : 'cameraDenied'),
        () => toast({message: t('library.camera.failed')}),
      ),
    shown,
    close: () => setShown(null),
  };
}
