import {
  useAction,
  type RunningAction,
} from '../../../../lib/services/useAction';
import {useRuntime} from '../../../../lib/services/useRuntime';
import {
  selectWorkspaces,
  workspacesLoaded,
} from '../../../../lib/store/directory';
import {useWorkspace} from '../../../../lib/store/hooks';
import {workspaceChosen} from '../../../../lib/store/session';

export function usePartFromWorkspace(
  how: 'leaveWorkspace' | 'deleteWorkspace',
): RunningAction<[]> {
  const {request, store} = useRuntime();
  const workspaceId = useWorkspace().id;
  return useAction(async () => {
    await request(how, {workspaceId});
    const workspaces = selectWorkspaces(store.getState()) ?? [];
    store.dispatch(workspaceChosen(null));
    store.dispatch(
      workspacesLoaded(workspaces.filter(({id}) => id !== workspaceId)),
    );
  });
}
