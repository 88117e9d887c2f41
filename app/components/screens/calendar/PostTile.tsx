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
      <View style={styles.top}>
        <PostThumbnail post={post} size={44} />
        <Text variant="label" style={styles.time}>
          {time}
        </Text>
      </View>
      {account && <AccountBadge account={account} compact />}
      <View style={styles.top}>
        <Pill {...statusLook(post)} style={styles.status} />
      </View>
      <WaitingLabel post={post} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    gap: space.xs,
    padding: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
  },
  status: {gap: 2, paddingHorizontal: space.xs},
  time: {flexGrow: 1, flexBasis: 38},
});
