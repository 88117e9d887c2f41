import type {Workspace} from '@ninefold/core';
import {workspaceSaved} from '../../../lib/store/directory';
import {useRuntime} from '../../../lib/services/useRuntime';
import {workspaceChosen} from '../../../lib/store/session';

/** Opens a workspace that the user has just created or joined. */
export function useEnterWorkspace(): (workspace: Workspace) => void {
  const {store, sync} = useRuntime();
  return workspace => {
    store.dispatch(workspaceSaved(workspace));
    store.dispatch(workspaceChosen(workspace.id));
    void sync.run();
  };
}
