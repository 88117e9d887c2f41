import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatDay} from '../../../lib/helpers/timeFormat';
import {colors, radius} from '../../../styles/theme';
import {PostThumbnail} from '../../shared';
import {CountBadge, Text, Touchable} from '../../ui';
import type {DayCellProps} from './DayGrid';
import {dayOfMonth, periodOf} from './period';
import {needsPerson, usePlan} from './plan';

/** Days outside the period draw nothing, which folds the month to one strip for a week. */
export function PhoneDay({date}: DayCellProps): ReactElement | null {
  const {t} = useTranslation();
  const {view, chosenDay, now, entriesOn, show, create} = usePlan();
  const {first, after} = periodOf(chosenDay, view);
  const day = date?.dateString;
  if (!day || day < first || day >= after) {
    return null;
  }
  const entries = entriesOn(day);
  const chosen = day === chosenDay;
  const urgent = entries.some(needsPerson);
  const label = t('calendar.day', {
    day: formatDay(day, 'long'),
    count: entries.length,
  });
  const restingInk = day < now.day ? 'quiet' : 'text';
  // The first tap lists a day's posts, or in a week its time slots.
  const hasList = view === 'week' || entries.length > 0;
  const opensEditor = day >= now.day && (chosen || !hasList);

  return (
    <Touchable
      testID={`day-${day}`}
      aria-label={urgent ? t('calendar.needsAttention', {day: label}) : label}
      onPress={() => {
        show(day);
        if (opensEditor) {
          create(day);
        }
      }}
      style={[
        styles.day,
        day === now.day && styles.today,
        chosen && styles.chosen,
      ]}>
      <Text variant="label" color={chosen ? 'inverse' : restingInk}>
        {dayOfMonth(day)}
      </Text>
      {entries[0] && <PostThumbnail post={entries[0].post} size={30} />}
      {(urgent || entries.length > 1) && (
        <CountBadge
          count={entries.length}
          urgent={urgent}
          style={styles.count}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    minHeight: 56,
    alignSelf: 'stretch',
    alignItems: 'center',
    margin: 1,
    paddingVertical: 3,
    borderRadius: radius.control,
  },
  today: {backgroundColor: colors.selectedGround},
  chosen: {backgroundColor: colors.action},
  count: {position: 'absolute', bottom: 1, left: '54%'},
});
