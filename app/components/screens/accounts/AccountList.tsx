import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {faLink} from '@fortawesome/free-solid-svg-icons/faLink';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useNavigation} from '@react-navigation/native';
import {loadAccounts} from '../../../lib/services/sync/directory';
import {useLoad} from '../../../lib/services/useLoad';
import {useRuntime} from '../../../lib/services/useRuntime';
import {
  selectAccounts,
  selectHasLoadedAccounts,
  selectIsOwner,
} from '../../../lib/store/directory';
import {useAppSelector, useWorkspace} from '../../../lib/store/hooks';
import {space} from '../../../styles/theme';
import {Button, EmptyState, ErrorState, LoadingState} from '../../ui';
import {AccountCard} from './AccountCard';

export function AccountList(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const workspaceId = useWorkspace().id;
  const accounts = useAppSelector(selectAccounts);
  const hasLoaded = useAppSelector(selectHasLoadedAccounts);
  const isOwner = useAppSelector(selectIsOwner);
  const {error, reload} = useLoad(
    useCallback(
      () => loadAccounts(runtime, workspaceId),
      [runtime, workspaceId],
    ),
  );
  const connect = {
    label: t('accounts.connect'),
    onPress: () => navigation.navigate('Connect'),
  };

  if (!hasLoaded) {
    return error ? (
      <ErrorState message={error.message} onRetry={reload} />
    ) : (
      <LoadingState />
    );
  }
  if (accounts.length === 0) {
    return (
      <EmptyState
        icon={faLink}
        title={t('accounts.empty.title')}
        message={t(isOwner ? 'accounts.empty.owner' : 'accounts.empty.member')}
        action={isOwner ? connect : undefined}
      />
    );
  }
  const expiredFirst = [
    ...accounts.filter(({tokenStatus}) => tokenStatus === 'expired'),
    ...accounts.filter(({tokenStatus}) => tokenStatus !== 'expired'),
  ];
  return (
    <View style={styles.list}>
      {expiredFirst.map(account => (
        <AccountCard key={account.id} account={account} />
      ))}
      {isOwner && <Button variant="outline" icon={faPlus} {...connect} />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: space.md},
});
