import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors, radius, space, touchSize} from '../../styles/theme';
import {Icon, type IconDefinition} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

const looks = {
  primary: {ink: 'inverse', ground: 'action', line: 'action'},
  secondary: {ink: 'text', ground: 'card', line: 'outline'},
  outline: {ink: 'action', ground: 'card', line: 'outline'},
  danger: {ink: 'inverse', ground: 'urgent', line: 'urgent'},
  link: {ink: 'action', ground: 'clear', line: 'clear'},
  dangerLink: {ink: 'urgent', ground: 'clear', line: 'clear'},
} as const;

/** What an empty state, a banner or a toast offers to do. */
export interface Action {
  label: string;
  onPress: () => void;
}

export interface ButtonProps
  extends Action, Omit<TouchableProps, 'onPress' | 'children'> {
  variant?: keyof typeof looks;
  icon?: IconDefinition;
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  busy?: boolean;
  /** Takes the rest of its row. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  grow,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const {ink, ground, line} = looks[variant];
  return (
    <Touchable
      aria-busy={busy}
      onPress={busy ? undefined : () => onPress()}
      style={[
        styles.button,
        {backgroundColor: colors[ground], borderColor: colors[line]},
        ground === 'clear' && styles.link,
        grow && styles.grow,
        rest.disabled && styles.disabled,
        style,
      ]}
      {...rest}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon icon={icon} color={ink} />
      )}
      <Text strong centered color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: touchSize,
    minWidth: touchSize,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  link: {paddingHorizontal: space.sm},
  grow: {flexGrow: 1},
  disabled: {opacity: 0.45},
  label: {flexShrink: 1},
});
