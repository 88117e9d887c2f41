import {getActionFromState} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {linkConfig, resolveLink} from './linking';
import {navigationRef} from './navigationRef';
import {stageRoutes, type RouteName, type Stage} from './stages';
import {setWaitingLink, useWaitingLink} from './waitingLink';

/** These lead to a workspace of their own, and close themselves. */
const kept: RouteName[] = ['AcceptInvite', 'ManualPost', 'Connected'];

function outlasts(name: string, to: Stage): boolean {
  return kept.some(route => route === name && stageRoutes[to].includes(route));
}

/** Goes home when the stage or the workspace changes, then opens the link that was waiting for it. */
export function useSettledStack(
  ready: boolean,
  stage: Stage,
  workspaceId: string | undefined,
): void {
  const settled = useRef({stage, workspaceId});
  const link = useWaitingLink();

  useEffect(() => {
    const before = settled.current;
    if (
      !ready ||
      (before.stage === stage && before.workspaceId === workspaceId)
    ) {
      return;
    }
    settled.current = {stage, workspaceId};
    const [home] = stageRoutes[stage];
    const open = (navigationRef.getRootState()?.routes ?? []).map(
      ({key, name, params}) => ({key, name, params}),
    );
    navigationRef.reset({
      routes: [
        open.find(({name}) => name === home) ?? {name: home},
        ...open.filter(({name}) => outlasts(name, stage)),
      ],
    });
  }, [ready, stage, workspaceId]);

  useEffect(() => {
    const state = ready && link ? resolveLink(link, stage) : undefined;
    const action = state && getActionFromState(state, linkConfig);
    if (action) {
      setWaitingLink(null);
      navigationRef.dispatch(action);
    }
  }, [ready, link, stage]);
}
