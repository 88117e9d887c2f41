import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRuntime} from '../../../lib/services/useRuntime';
import {selectDuties} from '../../../lib/store/duties';
import {useAppSelector} from '../../../lib/store/hooks';
import {promptDismissed} from '../../../lib/store/reminders';
import type {RootState} from '../../../lib/store/store';
import {Banner} from '../../ui';

/** The system asks only once, so we wait until a post gives the person a reason to say yes. */
function selectShouldAsk(state: RootState): boolean {
  const {access, isPushOn, isPromptDismissed} = state.reminders;
  return (
    access?.permission === 'unasked' &&
    isPushOn &&
    !isPromptDismissed &&
    selectDuties(state).some(({isApprover}) => isApprover)
  );
}

export function NotificationPrompt(): ReactElement | null {
  const {t} = useTranslation();
  const {store, reminders} = useRuntime();
  return useAppSelector(selectShouldAsk) ? (
    <Banner
      flush
      icon={faBell}
      message={t('manual.prompt')}
      action={{
        label: t('manual.settings.allow'),
        onPress: reminders.askForAccess,
      }}
      onDismiss={() => store.dispatch(promptDismissed())}
    />
  ) : null;
}
