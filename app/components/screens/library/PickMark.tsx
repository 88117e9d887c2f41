import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space, tightTextScale} from '../../../styles/theme';
import {Text} from '../../ui';

interface PickMarkProps {
  /** The tile's place among the slides, or 0 while it is not picked. */
  number: number;
}

export function PickMark({number}: PickMarkProps): ReactElement {
  const isPicked = number > 0;
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.edge,
        isPicked && styles.pickedEdge,
      ]}>
      <View style={[styles.mark, isPicked && styles.pickedMark]}>
        {isPicked && (
          <Text
            variant="label"
            color="inverse"
            maxFontSizeMultiplier={tightTextScale}>
            {number}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: {
    alignItems: 'flex-start',
    padding: space.xs,
    borderWidth: 3,
    borderColor: colors.clear,
    pointerEvents: 'none',
  },
  pickedEdge: {borderColor: colors.action},
  mark: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.inverse,
    backgroundColor: colors.backdrop,
  },
  pickedMark: {backgroundColor: colors.action},
});
