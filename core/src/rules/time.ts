import {MINUTE_MS} from '../time/durations';
import type {Problem} from './problem';

export const MIN_LEAD_MINUTES = 5;

/** R3. */
export function isFarEnoughAhead(scheduledAt: string, now: number): boolean {
  return Date.parse(scheduledAt) - now >= MIN_LEAD_MINUTES * MINUTE_MS;
}

export function checkTime(scheduledAt: string | null, now: number): Problem[] {
  const field = 'scheduledAt';
  if (scheduledAt === null) {
    return [{code: 'timeMissing', field, params: {}}];
  }
  return isFarEnoughAhead(scheduledAt, now)
    ? []
    : [{code: 'timeTooSoon', field, params: {minutes: MIN_LEAD_MINUTES}}];
}
