import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius} from '../../styles/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  /** White, for a bar on a darkened picture. */
  inverse?: boolean;
}

export function ProgressBar({
  progress,
  label,
  inverse,
}: ProgressBarProps): ReactElement {
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, inverse && styles.inverseTrack]}>
      <View
        style={[
          styles.fill,
          inverse && styles.inverseFill,
          {width: `${percent}%`},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.line,
  },
  inverseTrack: {backgroundColor: colors.faint},
  fill: {
    height: '100%',
    borderRadius: radius.round,
    backgroundColor: colors.action,
  },
  inverseFill: {backgroundColor: colors.inverse},
});
