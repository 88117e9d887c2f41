import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ShownPost} from '../../../lib/store/shownPosts';
import {colors, radius, space} from '../../../styles/theme';
import {
  AccountBadge,
  PostThumbnail,
  usePostButton,
  WaitingLabel,
} from '../../shared';
import {Text, Touchable} from '../../ui';

interface DraftChipProps {
  post: ShownPost;
}

/** An undated draft on the shelf under a wide grid. */
export function DraftChip({post}: DraftChipProps): ReactElement {
  const {t} = useTranslation();
  const {button, account} = usePostButton(post);
  return (
    <Touchable {...button} style={styles.chip}>
      <PostThumbnail post={post} size={36} />
      <View style={styles.words}>
        <Text variant="small" numberOfLines={1}>
          {post.caption || t('common.noCaption')}
        </Text>
        {account && !post.waiting && <AccountBadge account={account} compact />}
        <WaitingLabel post={post} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    width: 210,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  words: {flex: 1},
});
