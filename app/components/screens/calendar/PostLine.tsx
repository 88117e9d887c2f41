import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ShownPost} from '../../../lib/store/shownPosts';
import {colors, radius, space, tones, touchSize} from '../../../styles/theme';
import {
  NetworkIcon,
  PostThumbnail,
  statusLook,
  usePostButton,
  WaitingLabel,
} from '../../shared';
import {Icon, Text, Touchable} from '../../ui';

interface PostLineProps {
  post: ShownPost;
}

/** A post in a wide month's day. */
export function PostLine({post}: PostLineProps): ReactElement {
  const {button, account, time} = usePostButton(post);
  const {label, icon, tone} = statusLook(post);
  const {ink, ground} = tones[tone];
  return (
    <Touchable
      {...button}
      style={[styles.line, {backgroundColor: colors[ground]}]}>
      <View style={styles.row}>
        <View>
          <PostThumbnail post={post} size={32} />
          {account && (
            <View style={styles.network}>
              <NetworkIcon network={account.network} size={12} color="text" />
            </View>
          )}
        </View>
        <View style={styles.words}>
          <Text variant="tiny" color={ink} numberOfLines={1}>
            {time}
          </Text>
          <Text
            variant="tiny"
            color={ink}
            numberOfLines={1}
            style={styles.plain}>
            {account?.handle}
          </Text>
          <View style={styles.status}>
            <Icon icon={icon} size={10} color={ink} />
            <Text
              variant="tiny"
              color={ink}
              numberOfLines={1}
              style={styles.plain}>
              {label}
            </Text>
          </View>
        </View>
      </View>
      <WaitingLabel post={post} color={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: touchSize,
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xs,
    borderRadius: radius.control,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: 6},
  network: {
    position: 'absolute',
    right: -3,
    bottom: -3,
    padding: 2,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  words: {flex: 1},
  plain: {flexShrink: 1, fontWeight: '400'},
  status: {flexDirection: 'row', alignItems: 'center', gap: 2},
});
