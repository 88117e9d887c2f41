import type {MediaFilter, MediaItem} from '@ninefold/core';
import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TabScreenProps} from '../../../types/navigation';
import {OfflineStrip, SyncNotices} from '../../shared';
import {Screen} from '../../ui';
import {DropTarget} from './DropTarget';
import {IntakeButtons} from './IntakeButtons';
import {LibraryFilters} from './LibraryFilters';
import {MediaGrid} from './MediaGrid';
import {UploadRemarks} from './UploadRemarks';
import {useIntake} from './useIntake';

export function LibraryScreen({
  navigation,
}: TabScreenProps<'Library'>): ReactElement {
  const {t} = useTranslation();
  const [filter, setFilter] = useState<MediaFilter>({});
  const showAll = (): void => setFilter({});
  // A filter could hide a new file the moment that it arrives.
  const intake = useIntake(showAll);
  const open = useCallback(
    ({id}: MediaItem) => navigation.navigate('MediaPreview', {mediaId: id}),
    [navigation],
  );
  return (
    <DropTarget onFiles={intake.addFiles}>
      <Screen
        title={t('library.title')}
        actions={<IntakeButtons intake={intake} />}
        toolbar={<LibraryFilters filter={filter} onChange={setFilter} />}
        notices={
          <>
            <OfflineStrip message={t('library.offline')} />
            <SyncNotices />
            <UploadRemarks />
          </>
        }>
        <MediaGrid
          filter={filter}
          onPressItem={open}
          onShowAll={showAll}
          onUpload={intake.pickFiles}
        />
      </Screen>
    </DropTarget>
  );
}
