import type {Clock} from './device';

/** Reads the habit once, from how the device's own locale writes 13:00. */
export function createClock(): Clock {
  const afternoon = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
    numberingSystem: 'latn',
    timeZone: 'UTC',
  }).format(Date.UTC(2000, 0, 1, 13));
  return {uses24Hours: () => afternoon.includes('13')};
}
