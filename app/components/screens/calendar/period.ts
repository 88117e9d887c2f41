import {addDays} from '@ninefold/core';
import {addMonths} from 'date-fns/addMonths';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import {startOfISOWeek} from 'date-fns/startOfISOWeek';
import {formatDay} from '../../../lib/helpers/timeFormat';

export type CalendarView = 'week' | 'month';

const asDay = (date: Date): string => formatISO(date, {representation: 'date'});

export const mondayOf = (day: string): string =>
  asDay(startOfISOWeek(parseISO(day)));

export const firstOfMonth = (day: string): string => `${day.slice(0, 7)}-01`;

export const dayOfMonth = (day: string): number => Number(day.slice(8));

export function weekOf(day: string): string[] {
  const monday = mondayOf(day);
  return Array.from({length: 7}, (_, offset) => addDays(monday, offset));
}

export function movePeriod(
  day: string,
  view: CalendarView,
  steps: number,
): string {
  return view === 'week'
    ? addDays(day, steps * 7)
    : asDay(addMonths(parseISO(day), steps));
}

/** The week or month of a day: its first day, and the day after its last. */
export function periodOf(
  day: string,
  view: CalendarView,
): {first: string; after: string} {
  const first = view === 'week' ? mondayOf(day) : firstOfMonth(day);
  return {first, after: movePeriod(first, view, 1)};
}

/** The whole weeks that cover a day's month, and so also its week. */
export function pageOf(day: string): {first: string; after: string} {
  const month = periodOf(day, 'month');
  return {
    first: mondayOf(month.first),
    after: mondayOf(addDays(month.after, 6)),
  };
}

export function periodTitle(day: string, view: CalendarView): string {
  if (view === 'month') {
    return formatDay(day, 'month');
  }
  const monday = mondayOf(day);
  const sunday = addDays(monday, 6);
  const from =
    firstOfMonth(monday) === firstOfMonth(sunday)
      ? dayOfMonth(monday)
      : formatDay(monday, 'date');
  return `${from} – ${formatDay(sunday, 'dated')}`;
}
