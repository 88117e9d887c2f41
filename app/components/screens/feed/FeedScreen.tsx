import {faEye} from '@fortawesome/free-solid-svg-icons/faEye';
import {faRotateRight} from '@fortawesome/free-solid-svg-icons/faRotateRight';
import type {SocialAccount} from '@ninefold/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePlatform} from '../../../lib/platform/context';
import {colors, space} from '../../../styles/theme';
import {AccountChips, OfflineStrip, SyncNotices} from '../../shared';
import {Chip, IconButton, Screen, useLayout} from '../../ui';
import {FeedGuide} from './FeedGuide';
import {MoveBar} from './MoveBar';
import {NoAccounts} from './NoAccounts';
import {PlannerBody} from './PlannerBody';
import {useFeedAccount} from './useFeedAccount';
import {usePlanner} from './usePlanner';

interface AccountScreenProps {
  account: SocialAccount;
}

function AccountScreen({account}: AccountScreenProps): ReactElement {
  const {t} = useTranslation();
  const {wide} = useLayout();
  const hasNoPull = usePlatform().name === 'web';
  const {accounts, choose} = useFeedAccount();
  const planner = usePlanner(account);
  const {refresh} = planner;
  const withGuide = wide && planner.tiles.length > 0;
  return (
    <Screen
      title={t('feed.title')}
      actions={
        <View style={styles.actions}>
          {hasNoPull && (
            <IconButton
              icon={faRotateRight}
              color={refresh.isBusy ? 'outline' : 'quiet'}
              aria-busy={refresh.isBusy}
              label={t('feed.refresh')}
              onPress={refresh.run}
            />
          )}
          <Chip
            multiple
            icon={faEye}
            label={t('feed.preview')}
            selected={planner.isPreview}
            onPress={planner.togglePreview}
          />
        </View>
      }
      toolbar={
        <View style={styles.toolbar}>
          <AccountChips
            accounts={accounts}
            selectedIds={[account.id]}
            onPress={choose}
          />
          {!wide && <MoveBar planner={planner} />}
        </View>
      }
      notices={
        <>
          <OfflineStrip />
          <SyncNotices />
        </>
      }>
      <View style={styles.columns}>
        <View style={[styles.profile, withGuide && styles.framed]}>
          {withGuide && (
            <View style={styles.moveBar}>
              <MoveBar planner={planner} />
            </View>
          )}
          <PlannerBody planner={planner} withAddButton={!wide} />
        </View>
        {withGuide && <FeedGuide onAdd={() => planner.setAdding(true)} />}
      </View>
    </Screen>
  );
}

export function FeedScreen(): ReactElement {
  const {t} = useTranslation();
  const {account} = useFeedAccount();
  return account ? (
    <AccountScreen account={account} />
  ) : (
    <Screen title={t('feed.title')} notices={<OfflineStrip />}>
      <NoAccounts />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row'},
  toolbar: {gap: space.xs},
  moveBar: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.card,
  },
  columns: {flex: 1, flexDirection: 'row', justifyContent: 'center'},
  profile: {flex: 1, maxWidth: 560},
  framed: {borderLeftWidth: 1, borderRightWidth: 1, borderColor: colors.line},
});
