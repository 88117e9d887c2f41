import type {WallTime} from '@ninefold/core';

const hoursInSlot = 2;

const onTheHour = (hour: number): string =>
  `${String(hour).padStart(2, '0')}:00`;

/** A week's rows, each named by the wall time at which it begins. */
export const slots = Array.from({length: 24 / hoursInSlot}, (_, row) =>
  onTheHour(row * hoursInSlot),
);

/** Few post before this, so a day opens here unless it holds an earlier post. */
export const morningSlot = '08:00';

export function slotOf(time: string): string {
  const hour = Number(time.slice(0, 2));
  return onTheHour(hour - (hour % hoursInSlot));
}

export function isOver(day: string, slot: string, now: WallTime): boolean {
  return day === now.day ? slot < slotOf(now.time) : day < now.day;
}
