import {faCloudArrowUp} from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ShownPost} from '../../lib/store/shownPosts';
import {space, type ColorName} from '../../styles/theme';
import {Icon, Text} from '../ui';

interface WaitingLabelProps {
  post: Pick<ShownPost, 'waiting'>;
  color?: ColorName;
}

export function WaitingLabel({
  post,
  color = 'warning',
}: WaitingLabelProps): ReactElement | null {
  const {t} = useTranslation();
  return post.waiting ? (
    <View style={styles.row}>
      <Icon icon={faCloudArrowUp} size={14} color={color} />
      <Text variant="tiny" color={color} style={styles.words}>
        {t(`common.waiting.${post.waiting}`)}
      </Text>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: space.xs},
  words: {flex: 1},
});
