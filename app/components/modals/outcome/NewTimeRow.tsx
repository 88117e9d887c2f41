import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {MovedPost} from '@ninefold/core';
import {selectAccount} from '../../../lib/store/directory';
import {useAppSelector} from '../../../lib/store/hooks';
import {space} from '../../../styles/theme';
import {AccountBadge, PostThumbnail, useTimeFormat} from '../../shared';
import {Text} from '../../ui';

interface NewTimeRowProps {
  post: MovedPost;
}

export function NewTimeRow({post}: NewTimeRowProps): ReactElement {
  const {t} = useTranslation();
  const format = useTimeFormat();
  const account = useAppSelector(state => selectAccount(state, post.accountId));
  return (
    <View testID="new-time" style={styles.row}>
      <PostThumbnail post={post} size={56} />
      <View style={styles.words}>
        <Text strong>{format.dayAndTime(post.scheduledAt)}</Text>
        {account && <AccountBadge account={account} />}
        <Text variant="small" color="quiet" numberOfLines={1}>
          {post.caption || t('common.noCaption')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  words: {flex: 1},
});
