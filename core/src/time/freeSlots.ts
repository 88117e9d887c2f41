import type {Workspace} from '../people/models';
import type {Post} from '../posts/models';
import {isFarEnoughAhead} from '../rules/time';
import {addDays} from './days';
import {toInstant, toWallTime} from './wallTime';

/** The next `count` days that none of `posts` falls on, at the workspace's posting time. */
export function freeSlots(
  posts: Pick<Post, 'scheduledAt' | 'status'>[],
  {
    timezone,
    defaultPostingTime: time,
  }: Pick<Workspace, 'timezone' | 'defaultPostingTime'>,
  count: number,
  now: number,
): string[] {
  const takenDays = new Set(
    posts.flatMap(({scheduledAt, status}) =>
      scheduledAt && status !== 'skipped' && status !== 'failed'
        ? toWallTime(scheduledAt, timezone).day
        : [],
    ),
  );
  const slots: string[] = [];
  let {day} = toWallTime(now, timezone);
  while (slots.length < count) {
    const slot = takenDays.has(day) ? null : toInstant({day, time}, timezone);
    if (slot && isFarEnoughAhead(slot, now)) {
      slots.push(slot);
    }
    day = addDays(day, 1);
  }
  return slots;
}
