import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {formatDay} from '../../../lib/helpers/timeFormat';
import {colors, radius, space, touchSize} from '../../../styles/theme';
import {Text, Touchable} from '../../ui';
import {weekOf} from './period';
import {usePlan} from './plan';
import {timeColumnWidth, TimeSlots} from './TimeSlots';

export function WideWeek(): ReactElement {
  const {t} = useTranslation();
  const {chosenDay, now, create} = usePlan();
  const days = weekOf(chosenDay);
  return (
    <ScrollView stickyHeaderIndices={[0]}>
      <View>
        <View style={styles.headings}>
          {days.map(day => (
            <Touchable
              key={day}
              aria-label={t('calendar.newOn', {day: formatDay(day, 'long')})}
              disabled={day < now.day}
              onPress={() => create(day)}
              style={styles.heading}>
              <View style={[styles.name, day === now.day && styles.today]}>
                <Text
                  variant="label"
                  color={day === now.day ? 'inverse' : 'text'}>
                  {formatDay(day, 'brief')}
                </Text>
              </View>
            </Touchable>
          ))}
        </View>
      </View>
      <TimeSlots days={days} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  headings: {
    flexDirection: 'row',
    paddingLeft: timeColumnWidth,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  heading: {
    flex: 1,
    minHeight: touchSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderLeftWidth: 1,
    borderColor: colors.line,
  },
  name: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
  today: {backgroundColor: colors.action},
});
