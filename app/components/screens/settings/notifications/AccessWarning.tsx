import {faBellSlash} from '@fortawesome/free-solid-svg-icons/faBellSlash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRuntime} from '../../../../lib/services/useRuntime';
import {useAppSelector} from '../../../../lib/store/hooks';
import {selectAccess} from '../../../../lib/store/reminders';
import {Banner} from '../../../ui';

/** What keeps this device from telling its owner on time, and the way to mend it. */
export function AccessWarning(): ReactElement | null {
  const {t} = useTranslation();
  const {reminders, platform} = useRuntime();
  const {openSettings} = platform.notifications;
  const access = useAppSelector(selectAccess);
  if (!access || (access.permission === 'granted' && access.exactAlarms)) {
    return null;
  }

  const toSettings = (part: 'permission' | 'exactAlarms') =>
    openSettings
      ? {label: t('common.openSettings'), onPress: () => openSettings(part)}
      : undefined;
  const {words, action} = (
    {
      granted: {words: 'inexact', action: toSettings('exactAlarms')},
      denied: {
        words: openSettings ? 'denied' : 'deniedInBrowser',
        action: toSettings('permission'),
      },
      unasked: {
        words: 'unasked',
        action: {
          label: t('manual.settings.allow'),
          onPress: reminders.askForAccess,
        },
      },
      unsupported: {words: 'unsupported', action: undefined},
    } as const
  )[access.permission];
  return (
    <Banner
      tone="warning"
      icon={faBellSlash}
      title={t(`manual.settings.warnings.${words}.title`)}
      message={t(`manual.settings.warnings.${words}.message`)}
      action={action}
    />
  );
}
