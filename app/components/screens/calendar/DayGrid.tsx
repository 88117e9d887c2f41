import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Calendar, type DateData} from 'react-native-calendars';
import {formatDay} from '../../../lib/helpers/timeFormat';
import {colors, space} from '../../../styles/theme';
import {Text, useLayout} from '../../ui';
import {firstOfMonth, weekOf} from './period';
import {usePlan} from './plan';

const theme = {calendarBackground: colors.card, weekVerticalMargin: 0};

export interface DayCellProps {
  date?: DateData;
}

interface DayGridProps {
  cell: (props: DayCellProps) => ReactElement | null;
}

export function DayGrid({cell}: DayGridProps): ReactElement {
  const month = firstOfMonth(usePlan().chosenDay);
  return (
    <Calendar
      key={month}
      current={month}
      firstDay={1}
      theme={theme}
      customHeader={WeekdayNames}
      dayComponent={cell}
      style={styles.grid}
    />
  );
}

function WeekdayNames(): ReactElement {
  const {chosenDay} = usePlan();
  const {wide} = useLayout();
  return (
    <View aria-hidden style={[styles.names, wide && styles.wideNames]}>
      {weekOf(chosenDay).map(day => (
        <Text
          key={day}
          variant={wide ? 'label' : 'tiny'}
          color="quiet"
          centered
          style={styles.name}>
          {formatDay(day, wide ? 'weekday' : 'initial')}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {paddingLeft: 0, paddingRight: 0},
  names: {flexDirection: 'row', paddingVertical: space.xs},
  wideNames: {
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  name: {flex: 1},
});
