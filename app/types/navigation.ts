import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type TabParams = {
  Calendar: {day?: string} | undefined;
  Feed: undefined;
  Library: undefined;
  Accounts: {view?: 'accounts' | 'team'} | undefined;
  Settings: undefined;
};

export interface EditorParams {
  postId?: string;
  /** `2027-01-11`, in the workspace's timezone. */
  day?: string;
  /** `18:30`, in the workspace's timezone. */
  time?: string;
  accountId?: string;
  mediaIds?: string[];
}

export interface SignInParams {
  email?: string;
  /** The code of the invite to accept afterwards, so that a reload keeps it. */
  invite?: string;
}

export type RootParams = {
  SignIn: SignInParams | undefined;
  SignUp: SignInParams | undefined;
  ResetPassword: SignInParams | undefined;
  AcceptInvite: {code?: string} | undefined;
  WorkspacePicker: undefined;
  CreateWorkspace: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Editor: EditorParams | undefined;
  ManualPost: {postId: string};
  Connect: {accountId?: string} | undefined;
  /** `ticket` is what a network's sign-in came back with. */
  Connected: {ticket?: string} | undefined;
  MediaPreview: {mediaId: string};
};

export type RootScreenProps<Name extends keyof RootParams> =
  NativeStackScreenProps<RootParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  RootScreenProps<keyof RootParams>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams {}
  }
}
