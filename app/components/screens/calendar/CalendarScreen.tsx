import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {linkedTime} from '../../../lib/helpers/linkedTime';
import {selectAccounts} from '../../../lib/store/directory';
import {useAppSelector} from '../../../lib/store/hooks';
import {colors, radius, shadows} from '../../../styles/theme';
import type {TabScreenProps} from '../../../types/navigation';
import {AccountChips, useNow, useTimeFormat} from '../../shared';
import {
  ErrorBoundary,
  LoadingState,
  Screen,
  Segmented,
  useLayout,
} from '../../ui';
import {FeedPanel} from '../feed/FeedPanel';
import {CalendarNotices} from './CalendarNotices';
import {periodTitle, type CalendarView} from './period';
import {PeriodControls} from './PeriodControls';
import {PhoneCalendar} from './PhoneCalendar';
import {PlanContext, type Plan} from './plan';
import {useCalendarPosts} from './useCalendarPosts';
import {WideCalendar} from './WideCalendar';
import {WorkspaceLink} from './WorkspaceLink';

const views: CalendarView[] = ['week', 'month'];

export function CalendarScreen({
  navigation,
  route,
}: TabScreenProps<'Calendar'>): ReactElement {
  const {t} = useTranslation();
  const {wide, extraWide} = useLayout();
  const now = useTimeFormat().wall(useNow());
  const accounts = useAppSelector(selectAccounts);
  const [view, setView] = useState<CalendarView>(wide ? 'week' : 'month');
  const [filter, setFilter] = useState<string>();
  // The filter lapses if its account is removed.
  const accountId = accounts.find(({id}) => id === filter)?.id;
  const chosenDay = linkedTime(route.params).day ?? now.day;
  const {byDay, undated, emptiness, isLoading, error, reload} =
    useCalendarPosts(chosenDay, view, accountId);

  const plan: Plan = {
    view,
    chosenDay,
    now,
    hasLoaded: !isLoading && !error,
    entriesOn: day => byDay.get(day) ?? [],
    show: (day, nextView = view) => {
      navigation.setParams({day});
      setView(nextView);
    },
    create: (day, time) =>
      navigation.navigate('Editor', {day, time, accountId}),
  };
  const Body = wide ? WideCalendar : PhoneCalendar;

  return (
    <View style={styles.panes}>
      <PlanContext value={plan}>
        <Screen
          title={wide ? periodTitle(chosenDay, view) : t('calendar.title')}
          subtitle={<WorkspaceLink />}
          actions={
            <>
              {wide && <PeriodControls />}
              <Segmented
                label={t('calendar.view')}
                options={views.map(value => ({
                  value,
                  label: t(`calendar.${value}`),
                }))}
                value={view}
                onChange={setView}
              />
            </>
          }
          toolbar={
            accounts.length > 0 && (
              <AccountChips
                accounts={accounts}
                selectedIds={accountId ? [accountId] : []}
                onPress={setFilter}
                onPressAll={() => setFilter(undefined)}
              />
            )
          }
          notices={<CalendarNotices error={error} reload={reload} />}>
          <Body undated={undated} emptiness={emptiness} />
          {isLoading && byDay.size === 0 && (
            <View style={[StyleSheet.absoluteFill, styles.spinner]}>
              <View style={styles.disc}>
                <LoadingState />
              </View>
            </View>
          )}
        </Screen>
      </PlanContext>
      {extraWide && (
        <View style={styles.feed}>
          <ErrorBoundary>
            <FeedPanel />
          </ErrorBoundary>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row'},
  spinner: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  disc: {
    // In the flow, a phone stretches it to the full height for its growing child.
    position: 'absolute',
    borderRadius: radius.round,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  feed: {
    width: '29%',
    minWidth: 320,
    maxWidth: 440,
    borderLeftWidth: 1,
    borderColor: colors.line,
  },
});
