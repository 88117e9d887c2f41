import {faImages} from '@fortawesome/free-solid-svg-icons/faImages';
import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import type {MediaFilter} from '@ninefold/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../../lib/platform/context';
import type {Loading} from '../../../lib/services/useLoad';
import {selectIsOnline} from '../../../lib/store/connection';
import {useAppSelector} from '../../../lib/store/hooks';
import {EmptyState, ErrorState, LoadingState, useLayout} from '../../ui';

interface EmptyLibraryProps {
  loading: Loading;
  filter: MediaFilter;
  onShowAll: () => void;
  onUpload: () => void;
}

export function EmptyLibrary({
  loading,
  filter,
  onShowAll,
  onUpload,
}: EmptyLibraryProps): ReactElement {
  const {t} = useTranslation();
  const {DropZone} = usePlatform();
  const canDrop = useLayout().wide && DropZone !== null;
  const isOnline = useAppSelector(selectIsOnline);
  const isFiltered = Boolean(
    filter.type ?? filter.usage ?? filter.search?.trim(),
  );
  const searchedCache = isFiltered && !isOnline;
  if (loading.isLoading && !searchedCache) {
    return <LoadingState />;
  }
  if (loading.error && !searchedCache) {
    return (
      <ErrorState message={loading.error.message} onRetry={loading.reload} />
    );
  }
  return isFiltered ? (
    <EmptyState
      icon={faMagnifyingGlass}
      title={t('library.noMatch.title')}
      message={t(
        isOnline ? 'library.noMatch.message' : 'library.noMatch.offline',
      )}
      action={{label: t('library.noMatch.action'), onPress: onShowAll}}
    />
  ) : (
    <EmptyState
      icon={faImages}
      title={t('library.empty.title')}
      message={t(
        canDrop ? 'library.empty.messageWithDrop' : 'library.empty.message',
      )}
      action={{label: t('library.empty.action'), onPress: onUpload}}
    />
  );
}
