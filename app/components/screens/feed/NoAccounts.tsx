import {faTableCells} from '@fortawesome/free-solid-svg-icons/faTableCells';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRuntime} from '../../../lib/services/useRuntime';
import {selectIsOnline} from '../../../lib/store/connection';
import {
  selectHasLoadedAccounts,
  selectIsOwner,
} from '../../../lib/store/directory';
import {useAppSelector} from '../../../lib/store/hooks';
import {EmptyState, ErrorState, LoadingState} from '../../ui';

export function NoAccounts(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {sync} = useRuntime();
  const isLoaded = useAppSelector(selectHasLoadedAccounts);
  const isOnline = useAppSelector(selectIsOnline);
  const isOwner = useAppSelector(selectIsOwner);
  if (!isLoaded) {
    return isOnline ? (
      <LoadingState />
    ) : (
      <ErrorState message={t('sync.unreachable')} onRetry={sync.run} />
    );
  }
  const goToAccounts = {
    label: t('feed.noAccounts.action'),
    onPress: () =>
      navigation.navigate('Tabs', {screen: 'Accounts'}, {pop: true}),
  };
  return (
    <EmptyState
      icon={faTableCells}
      title={t('feed.noAccounts.title')}
      message={t(`feed.noAccounts.${isOwner ? 'message' : 'messageForMember'}`)}
      action={isOwner ? goToAccounts : undefined}
    />
  );
}
