import {text, uuid} from 'drizzle-orm/pg-core';
import {instant} from '../columns';

export type FollowUp = 'remind' | 'nudge' | 'tellOwner';

/** The columns that follow a Notify post until a person has dealt with it. */
export const handPostingColumns = {
  notifiedAt: instant(),
  // No foreign keys: the record outlives the person's account.
  claimedBy: uuid(),
  claimedAt: instant(),
  snoozedUntil: instant(),
  handledBy: uuid(),
  handledAt: instant(),
  /** What happens at `followUpAt` if the post is still notified then. */
  followUp: text().$type<FollowUp>(),
  followUpAt: instant(),
};
