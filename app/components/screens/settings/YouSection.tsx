import {faRightFromBracket} from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import {faUser} from '@fortawesome/free-solid-svg-icons/faUser';
import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLoad} from '../../../lib/services/useLoad';
import {useRuntime} from '../../../lib/services/useRuntime';
import {useAppSelector} from '../../../lib/store/hooks';
import {selectUser, userChanged} from '../../../lib/store/session';
import {Row, RowList, Section} from '../../ui';
import {DialogRow} from './DialogRow';
import {DisplayNameDialog} from './dialogs/DisplayNameDialog';
import {useSignOut} from './useSignOut';

export function YouSection(): ReactElement {
  const {t} = useTranslation();
  const {request, store} = useRuntime();
  const user = useAppSelector(selectUser);
  const signOut = useSignOut();
  // The name may have been changed on another device.
  useLoad(
    useCallback(
      async () => store.dispatch(userChanged(await request('getMe', {}))),
      [request, store],
    ),
  );
  return (
    <Section label={t('settings.you.title')}>
      <RowList>
        <DialogRow
          icon={faUser}
          title={t('settings.you.displayName')}
          subtitle={user?.displayName}
          opens={DisplayNameDialog}
        />
        <Row
          icon={faRightFromBracket}
          title={t('settings.signOut.action')}
          subtitle={user?.email}
          trailing={null}
          onPress={signOut}
        />
      </RowList>
    </Section>
  );
}
