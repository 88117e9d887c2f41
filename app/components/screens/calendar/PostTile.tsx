import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ShownPost} from '../../../lib/store/shownPosts';
import {colors, radius, shadows, space} from '../../../styles/theme';
import {
  AccountBadge,
  PostThumbnail,
  statusLook,
  usePostButton,
  WaitingLabel,
} from '../../shared';
import {Pill, Text, Touchable} from '../../ui';

interface PostTileProps {
  post: ShownPost;
}

/** A post in a wide week's time slot. */
export function PostTile({post}: PostTileProps): ReactElement {
  const {button, account, time} = usePostButton(post);
  return (
    <Touchable {...button} style={styles.tile}>
      <PostThumbnail post={post} size={68} style={styles.picture} />
      <View style={styles.words}>
        <Text variant="label">{time}</Text>
        {account && <AccountBadge account={account} compact />}
        <WaitingLabel post={post} />
      </View>
      <Pill {...statusLook(post)} style={styles.status} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  picture: {width: '100%', borderRadius: 0},
  words: {padding: space.xs},
  // From edge to edge, so that the longest status fits the narrowest column.
  status: {gap: 2, paddingLeft: space.xs, paddingRight: 0, borderRadius: 0},
});
