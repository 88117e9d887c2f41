import type {UnknownAction} from '@reduxjs/toolkit';
import {
  accountsLoaded,
  membersLoaded,
  selectWorkspaces,
  workspacesLoaded,
} from '../../store/directory';
import type {RootState} from '../../store/store';
import type {Basics} from '../basics';

/** Reads a whole list, and again if it changed meanwhile: the answer may be older than that change. */
async function replaceList(
  {store}: Basics,
  held: (state: RootState) => unknown,
  read: () => Promise<UnknownAction>,
): Promise<void> {
  for (;;) {
    const before = JSON.stringify(held(store.getState()));
    const loaded = await read();
    if (JSON.stringify(held(store.getState())) === before) {
      store.dispatch(loaded);
      return;
    }
  }
}

export function loadWorkspaces(basics: Basics): Promise<void> {
  return replaceList(basics, selectWorkspaces, async () => {
    const {items} = await basics.request('listWorkspaces', {});
    return workspacesLoaded(items);
  });
}

export function loadAccounts(
  basics: Basics,
  workspaceId: string,
): Promise<void> {
  return replaceList(
    basics,
    ({directory}) => directory.accounts[workspaceId],
    async () => {
      const {items} = await basics.request('listAccounts', {workspaceId});
      return accountsLoaded({workspaceId, items});
    },
  );
}

export function loadMembers(
  basics: Basics,
  workspaceId: string,
): Promise<void> {
  return replaceList(
    basics,
    ({directory}) => directory.members[workspaceId],
    async () => {
      const {items} = await basics.request('listMembers', {workspaceId});
      return membersLoaded({workspaceId, items});
    },
  );
}

/** Covers every workspace, as an approver is reminded of posts in all of them. */
export async function loadDirectory(basics: Basics): Promise<void> {
  await loadWorkspaces(basics);
  const workspaces = selectWorkspaces(basics.store.getState()) ?? [];
  await Promise.all(
    workspaces.flatMap(({id}) => [
      loadAccounts(basics, id),
      loadMembers(basics, id),
    ]),
  );
}
