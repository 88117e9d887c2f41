import {faCloudArrowUp} from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {useRuntime} from '../../../lib/services/useRuntime';
import type {PendingUpload} from '../../../lib/store/uploads';
import {colors, space} from '../../../styles/theme';
import {Icon, IconButton, ProgressBar, Text} from '../../ui';
import {PickMark} from './PickMark';
import {tileStyles} from './tileStyles';

interface UploadTileProps {
  upload: PendingUpload;
  /** The place among the slides that is held for it. */
  pickNumber?: number;
}

/** Never a button: an upload can be neither opened nor posted until it has arrived. */
export function UploadTile({
  upload,
  pickNumber,
}: UploadTileProps): ReactElement {
  const {t} = useTranslation();
  const {uploads} = useRuntime();
  const {id, stage, progress, previewUri, label} = upload;
  const {name} = upload.file;
  return (
    // Flattened on a phone, the cell would lie over its picture and take Cancel's taps.
    <View collapsable={false} testID={`upload-${name}`} style={tileStyles.cell}>
      <View style={tileStyles.picture}>
        {previewUri !== undefined && (
          <Image
            aria-hidden
            source={{uri: previewUri}}
            resizeMethod="resize"
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={styles.scrim}>
          {stage === 'waiting' ? (
            <>
              <Icon icon={faCloudArrowUp} size={20} color="inverse" />
              <Text
                variant="label"
                color="inverse"
                centered
                maxFontSizeMultiplier={1.2}>
                {t('common.waitingForConnection')}
              </Text>
            </>
          ) : (
            <>
              <Text variant="label" color="inverse">
                {t('library.upload.percent', {
                  percent: Math.floor(progress * 100),
                })}
              </Text>
              <ProgressBar
                inverse
                progress={progress}
                label={t('library.upload.progress', {name})}
              />
            </>
          )}
          <Text
            variant="tiny"
            color="inverse"
            centered
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.label}>
            {label}
          </Text>
        </View>
        {pickNumber ? <PickMark number={pickNumber} /> : null}
        {progress < 1 && (
          <IconButton
            icon={faXmark}
            color="inverse"
            label={t('library.upload.cancel', {name})}
            onPress={() => uploads.cancel(id)}
            style={styles.cancel}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    backgroundColor: colors.scrim,
  },
  label: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: space.sm,
  },
  cancel: {position: 'absolute', top: 0, right: 0},
});
