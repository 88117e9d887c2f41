import type {ReactElement} from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import {colors, typography, type ColorName} from '../../styles/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  strong?: boolean;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  strong,
  centered,
  style,
  ...rest
}: TextProps): ReactElement {
  return (
    <NativeText
      style={[
        typography[variant],
        {color: colors[color]},
        strong && styles.strong,
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  strong: {fontWeight: '600'},
  centered: {textAlign: 'center'},
});
