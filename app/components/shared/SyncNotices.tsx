import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../lib/platform/context';
import {useAppDispatch, useAppSelector} from '../../lib/store/hooks';
import {
  noticeDismissed,
  selectNotices,
  type Notice,
} from '../../lib/store/notices';
import {Banner, useToast, type Action} from '../ui';

interface SyncNoticesProps {
  /** Where no post can be opened, but kept text can still be copied. */
  outsideWorkspace?: boolean;
}

/** What became of writes that were sent after the person had moved on, one at a time. */
export function SyncNotices({
  outsideWorkspace,
}: SyncNoticesProps): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const {clipboard} = usePlatform();
  const [notice] = useAppSelector(selectNotices);

  function actionOf({keptText, postId}: Notice): Action | undefined {
    if (keptText) {
      return {
        label: t('sync.copyText'),
        onPress: () =>
          clipboard
            .copy(keptText)
            .then(() => toast({message: t('sync.copied')})),
      };
    }
    return postId && !outsideWorkspace
      ? {
          label: t('sync.openPost'),
          onPress: () => navigation.navigate('Editor', {postId}),
        }
      : undefined;
  }

  return notice ? (
    <Banner
      flush={!outsideWorkspace}
      tone="warning"
      icon={faTriangleExclamation}
      message={notice.message}
      action={actionOf(notice)}
      onDismiss={() => dispatch(noticeDismissed(notice.id))}
    />
  ) : null;
}
