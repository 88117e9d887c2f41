import {notificationIdOf, pathFor} from '@ninefold/core';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useRuntime} from '../../../lib/services/useRuntime';
import {selectDuties} from '../../../lib/store/duties';
import {openLink} from '../../navigation/navigationRef';
import {useOverlayControls, type ToastContent} from '../../ui/overlays/context';

/** Opens what a tapped notification is about, and shows in the app what the system will not. */
export function useAlerts(): void {
  const {t} = useTranslation();
  const {store, platform, reminders} = useRuntime();
  const {setToast} = useOverlayControls();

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

  useEffect(() => {
    let last: {id: string; toast: ToastContent} | undefined;
    return reminders.onUnshown(message => {
      const id = notificationIdOf(message);
      if (message.kind === 'clear') {
        const stale = last?.id === id && last.toast;
        setToast(showing => (showing === stale ? null : showing));
        return;
      }
      const open = {
        label: t('manual.alert.open'),
        onPress: () => openLink(pathFor(message)),
      };
      const action = message.workspaceId ? open : undefined;
      last = {id, toast: {message: message.title, action}};
      setToast(last.toast);
    });
  }, [reminders, setToast, t]);
}
