import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius, shadows, space, touchSize} from '../../styles/theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface SegmentedProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
  /** Shares a column's width among the options. In a row, a phone would give them the whole row. */
  fullWidth?: boolean;
}

export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
  fullWidth,
}: SegmentedProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.target, fullWidth && styles.grow]}>
            <View style={[styles.segment, chosen && styles.chosen]}>
              <Text
                variant={chosen ? 'label' : 'small'}
                color={chosen ? 'selected' : 'text'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.well,
  },
  target: {
    minHeight: touchSize,
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  grow: {flexGrow: 1},
  segment: {
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  chosen: {backgroundColor: colors.card, boxShadow: shadows.card},
});
