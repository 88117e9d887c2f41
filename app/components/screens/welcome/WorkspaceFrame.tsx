import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectWorkspace, selectWorkspaces} from '../../../lib/store/directory';
import {useAppSelector} from '../../../lib/store/hooks';
import {selectUser} from '../../../lib/store/session';
import type {RootState} from '../../../lib/store/store';
import {SyncNotices} from '../../shared/SyncNotices';
import {Banner, Button} from '../../ui';
import {DeleteMeDialog} from '../settings/dialogs/DeleteMeDialog';
import {useSignOut} from '../settings/useSignOut';
import {OtherWay} from './OtherWay';
import {WelcomeFrame} from './WelcomeFrame';

const selectHasLostWorkspace = (state: RootState): boolean =>
  state.session.workspaceId !== null &&
  selectWorkspaces(state) !== null &&
  !selectWorkspace(state);

interface WorkspaceFrameProps {
  title: string;
  message?: string;
  children: ReactNode;
}

/** What choosing and creating a workspace share. Settings may be out of reach here. */
export function WorkspaceFrame({
  children,
  ...titles
}: WorkspaceFrameProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const email = useAppSelector(selectUser)?.email ?? '';
  const hasLostWorkspace = useAppSelector(selectHasLostWorkspace);
  const hasNoWorkspace = useAppSelector(selectWorkspaces)?.length === 0;
  const [isDeleting, setDeleting] = useState(false);
  const signOut = useSignOut();
  return (
    <WelcomeFrame
      {...titles}
      footer={
        <>
          <OtherWay
            prompt={t('welcome.signedInAs', {email})}
            label={t('settings.signOut.action')}
            onPress={signOut}
          />
          {hasNoWorkspace && (
            <Button
              variant="dangerLink"
              label={t('settings.deleteMe.title')}
              onPress={() => setDeleting(true)}
            />
          )}
        </>
      }>
      {hasLostWorkspace && (
        <>
          <Banner tone="warning" message={t('welcome.lostWorkspace')} />
          <SyncNotices outsideWorkspace />
        </>
      )}
      {children}
      <Button
        variant="link"
        label={t('welcome.haveInvite')}
        onPress={() => navigation.navigate('AcceptInvite')}
      />
      {isDeleting && <DeleteMeDialog onClose={() => setDeleting(false)} />}
    </WelcomeFrame>
  );
}
