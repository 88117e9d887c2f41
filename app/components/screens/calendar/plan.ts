import {toWallTime, type WallTime} from '@ninefold/core';
import {createContext, useContext} from 'react';
import type {ShownPost} from '../../../lib/store/shownPosts';
import type {CalendarView} from './period';

export interface Entry {
  post: ShownPost;
  /** The wall time, such as 18:30. */
  time: string;
}

export function groupByDay(
  posts: ShownPost[],
  timezone: string,
): Map<string, Entry[]> {
  const days = new Map<string, Entry[]>();
  for (const post of posts) {
    if (post.scheduledAt) {
      const {day, time} = toWallTime(post.scheduledAt, timezone);
      const entries = days.get(day) ?? [];
      entries.push({post, time});
      days.set(day, entries);
    }
  }
  return days;
}

export function needsPerson({post}: Entry): boolean {
  return post.status === 'notified' || post.status === 'failed';
}

/** What every part of the Calendar reads. The library's day cells take no props of ours. */
export interface Plan {
  view: CalendarView;
  chosenDay: string;
  now: WallTime;
  /** The server has answered, so a day with no entries really has no posts. */
  hasLoaded: boolean;
  entriesOn: (day: string) => Entry[];
  show: (day: string, view?: CalendarView) => void;
  create: (day?: string, time?: string) => void;
}

export const PlanContext = createContext<Plan | null>(null);

export function usePlan(): Plan {
  const plan = useContext(PlanContext);
  if (!plan) {
    throw new Error('This part belongs inside the Calendar.');
  }
  return plan;
}
