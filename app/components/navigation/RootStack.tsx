import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType, ReactElement} from 'react';
import type {RootParams, RootScreenProps} from '../../types/navigation';
import {ConnectedModal} from '../modals/connect/ConnectedModal';
import {ConnectModal} from '../modals/connect/ConnectModal';
import {EditorModal} from '../modals/editor/EditorModal';
import {ManualPostModal} from '../modals/manual-post/ManualPostModal';
import {MediaPreviewModal} from '../modals/media-preview/MediaPreviewModal';
import {AcceptInviteScreen} from '../screens/welcome/AcceptInviteScreen';
import {CreateWorkspaceScreen} from '../screens/welcome/CreateWorkspaceScreen';
import {ResetPasswordScreen} from '../screens/welcome/ResetPasswordScreen';
import {SignInScreen} from '../screens/welcome/SignInScreen';
import {SignUpScreen} from '../screens/welcome/SignUpScreen';
import {WorkspacePickerScreen} from '../screens/welcome/WorkspacePickerScreen';
import {useLayout} from '../ui';
import {modalLayout, pageLayout} from './screenLayouts';
import {stageRoutes, type RouteName, type Stage} from './stages';
import {Tabs} from './Tabs';

const Stack = createNativeStackNavigator<RootParams>();

const modals = {
  Editor: EditorModal,
  ManualPost: ManualPostModal,
  Connect: ConnectModal,
  Connected: ConnectedModal,
  MediaPreview: MediaPreviewModal,
};

const screens: {[Name in RouteName]: ComponentType<RootScreenProps<Name>>} = {
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  ResetPassword: ResetPasswordScreen,
  AcceptInvite: AcceptInviteScreen,
  WorkspacePicker: WorkspacePickerScreen,
  CreateWorkspace: CreateWorkspaceScreen,
  Tabs,
  ...modals,
};

interface RootStackProps {
  stage: Stage;
  workspaceId?: string;
}

export function RootStack({stage, workspaceId}: RootStackProps): ReactElement {
  const {wide} = useLayout();
  const asModal = {
    layout: modalLayout,
    options: {
      presentation: 'transparentModal',
      animation: wide ? 'fade' : 'slide_from_bottom',
    },
  } as const;
  return (
    <Stack.Navigator
      screenLayout={pageLayout}
      screenOptions={{headerShown: false}}>
      {stageRoutes[stage].map(name => (
        <Stack.Screen
          key={name}
          name={name}
          component={screens[name] as ComponentType}
          // Another workspace starts with fresh tabs.
          navigationKey={name === 'Tabs' ? workspaceId : undefined}
          {...(name in modals && asModal)}
        />
      ))}
    </Stack.Navigator>
  );
}
