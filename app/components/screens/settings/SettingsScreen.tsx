import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRuntime} from '../../../lib/services/useRuntime';
import {OfflineStrip, SyncNotices} from '../../shared';
import {Screen, Text} from '../../ui';
import {LeavingSection} from './LeavingSection';
import {NotificationSettings} from './notifications/NotificationSettings';
import {PlanSection} from './PlanSection';
import {WorkspaceSection} from './WorkspaceSection';
import {YouSection} from './YouSection';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const {billing} = useRuntime();
  return (
    <Screen
      scroll
      title={t('settings.title')}
      notices={
        <>
          <OfflineStrip message={t('settings.offline')} />
          <SyncNotices />
        </>
      }>
      <WorkspaceSection />
      <NotificationSettings />
      <YouSection />
      {billing && <PlanSection billing={billing} />}
      <LeavingSection />
      <Text variant="small" color="quiet" centered>
        {t('settings.credit')}
      </Text>
    </Screen>
  );
}
