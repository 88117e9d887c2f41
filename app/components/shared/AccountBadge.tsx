import type {SocialAccount} from '@ninefold/core';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {space, type ColorName} from '../../styles/theme';
import {Text} from '../ui';
import {NetworkIcon} from './NetworkIcon';

interface AccountBadgeProps {
  account: SocialAccount;
  compact?: boolean;
  color?: ColorName;
}

export function AccountBadge({
  account,
  compact,
  color = 'quiet',
}: AccountBadgeProps): ReactElement {
  return (
    <View style={styles.badge}>
      <NetworkIcon
        network={account.network}
        size={compact ? 13 : 15}
        color={color}
      />
      <Text
        variant={compact ? 'tiny' : 'small'}
        color={color}
        numberOfLines={1}
        style={styles.handle}>
        {account.handle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  handle: {flexShrink: 1, fontWeight: '400'},
});
