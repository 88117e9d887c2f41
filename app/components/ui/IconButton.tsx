import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {colors, radius, touchSize, type ColorName} from '../../styles/theme';
import type {Action} from './Button';
import {Icon, type IconDefinition} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface IconButtonProps
  extends Action, Omit<TouchableProps, 'onPress' | 'children'> {
  icon: IconDefinition;
  color?: ColorName;
  outlined?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  outlined,
  style,
  ...rest
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[
        styles.button,
        outlined && styles.outlined,
        rest.disabled && styles.disabled,
        style,
      ]}
      {...rest}>
      <Icon icon={icon} size={18} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: touchSize,
    height: touchSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  outlined: {
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  disabled: {opacity: 0.35},
});
