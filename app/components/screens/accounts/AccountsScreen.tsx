import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TabScreenProps} from '../../../types/navigation';
import {OfflineStrip, SyncNotices} from '../../shared';
import {Screen, Segmented} from '../../ui';
import {TeamPanel} from '../team/TeamPanel';
import {AccountList} from './AccountList';

const views = ['accounts', 'team'] as const;

export function AccountsScreen({
  route,
  navigation,
}: TabScreenProps<'Accounts'>): ReactElement {
  const {t} = useTranslation();
  const view = route.params?.view === 'team' ? 'team' : 'accounts';
  return (
    <Screen
      scroll
      title={t(`accounts.views.${view}`)}
      notices={
        <>
          <OfflineStrip message={t('settings.offline')} />
          <SyncNotices />
        </>
      }
      actions={
        <Segmented
          label={t('accounts.views.label')}
          options={views.map(value => ({
            value,
            label: t(`accounts.views.${value}`),
          }))}
          value={view}
          onChange={value => navigation.setParams({view: value})}
        />
      }>
      {view === 'team' ? <TeamPanel /> : <AccountList />}
    </Screen>
  );
}
