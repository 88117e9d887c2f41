import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import type {SocialAccount} from '@ninefold/core';
import {useAppSelector} from '../../../lib/store/hooks';
import {selectPosts} from '../../../lib/store/shownPosts';
import {space} from '../../../styles/theme';
import {accountLabel, useTimeFormat} from '../../shared';
import {Button, Text} from '../../ui';
import {useMayReconnect} from './useMayReconnect';
import {usePostCounts} from './usePostCounts';

interface ReconnectNoticeProps {
  account: SocialAccount;
}

/** What is at stake for an account that has expired, or soon will. */
export function ReconnectNotice({account}: ReconnectNoticeProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const format = useTimeFormat();
  const canReconnect = useMayReconnect(account);
  const {data: {failed, scheduled} = {}, reload} = usePostCounts(account.id);
  // The tab stays open while more posts fail, so it counts again when one changes.
  const heldStatuses = useAppSelector(state =>
    selectPosts(state)
      .filter(post => post.accountId === account.id)
      .map(post => post.status)
      .join(),
  );
  useEffect(reload, [reload, heldStatuses]);
  const endsAt = account.tokenStatus === 'connected' && account.tokenExpiresAt;
  const sentences = endsAt
    ? [t('accounts.trouble.expiresSoon', {time: format.dayAndTime(endsAt)})]
    : [
        failed
          ? t('accounts.trouble.failed', {count: failed})
          : t('accounts.trouble.cannotPublish'),
        scheduled && t('accounts.trouble.scheduled', {count: scheduled}),
      ];

  return (
    <View style={styles.row}>
      <Text
        variant="small"
        color={endsAt ? 'warning' : 'danger'}
        style={styles.words}>
        {[...sentences, !canReconnect && t('accounts.trouble.askOthers')]
          .filter(Boolean)
          .join(' ')}
      </Text>
      {canReconnect && (
        <Button
          label={t('accounts.reconnect')}
          aria-label={t('accounts.reconnectNamed', {
            name: accountLabel(account),
          })}
          variant={endsAt ? 'outline' : 'primary'}
          onPress={() =>
            navigation.navigate('Connect', {accountId: account.id})
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  words: {flex: 1},
});
