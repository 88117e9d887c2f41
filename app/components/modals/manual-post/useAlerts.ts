import {pathFor} from '@ninefold/core';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useRuntime} from '../../../lib/services/useRuntime';
import {selectDuties} from '../../../lib/store/duties';
import {openLink} from '../../navigation/navigationRef';
import {useToast} from '../../ui';

/** Opens what a tapped notification is about, and shows in the app what the system will not. */
export function useAlerts(): void {
  const {t} = useTranslation();
  const {store, platform, reminders} = useRuntime();
  const toast = useToast();

  useEffect(() => {
    // A phone often closes this app while Instagram is open; the question must still be asked.
    const state = store.getState();
    const unanswered = selectDuties(state).find(
      ({post}) =>
        post.status === 'notified' &&
        state.reminders.progress[post.id]?.trip === 'away',
    );
    if (unanswered && platform.name !== 'web') {
      openLink(pathFor(unanswered.reminder));
    }
    return platform.notifications.onTap(data => openLink(pathFor(data)));
  }, [store, platform]);

  useEffect(
    () =>
      reminders.onUnshown(message =>
        toast({
          message: message.title,
          action: message.workspaceId
            ? {
                label: t('manual.alert.open'),
                onPress: () => openLink(pathFor(message)),
              }
            : undefined,
        }),
      ),
    [reminders, toast, t],
  );
}
