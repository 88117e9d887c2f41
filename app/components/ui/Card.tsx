import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {colors, radius, space} from '../../styles/theme';

interface CardProps extends ViewProps {
  /** For a card of rows, which bring their own height. */
  list?: boolean;
}

export function Card({list, style, ...rest}: CardProps): ReactElement {
  return (
    <View style={[styles.card, !list && styles.spaced, style]} {...rest} />
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  spaced: {gap: space.md, paddingVertical: space.md},
  divider: {height: 1, backgroundColor: colors.line},
});
