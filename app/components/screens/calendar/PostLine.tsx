import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ShownPost} from '../../../lib/store/shownPosts';
import {colors, radius, space, tones, touchSize} from '../../../styles/theme';
import {
  AccountBadge,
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
          <PostThumbnail post={post} size={26} />
          <View style={[styles.mark, {backgroundColor: colors[ground]}]}>
            <Icon icon={icon} size={10} color={ink} />
          </View>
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
            {label}
          </Text>
        </View>
      </View>
      {account && <AccountBadge account={account} compact color={ink} />}
      <WaitingLabel post={post} color={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: touchSize,
    justifyContent: 'center',
    gap: 2,
    padding: space.xs,
    paddingRight: 0,
    borderRadius: radius.control,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: 5},
  mark: {
    position: 'absolute',
    right: -3,
    bottom: -3,
    padding: 2,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  words: {flex: 1},
  plain: {fontWeight: '400'},
});
