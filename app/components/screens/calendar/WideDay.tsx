import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../../../styles/theme';
import {Text, Touchable} from '../../ui';
import type {DayCellProps} from './DayGrid';
import {dayOfMonth, firstOfMonth} from './period';
import {needsPerson, usePlan} from './plan';
import {PostLine} from './PostLine';
import {SlotCell} from './SlotCell';

const mostLines = 3;

export function WideDay({date}: DayCellProps): ReactElement | null {
  const {t} = useTranslation();
  const {chosenDay, now, entriesOn, show} = usePlan();
  if (!date) {
    return null;
  }
  const day = date.dateString;
  const entries = entriesOn(day);
  const rest = entries.slice(mostLines);
  const isToday = day === now.day;
  const restingInk =
    firstOfMonth(day) === firstOfMonth(chosenDay) ? 'text' : 'faint';

  return (
    <SlotCell day={day} style={styles.day}>
      <View style={[styles.number, isToday && styles.today]}>
        <Text variant="label" color={isToday ? 'inverse' : restingInk} centered>
          {dayOfMonth(day)}
        </Text>
      </View>
      {entries.slice(0, mostLines).map(({post}) => (
        <PostLine key={post.id} post={post} />
      ))}
      {rest.length > 0 && (
        <Touchable
          onPress={() => show(day, 'week')}
          hitSlop={space.sm}
          style={styles.more}>
          <Text
            variant="label"
            color={rest.some(needsPerson) ? 'urgent' : 'action'}>
            {t('calendar.more', {count: rest.length})}
          </Text>
        </Touchable>
      )}
    </SlotCell>
  );
}

const styles = StyleSheet.create({
  day: {
    flexGrow: 1,
    minHeight: 120,
    alignSelf: 'stretch',
    paddingHorizontal: 2,
    borderRightWidth: 1,
    borderBottomWidth: 1,
  },
  number: {
    minWidth: 26,
    alignSelf: 'flex-start',
    padding: space.xs,
    borderRadius: radius.round,
    pointerEvents: 'none',
  },
  today: {backgroundColor: colors.action},
  more: {
    minHeight: 28,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
});
