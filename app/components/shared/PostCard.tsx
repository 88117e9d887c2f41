import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ShownPost} from '../../lib/store/shownPosts';
import {colors, radius, space} from '../../styles/theme';
import {Text, Touchable} from '../ui';
import {AccountBadge} from './AccountBadge';
import {StatusPill} from './StatusPill';
import {PostThumbnail} from './Thumbnail';
import {usePostButton} from './usePostButton';
import {WaitingLabel} from './WaitingLabel';

interface PostCardProps {
  post: ShownPost;
  /** For a list that does not stand under a day's name. */
  withDay?: boolean;
  /** In place of opening the post. */
  onPress?: () => void;
}

export function PostCard({
  post,
  withDay,
  onPress,
}: PostCardProps): ReactElement {
  const {t} = useTranslation();
  const {button, account, time} = usePostButton(post, withDay);
  return (
    <Touchable
      {...button}
      onPress={onPress ?? button.onPress}
      style={styles.card}>
      <PostThumbnail post={post} size={60} />
      <View style={styles.fill}>
        <View style={styles.top}>
          <Text strong numberOfLines={2} style={styles.fill}>
            {time}
          </Text>
          <StatusPill post={post} />
        </View>
        {account && <AccountBadge account={account} />}
        <Text
          variant="small"
          color={post.caption ? 'text' : 'quiet'}
          numberOfLines={1}>
          {post.caption || t('common.noCaption')}
        </Text>
        <WaitingLabel post={post} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  fill: {flex: 1},
  top: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
});
