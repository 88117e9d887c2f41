import type {SocialAccount} from '@ninefold/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../../styles/theme';
import {AccountChips, OfflineStrip, SyncNotices} from '../../shared';
import {Screen, useLayout} from '../../ui';
import {FeedActions} from './FeedActions';
import {FeedGuide} from './FeedGuide';
import {MoveBar} from './MoveBar';
import {NoAccounts} from './NoAccounts';
import {PlannerBody} from './PlannerBody';
import {useFeedAccount} from './useFeedAccount';
import {usePlanner} from './usePlanner';

function FeedAccounts(): ReactElement {
  const {accounts, account, choose} = useFeedAccount();
  return (
    <AccountChips
      accounts={accounts}
      selectedIds={account ? [account.id] : []}
      onPress={choose}
    />
  );
}

// Made once, so that a move does not draw them again.
const accountChips = <FeedAccounts />;
const notices = (
  <>
    <OfflineStrip />
    <SyncNotices />
  </>
);

interface AccountScreenProps {
  account: SocialAccount;
}

function AccountScreen({account}: AccountScreenProps): ReactElement {
  const {t} = useTranslation();
  const {wide} = useLayout();
  const planner = usePlanner(account);
  const withGuide = wide && planner.tiles.length > 0;
  return (
    <Screen
      title={t('feed.title')}
      actions={
        <FeedActions
          account={account}
          reload={planner.reload}
          isPreview={planner.isPreview}
          togglePreview={planner.togglePreview}
        />
      }
      toolbar={
        <View style={styles.toolbar}>
          {accountChips}
          {!wide && <MoveBar planner={planner} />}
        </View>
      }
      notices={notices}>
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
