import {
  DefaultTheme,
  NavigationContainer,
  type NavigationAction,
  type Theme,
} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectWorkspace, selectWorkspaces} from '../../lib/store/directory';
import {useAppSelector} from '../../lib/store/hooks';
import {selectToken} from '../../lib/store/session';
import type {RootState} from '../../lib/store/store';
import {colors} from '../../styles/theme';
import {useAlerts} from '../modals/manual-post/useAlerts';
import {createLinking} from './linking';
import {navigationRef} from './navigationRef';
import {RootStack} from './RootStack';
import type {Stage} from './stages';
import {useSettledStack} from './useSettledStack';

const theme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.action,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.line,
    notification: colors.urgent,
  },
};

function selectStage(state: RootState): Stage {
  if (!selectToken(state)) {
    return 'signedOut';
  }
  if (selectWorkspace(state)) {
    return 'inWorkspace';
  }
  return selectWorkspaces(state)?.length === 0
    ? 'firstWorkspace'
    : 'choosingWorkspace';
}

/** A browser's Back may name a screen of an earlier stage. Any change of state puts the true address back. */
function restoreAddress({type}: NavigationAction): void {
  if (type === 'RESET') {
    navigationRef.setParams({});
  }
}

export function Navigation(): ReactElement {
  const {t} = useTranslation();
  const stage = useAppSelector(selectStage);
  const workspaceId = useAppSelector(state => selectWorkspace(state)?.id);
  const linking = useMemo(() => createLinking(stage), [stage]);
  const [ready, setReady] = useState(false);
  useSettledStack(ready, stage, workspaceId);
  useAlerts();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={{
        formatter: options =>
          [options?.title, t('common.appName')].filter(Boolean).join(' · '),
      }}
      onUnhandledAction={restoreAddress}
      onReady={() => setReady(true)}>
      <RootStack stage={stage} workspaceId={workspaceId} />
    </NavigationContainer>
  );
}
