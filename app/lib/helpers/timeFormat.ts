import {toWallTime, type WallTime} from '@ninefold/core';
import {i18n} from '../../locales';

const dayStyles = {
  /** M */
  initial: {weekday: 'narrow'},
  /** Mon */
  weekday: {weekday: 'short'},
  /** Mon 11 */
  brief: {weekday: 'short', day: 'numeric'},
  /** 11 Jan */
  date: {day: 'numeric', month: 'short'},
  /** Mon 11 Jan */
  short: {weekday: 'short', day: 'numeric', month: 'short'},
  /** Monday 11 January */
  long: {weekday: 'long', day: 'numeric', month: 'long'},
  /** 11 Jan 2027 */
  dated: {day: 'numeric', month: 'short', year: 'numeric'},
  /** January 2027 */
  month: {month: 'long', year: 'numeric'},
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

type DayStyle = keyof typeof dayStyles;

const dayFormats: Partial<Record<DayStyle, Intl.DateTimeFormat>> = {};

/** Writes out a day such as `2027-01-11`. It is read in UTC, so no timezone can move it. */
export function formatDay(day: string, style: DayStyle = 'short'): string {
  dayFormats[style] ??= new Intl.DateTimeFormat(i18n.t('common.time.locale'), {
    ...dayStyles[style],
    timeZone: 'UTC',
  });
  return dayFormats[style].format(new Date(day));
}

const twelveHours = new Intl.DateTimeFormat('en-US', {
  hour: 'numeric',
  minute: '2-digit',
  timeZone: 'UTC',
});

/** Times in a workspace's timezone, and in the device's 12- or 24-hour habit. */
export interface TimeFormat {
  /** Lisbon time */
  zoneName: string;
  wall(instant: string | number): WallTime;
  today(): string;
  /** The wall time `18:30` as 18:30 or 6:30 PM. */
  clock(time: string): string;
  /** An instant as 18:30. */
  time(instant: string): string;
  /** A day as Mon 11 Jan, or as 11 Jan 2028 in another year. */
  day(day: string): string;
  /** An instant as Mon 11 Jan at 18:30. */
  dayAndTime(instant: string): string;
}

export function createTimeFormat(
  timezone: string,
  uses24Hours: boolean,
): TimeFormat {
  const place = timezone
    .slice(timezone.lastIndexOf('/') + 1)
    .replace(/_/g, ' ');
  const format: TimeFormat = {
    zoneName: i18n.t('common.time.zone', {place}),
    wall: instant => toWallTime(instant, timezone),
    today: () => format.wall(Date.now()).day,
    clock: time =>
      uses24Hours
        ? time
        : twelveHours.format(new Date(`2000-01-01T${time}:00Z`)),
    time: instant => format.clock(format.wall(instant).time),
    day: day =>
      formatDay(
        day,
        day.slice(0, 4) === format.today().slice(0, 4) ? 'short' : 'dated',
      ),
    dayAndTime: instant => {
      const {day, time} = format.wall(instant);
      return i18n.t('common.time.dayAndTime', {
        day: format.day(day),
        time: format.clock(time),
      });
    },
  };
  return format;
}
