import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {
  mayHandPost,
  needsPerson,
  reminderFor,
  type PushMessage,
  type SocialAccount,
  type TeamMember,
  type Workspace,
} from '@ninefold/core';
import {selectWorkspaces} from './directory';
import {selectEveryPost, type ShownPost} from './shownPosts';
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

type DutyOf = (post: ShownPost) => Duty | null;

// Remembers each post's answer, as a change to one must not word a thousand reminders again.
const selectDutyOf = createSelector(
  [selectEveryAccount, selectWorkspaces, selectUserId],
  (accounts, workspaces, userId): DutyOf =>
    weakMapMemoize((post: ShownPost) => {
      const account = accounts.find(({id}) => id === post.accountId);
      const at = post.snoozedUntil ?? post.scheduledAt;
      const member = memberOf(workspaces, post.workspaceId, userId);
      if (!account || !at || !mayHandPost(account, member)) {
        return null;
      }
      return {
        post,
        account,
        isApprover: account.approverIds.includes(userId),
        reminder: reminderFor(post, account, at),
      };
    }),
);

/** In all of the user's workspaces, soonest first. */
export const selectDuties = createSelector(
  [selectEveryPost, selectDutyOf],
  (posts, dutyOf): Duty[] =>
    posts
      .filter(needsPerson)
      .map(post => dutyOf(post))
      .filter(duty => duty !== null),
);
