import {compareSlots} from '../feed/gridOrder';
import type {Workspace} from '../people/models';
import type {Post} from '../posts/models';
import {freeSlots} from '../time/freeSlots';
import {mayReschedule} from './outcomes';

export type MovedPost = Post & {scheduledAt: string};

/** The failed among `posts`, each on its account's next free day, keeping their order. */
export function newTimesFor(
  posts: Post[],
  workspace: Pick<Workspace, 'timezone' | 'defaultPostingTime'>,
  now: number,
): MovedPost[] {
  const accountIds = new Set(posts.map(post => post.accountId));
  return [...accountIds]
    .flatMap(accountId => {
      const own = posts.filter(post => post.accountId === accountId);
      const failed = own.filter(mayReschedule).sort(compareSlots);
      const slots = freeSlots(own, workspace, failed.length, now);
      return failed.flatMap((post, index) => {
        const scheduledAt = slots[index];
        return scheduledAt ? {...post, scheduledAt} : [];
      });
    })
    .sort(compareSlots);
}
