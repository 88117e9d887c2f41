import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {
  compareSlots,
  mayHandPost,
  needsPerson,
  reminderFor,
  type PushMessage,
  type SocialAccount,
  type TeamMember,
  type Workspace,
} from '@ninefold/core';
import {selectWorkspaces} from './directory';
import {selectPostsById, type ShownPost} from './shownPosts';
import type {RootState} from './store';

/** A post, due or still to come, that this user may post by hand. */
export interface Duty {
  post: ShownPost;
  account: SocialAccount;
  /** Only approvers are reminded. */
  isApprover: boolean;
  reminder: PushMessage;
}

export const selectUserId = ({session}: RootState): string =>
  session.user?.id ?? '';

const selectEveryAccount = createSelector(
  [(state: RootState) => state.directory.accounts],
  accounts => Object.values(accounts).flat(),
);

export function memberOf(
  workspaces: Workspace[] | null,
  workspaceId: string,
  userId: string,
): TeamMember {
  const workspace = workspaces?.find(({id}) => id === workspaceId);
  return {userId, role: workspace?.ownerId === userId ? 'owner' : 'member'};
}

export const selectIsApprover = (state: RootState): boolean =>
  selectEveryAccount(state).some(({approverIds}) =>
    approverIds.includes(selectUserId(state)),
  );

// A change to one post must not word a thousand reminders again.
const reminderOf = weakMapMemoize(reminderFor);

/** In all of the user's workspaces, soonest first. */
export const selectDuties = createSelector(
  [selectPostsById, selectEveryAccount, selectWorkspaces, selectUserId],
  (posts, accounts, workspaces, userId): Duty[] =>
    Object.values(posts)
      .filter(needsPerson)
      .sort(compareSlots)
      .flatMap(post => {
        const account = accounts.find(({id}) => id === post.accountId);
        const at = post.snoozedUntil ?? post.scheduledAt;
        const member = memberOf(workspaces, post.workspaceId, userId);
        if (!account || !at || !mayHandPost(account, member)) {
          return [];
        }
        return {
          post,
          account,
          isApprover: account.approverIds.includes(userId),
          reminder: reminderOf(post, account, at),
        };
      }),
);
