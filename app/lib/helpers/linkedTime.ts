import * as z from 'zod';

const day = z.iso.date().startsWith('20');
const time = z.iso.time({precision: -1});

/** A route's parameters may come from a link, so what makes no sense is left out. */
export function linkedTime(params: {day?: string; time?: string} = {}): {
  day?: string;
  time?: string;
} {
  return {
    day: day.safeParse(params.day).data,
    time: time.safeParse(params.time).data,
  };
}
