import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {colors, space} from '../../../styles/theme';
import {FloatingButton, floatingButtonClearance, Text} from '../../ui';
import {DayAgenda} from './DayAgenda';
import {DayGrid} from './DayGrid';
import {EmptyCalendar} from './EmptyCalendar';
import {periodTitle} from './period';
import {PeriodControls} from './PeriodControls';
import {PhoneDay} from './PhoneDay';
import {PlanContext, usePlan, type Plan} from './plan';
import {UndatedDrafts} from './UndatedDrafts';
import {useAgendaScroll} from './useAgendaScroll';
import type {CalendarPosts} from './useCalendarPosts';

type PhoneCalendarProps = Pick<CalendarPosts, 'undated' | 'emptiness'>;

export function PhoneCalendar({
  undated,
  emptiness,
}: PhoneCalendarProps): ReactElement {
  const {t} = useTranslation();
  const plan = usePlan();
  const {view, chosenDay, create} = plan;
  const {scrollProps, trackGrid, reveal} = useAgendaScroll();
  const gridPlan: Plan = {
    ...plan,
    show: day => {
      plan.show(day);
      reveal();
    },
  };
  return (
    <>
      <ScrollView {...scrollProps}>
        {emptiness === 'workspace' && <EmptyCalendar firstPost />}
        <View style={styles.period} onLayout={trackGrid}>
          <View style={styles.bar}>
            <Text
              variant="heading"
              role="heading"
              aria-level={2}
              style={styles.title}>
              {periodTitle(chosenDay, view)}
            </Text>
            <PeriodControls />
          </View>
          <PlanContext value={gridPlan}>
            <DayGrid cell={PhoneDay} />
          </PlanContext>
        </View>
        {emptiness === 'period' && <EmptyCalendar />}
        <View style={styles.agenda}>
          {(view === 'week' || !emptiness) && <DayAgenda />}
          <UndatedDrafts drafts={undated} />
        </View>
      </ScrollView>
      <FloatingButton
        icon={faPlus}
        label={t('common.createPost')}
        onPress={create}
      />
    </>
  );
}

const styles = StyleSheet.create({
  period: {
    paddingHorizontal: space.sm,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  bar: {flexDirection: 'row', alignItems: 'center', paddingLeft: space.sm},
  title: {flex: 1},
  agenda: {
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: floatingButtonClearance,
  },
});
