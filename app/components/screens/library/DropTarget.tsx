import {faCloudArrowUp} from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePlatform} from '../../../lib/platform/context';
import type {DeviceFile} from '../../../lib/platform/files';
import {colors, radius, space} from '../../../styles/theme';
import {Icon, Text} from '../../ui';

interface DropTargetProps {
  onFiles: (files: DeviceFile[]) => void;
  children: ReactNode;
}

/** Takes dropped files, on a device that can drop them. */
export function DropTarget({onFiles, children}: DropTargetProps): ReactElement {
  const {t} = useTranslation();
  const {DropZone} = usePlatform();
  const [isHovering, setHovering] = useState(false);
  if (!DropZone) {
    return <>{children}</>;
  }
  return (
    <DropZone onFiles={onFiles} onHoverChange={setHovering} style={styles.zone}>
      {children}
      {isHovering && (
        <View style={[StyleSheet.absoluteFill, styles.invitation]}>
          <Icon icon={faCloudArrowUp} size={40} color="selected" />
          <Text variant="heading" color="selected">
            {t('library.upload.drop')}
          </Text>
        </View>
      )}
    </DropZone>
  );
}

const styles = StyleSheet.create({
  zone: {flex: 1},
  invitation: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    margin: space.sm,
    borderRadius: radius.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.action,
    backgroundColor: colors.selectedGround,
    opacity: 0.94,
    pointerEvents: 'none',
  },
});
