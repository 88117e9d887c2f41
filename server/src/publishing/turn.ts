import type {AccountWithToken} from '../accounts/withAccess';
import type {AccountRow} from '../db/schema/accounts';
import type {MediaRow} from '../db/schema/media';
import type {PostRow} from '../db/schema/posts';
import type {Step} from '../db/schema/publishingColumns';
import type {Outcome} from './decide/outcome';

/** A post that this worker has claimed, with all that its network call needs. */
export interface Turn {
  step: Step;
  post: PostRow;
  account: AccountWithToken & Pick<AccountRow, 'connectionId'>;
  /** In slide order. Read for a prepare only. */
  media: Pick<MediaRow, 'type' | 'storageKey'>[];
}

export interface Decided {
  turn: Turn;
  outcome: Outcome;
}
