import {ApiError} from '../api/errors';
import type {Workspace} from '../people/models';
import type {Post} from '../posts/models';
import {freeSlots} from '../time/freeSlots';
import {compareSlots} from './gridOrder';
import {feedChanged, type PlacedPost} from './moves';

export interface DraftSlot<Item> {
  post: Item;
  to: {status: 'scheduled'; scheduledAt: string};
}

interface Planned {
  /** The account's posts from today on. */
  posts: Pick<Post, 'scheduledAt' | 'status'>[];
  workspace: Pick<Workspace, 'timezone' | 'defaultPostingTime'>;
  now: number;
}

export function isUndatedDraft({
  status,
  scheduledAt,
}: Pick<Post, 'status' | 'scheduledAt'>): boolean {
  return status === 'draft' && scheduledAt === null;
}

/** Gives undated drafts the next free slots in grid order, or refuses if those are not the ones `seen`. */
export function slotDrafts<Item extends PlacedPost>(
  drafts: Item[],
  {posts, workspace, now}: Planned,
  seen?: Pick<Post, 'id' | 'scheduledAt'>[],
): DraftSlot<Item>[] {
  if (new Set(drafts.map(post => post.accountId)).size > 1) {
    throw new ApiError(400, 'otherAccount', 'Choose drafts of one account');
  }
  const ordered = [...drafts].sort(compareSlots);
  const slots = freeSlots(posts, workspace, drafts.length, now).flatMap(
    (scheduledAt, index): DraftSlot<Item>[] => {
      const post = ordered[index];
      return post ? [{post, to: {status: 'scheduled', scheduledAt}}] : [];
    },
  );
  const wasSeen = ({post, to}: DraftSlot<Item>): boolean =>
    !seen ||
    seen.some(
      ({id, scheduledAt}) => id === post.id && scheduledAt === to.scheduledAt,
    );
  if (!drafts.every(isUndatedDraft) || !slots.every(wasSeen)) {
    throw feedChanged();
  }
  return slots;
}
