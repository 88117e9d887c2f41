import {fromZonedTime} from 'date-fns-tz/fromZonedTime';
import {MINUTE_MS} from './durations';

/** What a calendar and a clock show in some timezone: `2027-01-11` and `18:30`. */
export interface WallTime {
  day: string;
  time: string;
}

// Older phones know these zones only by their former names.
const formerNames: Record<string, string> = {
  'Asia/Kolkata': 'Asia/Calcutta',
  'Europe/Kyiv': 'Europe/Kiev',
  'America/Nuuk': 'America/Godthab',
  'Pacific/Kanton': 'Pacific/Enderbury',
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
};

/** The name to hand to `Intl` for a timezone. */
export function intlZone(timezone: string): string {
  return formerNames[timezone] ?? timezone;
}

const clocks = new Map<string, Intl.DateTimeFormat>();

function makeClock(timezone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', {
    timeZone: intlZone(timezone),
    hourCycle: 'h23',
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
  });
}

export function isTimezone(name: string): boolean {
  try {
    makeClock(name);
    return true;
  } catch {
    return false;
  }
}

// date-fns-tz formats through the device's own zone, and is an hour off in that zone's gaps.
export function toWallTime(
  instant: string | number,
  timezone: string,
): WallTime {
  const clock = clocks.get(timezone) ?? makeClock(timezone);
  clocks.set(timezone, clock);
  const part = Object.fromEntries(
    clock
      .formatToParts(new Date(instant))
      .map(({type, value}) => [type, value]),
  );
  // Hermes on Android writes the first hour of a day as 24, even for h23.
  const hour = part.hour === '24' ? '00' : part.hour;
  return {
    day: `${part.year}-${part.month}-${part.day}`,
    time: `${hour}:${part.minute}`,
  };
}

const clockShiftsInMinutes = [-120, -60, -30, 0, 30, 60, 120];

/** Null for a time that daylight saving skips; the first, for one that happens twice. */
export function toInstant(
  {day, time}: WallTime,
  timezone: string,
): string | null {
  const near = fromZonedTime(`${day}T${time}`, intlZone(timezone)).getTime();
  if (Number.isNaN(near)) {
    return null;
  }
  const instant = clockShiftsInMinutes
    .map(minutes => near + minutes * MINUTE_MS)
    .find(candidate => {
      const shown = toWallTime(candidate, timezone);
      return shown.day === day && shown.time === time;
    });
  return instant === undefined ? null : new Date(instant).toISOString();
}
