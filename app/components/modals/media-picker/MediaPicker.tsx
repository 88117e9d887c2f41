import type {MediaFilter} from '@ninefold/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../../styles/theme';
import {DropTarget} from '../../screens/library/DropTarget';
import {IntakeButtons} from '../../screens/library/IntakeButtons';
import {LibraryFilters} from '../../screens/library/LibraryFilters';
import {MediaGrid} from '../../screens/library/MediaGrid';
import {UploadRemarks} from '../../screens/library/UploadRemarks';
import {useIntake} from '../../screens/library/useIntake';
import {OfflineStrip} from '../../shared';
import {Button, ModalFrame, Text} from '../../ui';
import {usePicks} from './usePicks';

interface MediaPickerProps {
  selectedIds: string[];
  /** Gives the slides in order. Never an upload that has not arrived. */
  onDone: (mediaIds: string[]) => void;
  onClose: () => void;
}

export function MediaPicker({
  selectedIds,
  onDone,
  onClose,
}: MediaPickerProps): ReactElement {
  const {t} = useTranslation();
  const [filter, setFilter] = useState<MediaFilter>({});
  const {tileIds, mediaIds, toggle, addUploads} = usePicks(selectedIds);
  const intake = useIntake(uploadIds => {
    addUploads(uploadIds);
    setFilter({});
  });
  const pending = tileIds.length - mediaIds.length;
  const finish = (): void => onDone(mediaIds);
  return (
    <ModalFrame
      title={t('library.picker.title')}
      subtitle={t('library.picker.hint')}
      onClose={onClose}
      scroll={false}
      width={820}
      actions={
        <View style={styles.actions}>
          <IntakeButtons intake={intake} variant="outline" />
        </View>
      }
      footer={
        <>
          <Text
            role="status"
            variant="small"
            color="quiet"
            style={styles.tally}>
            {pending > 0
              ? t('library.picker.pending', {count: pending})
              : t('library.picker.picked', {count: mediaIds.length})}
          </Text>
          {pending > 0 && (
            <Button
              variant="link"
              label={t('library.picker.leaveOut')}
              onPress={finish}
            />
          )}
          <Button
            label={t('common.done')}
            disabled={pending > 0}
            onPress={finish}
            style={pending === 0 && styles.done}
          />
        </>
      }>
      <DropTarget onFiles={intake.addFiles}>
        <View style={styles.toolbar}>
          <LibraryFilters filter={filter} onChange={setFilter} />
        </View>
        <OfflineStrip message={t('library.offline')} />
        <UploadRemarks />
        <MediaGrid
          filter={filter}
          picks={tileIds}
          onPressItem={({id}) => toggle(id)}
          onShowAll={() => setFilter({})}
          onUpload={intake.pickFiles}
        />
      </DropTarget>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', gap: space.sm},
  toolbar: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.card,
  },
  tally: {flex: 1},
  done: {minWidth: 160},
});
