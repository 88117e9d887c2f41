import {useTranslation} from 'react-i18next';
import {signOut} from '../../../lib/services/signOut';
import {useRuntime} from '../../../lib/services/useRuntime';
import {selectOutbox} from '../../../lib/store/outbox';
import {selectUnsentUploadCount} from '../../../lib/store/uploads';
import {useConfirm} from '../../ui';

/** Signs out, after a warning if that would discard anything. */
export function useSignOut(): () => Promise<void> {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const confirm = useConfirm();
  return async () => {
    const state = runtime.store.getState();
    const total = selectOutbox(state).length + selectUnsentUploadCount(state);
    const isAgreed =
      total === 0 ||
      (await confirm({
        title: t('settings.signOut.title'),
        message: t('settings.signOut.waiting', {total}),
        confirmLabel: t('settings.signOut.action'),
        cancelLabel: t('settings.signOut.stay'),
        destructive: true,
      }));
    if (isAgreed) {
      await signOut(runtime);
    }
  };
}
