import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius, shadows} from '../../styles/theme';
import {Row} from './Row';

interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so that its label is part of the target. */
export function Toggle({
  label,
  hint,
  value,
  onChange,
  disabled,
}: ToggleProps): ReactElement {
  return (
    <Row
      role="switch"
      aria-checked={value}
      disabled={disabled}
      title={label}
      subtitle={hint}
      onPress={() => onChange(!value)}
      trailing={
        <View
          style={[
            styles.track,
            value && styles.on,
            disabled && styles.disabled,
          ]}>
          <View style={styles.knob} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.faint,
  },
  on: {alignItems: 'flex-end', backgroundColor: colors.action},
  disabled: {opacity: 0.45},
  knob: {
    width: 22,
    height: 22,
    borderRadius: radius.round,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
});
