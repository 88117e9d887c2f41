import {faEye} from '@fortawesome/free-solid-svg-icons/faEye';
import type {SocialAccount} from '@ninefold/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, space} from '../../../styles/theme';
import {IconButton, Text} from '../../ui';
import {AccountSwitch} from './AccountSwitch';
import {MoveBar} from './MoveBar';
import {NoAccounts} from './NoAccounts';
import {PlannerBody} from './PlannerBody';
import {useFeedAccount} from './useFeedAccount';
import {usePlanner} from './usePlanner';

interface AccountPanelProps {
  account: SocialAccount;
}

function AccountPanel({account}: AccountPanelProps): ReactElement {
  const {t} = useTranslation();
  const planner = usePlanner(account);
  return (
    <>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <Text variant="heading" role="heading" aria-level={2}>
            {t('feed.title')}
          </Text>
          <View style={styles.account}>
            <View style={styles.shrinking}>
              <AccountSwitch account={account} />
            </View>
          </View>
          <IconButton
            role="checkbox"
            aria-checked={planner.isPreview}
            icon={faEye}
            color={planner.isPreview ? 'selected' : 'text'}
            label={t('feed.preview')}
            onPress={planner.togglePreview}
            style={planner.isPreview && styles.previewing}
          />
        </View>
        <MoveBar planner={planner} />
      </View>
      <PlannerBody planner={planner} />
    </>
  );
}

/** The planner as a column beside the calendar. */
export function FeedPanel(): ReactElement {
  const {t} = useTranslation();
  const {account} = useFeedAccount();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="region"
      aria-label={t('feed.title')}
      style={[styles.panel, {paddingTop: insets.top}]}>
      {account ? <AccountPanel account={account} /> : <NoAccounts />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {flex: 1, backgroundColor: colors.card},
  header: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  account: {flex: 1, flexDirection: 'row', justifyContent: 'flex-end'},
  shrinking: {flexShrink: 1},
  previewing: {backgroundColor: colors.selectedGround},
});
