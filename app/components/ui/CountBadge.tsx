import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors, radius, space, tightTextScale} from '../../styles/theme';
import {Text} from './Text';

interface CountBadgeProps {
  count: number;
  urgent?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({
  count,
  urgent,
  style,
}: CountBadgeProps): ReactElement {
  return (
    <View style={[styles.badge, urgent && styles.urgent, style]}>
      <Text
        variant="tiny"
        color="inverse"
        centered
        maxFontSizeMultiplier={tightTextScale}>
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.text,
  },
  urgent: {backgroundColor: colors.urgent},
});
