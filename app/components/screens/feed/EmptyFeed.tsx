import {faTableCells} from '@fortawesome/free-solid-svg-icons/faTableCells';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl, ScrollView, StyleSheet} from 'react-native';
import type {RunningAction} from '../../../lib/services/useAction';
import {EmptyState, ErrorState, LoadingState} from '../../ui';
import type {Planner} from './usePlanner';

interface EmptyFeedProps {
  planner: Planner;
  refresh: RunningAction<[]>;
}

export function EmptyFeed({planner, refresh}: EmptyFeedProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {account, error, planned} = planner;
  if (error) {
    return <ErrorState message={error.message} onRetry={planner.reload} />;
  }
  if (planner.isLoading) {
    return <LoadingState />;
  }
  if (planned.length > 0) {
    return (
      <EmptyState
        icon={faTableCells}
        title={t('feed.emptyPreview.title')}
        message={t('feed.emptyPreview.message')}
        action={{
          label: t('feed.emptyPreview.action'),
          onPress: planner.togglePreview,
        }}
      />
    );
  }
  return (
    <ScrollView
      contentContainerStyle={styles.fill}
      refreshControl={
        <RefreshControl refreshing={refresh.isBusy} onRefresh={refresh.run} />
      }>
      <EmptyState
        icon={faTableCells}
        title={t('feed.empty.title')}
        message={t('feed.empty.message')}
        action={{label: t('feed.add'), onPress: () => planner.setAdding(true)}}
        secondaryAction={{
          label: t('feed.empty.write'),
          onPress: () => navigation.navigate('Editor', {accountId: account.id}),
        }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: {flexGrow: 1},
});
