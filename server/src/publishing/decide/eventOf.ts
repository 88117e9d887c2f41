import type {PostEventKind} from '@ninefold/core';
import type {PostRow} from '../../db/schema/posts';

/** The line of history that a change to a post deserves, if any. */
export function eventOf(
  before: PostRow | null,
  after: PostRow,
): PostEventKind | null {
  const {status} = after;
  const was = before?.status ?? 'draft';
  const isNew = (
    field: 'scheduledAt' | 'claimedBy' | 'snoozedUntil',
  ): boolean => after[field] !== null && after[field] !== before?.[field];

  if (status === was) {
    if (status === 'scheduled' && isNew('scheduledAt')) {
      return 'scheduled';
    }
    if (isNew('snoozedUntil')) {
      return 'snoozed';
    }
    return isNew('claimedBy') ? 'claimed' : null;
  }
  switch (status) {
    case 'draft':
      return 'unscheduled';
    case 'notified':
      return was === 'scheduled' ? 'notified' : 'undone';
    case 'publishing':
      return null;
    default:
      return status;
  }
}
