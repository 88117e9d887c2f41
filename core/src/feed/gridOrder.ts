import type {Post} from '../posts/models';

export type Slot = Pick<Post, 'scheduledAt' | 'gridOrder'>;

/** The order in which posts go out: by time, then grid order, with undated drafts last. */
export function compareSlots(a: Slot, b: Slot): number {
  if (a.scheduledAt === b.scheduledAt) {
    return a.gridOrder - b.gridOrder;
  }
  if (a.scheduledAt === null || b.scheduledAt === null) {
    return a.scheduledAt === null ? 1 : -1;
  }
  return a.scheduledAt < b.scheduledAt ? -1 : 1;
}
