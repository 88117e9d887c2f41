import {faClockRotateLeft} from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import {faCloudArrowUp} from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type {ApiError} from '@ninefold/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../../lib/store/hooks';
import type {ShownPost} from '../../../lib/store/shownPosts';
import {OfflineStrip} from '../../shared';
import {Banner} from '../../ui';
import type {FormState} from './usePostForm';

interface EditorNoticesProps {
  post?: ShownPost;
  state: FormState;
  error: ApiError | null;
}

export function EditorNotices({
  post,
  state,
  error,
}: EditorNoticesProps): ReactElement {
  const {t} = useTranslation();
  const isScheduledOnServer = useAppSelector(
    ({posts}) => post && posts.byId[post.id]?.status === 'scheduled',
  );
  return (
    <>
      {error && !(post && error.status === 409) && (
        <Banner
          flush
          tone="danger"
          icon={faTriangleExclamation}
          message={error.message}
        />
      )}
      {state.isRestored && (
        <Banner
          flush
          icon={faClockRotateLeft}
          message={t('editor.notice.restored')}
          action={{label: t('editor.leave.confirm'), onPress: state.discard}}
        />
      )}
      {post?.waiting ? (
        <Banner
          flush
          tone="warning"
          icon={faCloudArrowUp}
          title={t(`common.waiting.${post.waiting}`)}
          message={t(
            isScheduledOnServer
              ? 'editor.notice.queuedEdit'
              : 'editor.notice.queuedNew',
          )}
        />
      ) : (
        <OfflineStrip message={t('editor.notice.offline')} />
      )}
    </>
  );
}
