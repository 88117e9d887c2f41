import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Membership, SocialAccount, Workspace} from '@ninefold/core';
import type {RootState} from './store';

/** The user's workspaces, with the accounts and members of each. Null or absent until loaded. */
interface DirectoryState {
  workspaces: Workspace[] | null;
  accounts: Record<string, SocialAccount[]>;
  members: Record<string, Membership[]>;
}

type Listed<Item> = PayloadAction<{workspaceId: string; items: Item[]}>;

const initialState: DirectoryState = {
  workspaces: null,
  accounts: {},
  members: {},
};

function withRecord<Item extends {id: string}>(
  items: Item[],
  record: Item,
): Item[] {
  return items.some(({id}) => id === record.id)
    ? items.map(item => (item.id === record.id ? record : item))
    : [...items, record];
}

export const directorySlice = createSlice({
  name: 'directory',
  initialState,
  reducers: {
    workspacesLoaded(state, {payload}: PayloadAction<Workspace[]>) {
      for (const left of state.workspaces ?? []) {
        if (!payload.some(({id}) => id === left.id)) {
          delete state.accounts[left.id];
          delete state.members[left.id];
        }
      }
      state.workspaces = payload;
    },
    workspaceSaved(state, {payload}: PayloadAction<Workspace>) {
      state.workspaces = withRecord(state.workspaces ?? [], payload);
    },
    accountsLoaded(state, {payload}: Listed<SocialAccount>) {
      state.accounts[payload.workspaceId] = payload.items;
    },
    accountSaved({accounts}, {payload}: PayloadAction<SocialAccount>) {
      accounts[payload.workspaceId] = withRecord(
        accounts[payload.workspaceId] ?? [],
        payload,
      );
    },
    membersLoaded(state, {payload}: Listed<Membership>) {
      state.members[payload.workspaceId] = payload.items;
    },
  },
});

export const {
  workspacesLoaded,
  workspaceSaved,
  accountsLoaded,
  accountSaved,
  membersLoaded,
} = directorySlice.actions;

const none: never[] = [];

export const selectWorkspaces = (state: RootState): Workspace[] | null =>
  state.directory.workspaces;

/** The selectors below are about the workspace in use. */
export const selectWorkspace = ({
  directory,
  session,
}: RootState): Workspace | undefined =>
  directory.workspaces?.find(({id}) => id === session.workspaceId);

export const selectIsOwner = (state: RootState): boolean =>
  state.session.user !== null &&
  selectWorkspace(state)?.ownerId === state.session.user.id;

export const selectHasLoadedAccounts = ({
  directory,
  session,
}: RootState): boolean => (session.workspaceId ?? '') in directory.accounts;

export const selectAccounts = ({
  directory,
  session,
}: RootState): SocialAccount[] =>
  directory.accounts[session.workspaceId ?? ''] ?? none;

export const selectMembers = ({directory, session}: RootState): Membership[] =>
  directory.members[session.workspaceId ?? ''] ?? none;

/** An account in any of the user's workspaces. */
export const selectAccount = (
  {directory}: RootState,
  accountId: string,
): SocialAccount | undefined =>
  Object.values(directory.accounts)
    .flat()
    .find(({id}) => id === accountId);
