import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../../styles/theme';
import {PostCard, useTimeFormat} from '../../shared';
import {Text, Touchable, useLayout} from '../../ui';
import {usePlan} from './plan';
import {PostTile} from './PostTile';
import {SlotCell} from './SlotCell';
import {slotOf} from './slots';
import {useShownSlots} from './useShownSlots';

export const timeColumnWidth = 68;

interface TimeSlotsProps {
  /** The whole week on a wide screen; the chosen day on a phone. */
  days: string[];
}

export function TimeSlots({days}: TimeSlotsProps): ReactElement {
  const {t} = useTranslation();
  const format = useTimeFormat();
  const {wide} = useLayout();
  const {entriesOn} = usePlan();
  const {shown, unfold} = useShownSlots(days);
  const Entry = wide ? PostTile : PostCard;

  return (
    <View>
      {unfold && (
        <Touchable
          onPress={unfold}
          style={[styles.row, styles.earlier, wide && styles.wideEarlier]}>
          <Text variant="label" color="action">
            {t('calendar.earlier')}
          </Text>
        </Touchable>
      )}
      {shown.map(slot => (
        <View key={slot} style={styles.row}>
          <Text variant="tiny" color="quiet" style={styles.time}>
            {format.clock(slot)}
          </Text>
          {days.map(day => {
            const entries = entriesOn(day).filter(
              ({time}) => slotOf(time) === slot,
            );
            return (
              <SlotCell
                key={day}
                day={day}
                slot={slot}
                inviting={!wide && entries.length === 0}
                style={[styles.slot, wide && styles.wideSlot]}>
                {entries.map(({post}) => (
                  <Entry key={post.id} post={post} />
                ))}
              </SlotCell>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  earlier: {minHeight: 44, alignItems: 'center', justifyContent: 'center'},
  wideEarlier: {minHeight: 32},
  time: {
    width: timeColumnWidth,
    paddingTop: space.sm,
    paddingRight: space.sm,
    textAlign: 'right',
    fontWeight: '400',
  },
  slot: {flex: 1, minHeight: 52, borderLeftWidth: 1},
  wideSlot: {minHeight: 72, paddingHorizontal: 3},
});
