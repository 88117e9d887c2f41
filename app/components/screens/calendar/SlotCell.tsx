import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {formatDay} from '../../../lib/helpers/timeFormat';
import {colors, space} from '../../../styles/theme';
import {useTimeFormat} from '../../shared';
import {Icon} from '../../ui';
import {usePlan} from './plan';
import {isOver} from './slots';

interface SlotCellProps {
  day: string;
  /** Left out for a whole day. */
  slot?: string;
  /** Shows the plus at all times, where no pointer hovers to reveal it. */
  inviting?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A day or a time slot. The ground behind its posts starts a new one, unless it is past. */
export function SlotCell({
  day,
  slot,
  inviting,
  style,
  children,
}: SlotCellProps): ReactElement {
  const {t} = useTranslation();
  const format = useTimeFormat();
  const {now, create} = usePlan();
  const [hovered, setHovered] = useState(false);
  const past = slot ? isOver(day, slot, now) : day < now.day;
  const dayName = formatDay(day, 'long');

  return (
    <View
      testID={slot ? `slot-${day}-${slot}` : `day-${day}`}
      style={[styles.cell, past && styles.past, style]}>
      {!past && (
        <Pressable
          role="button"
          aria-label={
            slot
              ? t('calendar.newAt', {day: dayName, time: format.clock(slot)})
              : t('calendar.newOn', {day: dayName})
          }
          // A week of slots would be 84 presses of Tab; its day headings serve the keyboard.
          tabIndex={slot ? -1 : 0}
          onHoverIn={() => setHovered(true)}
          onHoverOut={() => setHovered(false)}
          onPress={() => create(day, slot)}
          style={({pressed}) => [
            StyleSheet.absoluteFill,
            styles.ground,
            (pressed || hovered) && styles.lit,
          ]}>
          {(hovered || inviting) && (
            <Icon icon={faPlus} color={hovered ? 'action' : 'faint'} />
          )}
        </Pressable>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    gap: space.xs,
    padding: space.xs,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  past: {backgroundColor: colors.page},
  ground: {alignItems: 'center', justifyContent: 'center'},
  lit: {backgroundColor: colors.selectedGround},
});
