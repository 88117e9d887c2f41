import type {RootParams} from '../../types/navigation';

export type RouteName = keyof RootParams;

/** How far a person has come decides which routes exist. */
export type Stage =
  'signedOut' | 'firstWorkspace' | 'choosingWorkspace' | 'inWorkspace';

/** The first route of each stage is its home, and lies under all the others. */
export const stageRoutes: Record<Stage, readonly [RouteName, ...RouteName[]]> =
  {
    signedOut: ['SignIn', 'SignUp', 'ResetPassword', 'AcceptInvite'],
    firstWorkspace: ['CreateWorkspace', 'AcceptInvite', 'ManualPost'],
    choosingWorkspace: [
      'WorkspacePicker',
      'CreateWorkspace',
      'AcceptInvite',
      'ManualPost',
    ],
    inWorkspace: [
      'Tabs',
      'WorkspacePicker',
      'CreateWorkspace',
      'AcceptInvite',
      'ManualPost',
      'Editor',
      'Connect',
      'Connected',
      'MediaPreview',
    ],
  };
