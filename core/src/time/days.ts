import {DAY_MS} from './durations';
import {toInstant} from './wallTime';

/** Days are text (`2027-01-11`) and are counted in UTC, where none is short or long. */
export function addDays(day: string, count: number): string {
  return new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
}

/** The first instant of a day. Some zones skip midnight once a year. */
export function startOfDay(day: string, timezone: string): string {
  return (
    toInstant({day, time: '00:00'}, timezone) ??
    toInstant({day, time: '01:00'}, timezone) ??
    startOfDay(addDays(day, 1), timezone)
  );
}
