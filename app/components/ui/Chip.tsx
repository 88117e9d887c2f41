import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {colors, radius, space, touchSize} from '../../styles/theme';
import type {Action} from './Button';
import {Icon, type IconDefinition} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useLayout} from './useLayout';

interface ChipProps extends Action {
  icon?: IconDefinition;
  /** Leave it out for a chip that is a plain button. */
  selected?: boolean;
  /** One of several that can be on together: a checkbox, not a radio button. */
  multiple?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  selected,
  multiple,
  ...rest
}: ChipProps): ReactElement {
  const ink = selected ? 'selected' : 'text';
  const choiceRole = multiple ? 'checkbox' : 'radio';
  return (
    <Touchable
      role={selected === undefined ? 'button' : choiceRole}
      aria-checked={selected}
      onPress={() => onPress()}
      style={styles.target}
      {...rest}>
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon icon={icon} color={ink} />}
        <Text
          variant={selected ? 'label' : 'small'}
          color={ink}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  /** Names the group for screen readers. */
  label: string;
  /** Keeps every chip in view on a phone too. */
  wrap?: boolean;
  children: ReactNode;
}

/** Scrolls to the screen's edges on a phone, and wraps where there is a mouse. */
export function ChipRow({label, wrap, children}: ChipRowProps): ReactElement {
  const wraps = useLayout().wide || wrap;
  const chips = (
    <View
      role="group"
      aria-label={label}
      style={[styles.row, wraps ? styles.wrapped : styles.inset]}>
      {children}
    </View>
  );
  return wraps ? (
    chips
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}>
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: touchSize,
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  chip: {
    minHeight: 36,
    minWidth: touchSize,
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: {
    borderColor: colors.selectedLine,
    backgroundColor: colors.selectedGround,
  },
  label: {flexShrink: 1},
  scroller: {flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg},
  row: {flexDirection: 'row', columnGap: space.sm},
  wrapped: {flexWrap: 'wrap'},
  inset: {paddingHorizontal: space.lg},
});
