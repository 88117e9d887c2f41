import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {
  colors,
  radius,
  space,
  tightTextScale,
  tones,
  type Tone,
} from '../../styles/theme';
import {Icon, type IconDefinition} from './Icon';
import {Text} from './Text';

interface PillProps {
  label: string;
  icon?: IconDefinition;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function Pill({
  label,
  icon,
  tone = 'neutral',
  style,
}: PillProps): ReactElement {
  const {ink, ground} = tones[tone];
  return (
    <View style={[styles.pill, {backgroundColor: colors[ground]}, style]}>
      {icon && <Icon icon={icon} size={11} color={ink} />}
      <Text
        variant="tiny"
        color={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={tightTextScale}
        style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
  label: {flexShrink: 1},
});
