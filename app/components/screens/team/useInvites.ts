import {useCallback, useEffect} from 'react';
import type {Invite} from '@ninefold/core';
import {useLoad, type Loading} from '../../../lib/services/useLoad';
import {useRuntime} from '../../../lib/services/useRuntime';
import {liveEventHeard} from '../../../lib/store/connection';
import {useWorkspace} from '../../../lib/store/hooks';

/** The open invites, read again whenever the team changes. */
export function useInvites(): Loading & {invites: Invite[]} {
  const {request, listen} = useRuntime();
  const workspaceId = useWorkspace().id;
  const {data, ...loading} = useLoad(
    useCallback(
      () => request('listInvites', {workspaceId}),
      [request, workspaceId],
    ),
  );
  const {reload} = loading;
  useEffect(
    () =>
      listen({
        actionCreator: liveEventHeard,
        effect({payload}) {
          if (payload.type === 'changed' && payload.subject === 'members') {
            reload();
          }
        },
      }),
    [listen, reload],
  );
  return {...loading, invites: data?.items ?? []};
}
