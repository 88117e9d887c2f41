import {
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import type {RootParams, SignInParams} from '../../types/navigation';
import {openLink} from './navigationRef';
import {stageRoutes, type Stage} from './stages';

/** The browser app is served under this; a phone's `ninefold://` links leave it out. */
const base = '/app/';

export const linkConfig: NonNullable<LinkingOptions<RootParams>['config']> = {
  path: base,
  screens: {
    SignIn: 'sign-in',
    SignUp: 'sign-up',
    ResetPassword: 'reset-password',
    AcceptInvite: 'invite',
    WorkspacePicker: 'workspaces',
    CreateWorkspace: 'workspaces/new',
    Tabs: {
      screens: {
        Calendar: 'calendar',
        Feed: 'feed',
        Library: 'library',
        Accounts: 'accounts',
        Settings: 'settings',
      },
    },
    Editor: {
      path: 'editor',
      parse: {mediaIds: (ids: string) => ids.split(',')},
      stringify: {mediaIds: (ids: string[]) => ids.join(',')},
    },
    ManualPost: 'manual/:postId',
    Connect: 'connect',
    Connected: 'connected',
    MediaPreview: 'media/:mediaId',
  },
};

type LinkState = NonNullable<ReturnType<typeof getStateFromPath>>;

/** The routes that a path names, if they exist at this stage. */
export function resolveLink(path: string, stage: Stage): LinkState | undefined {
  const state = getStateFromPath(
    path.startsWith(base) ? path : base + path,
    linkConfig,
  );
  const names: readonly string[] = stageRoutes[stage];
  return state?.routes.every(({name}) => names.includes(name))
    ? state
    : undefined;
}

/** A sign-in or sign-up that began at an invite lies over it. */
function inviteUnder({routes}: LinkState): LinkState['routes'] {
  const {invite}: SignInParams = routes[0]?.params ?? {};
  return invite ? [{name: 'AcceptInvite', params: {code: invite}}] : [];
}

export function createLinking(stage: Stage): LinkingOptions<RootParams> {
  const [home] = stageRoutes[stage];
  return {
    prefixes: ['ninefold://'],
    config: linkConfig,
    getStateFromPath: path => {
      const state = resolveLink(path, stage);
      if (state) {
        const routes = [...inviteUnder(state), ...state.routes];
        return {
          routes: routes[0]?.name === home ? routes : [{name: home}, ...routes],
        };
      }
      if (resolveLink(path, 'inWorkspace')) {
        openLink(path);
      }
      return undefined;
    },
    // Home is there already in an open app, so a link adds its screen and closes none.
    getActionFromState: (state, config) =>
      getActionFromState({routes: state.routes.slice(-1)}, config),
  };
}
