import type {SocialAccount} from '@ninefold/core';
import {selectAccounts} from '../../../lib/store/directory';
import {feedAccountChosen} from '../../../lib/store/feed';
import {useAppDispatch, useAppSelector} from '../../../lib/store/hooks';

interface FeedAccount {
  accounts: SocialAccount[];
  /** The one last chosen, or else the first on Instagram. */
  account: SocialAccount | undefined;
  choose(accountId: string): void;
}

export function useFeedAccount(): FeedAccount {
  const dispatch = useAppDispatch();
  const accounts = useAppSelector(selectAccounts);
  const chosenId = useAppSelector(state => state.feed.accountId);
  return {
    accounts,
    account:
      accounts.find(({id}) => id === chosenId) ??
      accounts.find(({network}) => network === 'photo') ??
      accounts[0],
    choose: accountId => dispatch(feedAccountChosen(accountId)),
  };
}
