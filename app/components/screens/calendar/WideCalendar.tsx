import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {Divider} from '../../ui';
import {DayGrid} from './DayGrid';
import {EmptyCalendar} from './EmptyCalendar';
import {usePlan} from './plan';
import {UndatedDrafts} from './UndatedDrafts';
import type {CalendarPosts} from './useCalendarPosts';
import {WideDay} from './WideDay';
import {WideWeek} from './WideWeek';

type WideCalendarProps = Pick<CalendarPosts, 'undated' | 'emptiness'>;

export function WideCalendar({
  undated,
  emptiness,
}: WideCalendarProps): ReactElement {
  const {view} = usePlan();
  return (
    <>
      {emptiness && (
        <>
          <EmptyCalendar firstPost={emptiness === 'workspace'} />
          <Divider />
        </>
      )}
      {view === 'week' ? (
        <WideWeek />
      ) : (
        <ScrollView>
          <DayGrid cell={WideDay} />
        </ScrollView>
      )}
      <UndatedDrafts drafts={undated} />
    </>
  );
}
