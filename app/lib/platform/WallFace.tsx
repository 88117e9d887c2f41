import {faCalendarDays} from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/ui/Icon';
import {Text} from '../../components/ui/Text';
import {colors, radius, space} from '../../styles/theme';
import type {WallInputProps} from './views';

export interface WallFaceProps extends WallInputProps {
  kind: 'date' | 'time';
}

const icons = {date: faCalendarDays, time: faClock};

/** How a date or time input looks at rest, on every device. */
export function WallFace({
  kind,
  value,
  text,
  invalid,
  disabled,
}: WallFaceProps): ReactElement {
  const ink = value && !disabled ? 'text' : 'quiet';
  return (
    <View
      aria-hidden
      style={[
        styles.face,
        invalid && styles.invalid,
        disabled && styles.disabled,
      ]}>
      <Icon icon={icons[kind]} color={ink} />
      <Text color={ink} numberOfLines={1} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  invalid: {borderColor: colors.danger},
  disabled: {backgroundColor: colors.well},
  text: {flexShrink: 1, fontWeight: '500'},
});
