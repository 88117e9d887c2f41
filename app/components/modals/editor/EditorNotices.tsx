import {faClockRotateLeft} from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import {faCloudArrowUp} from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../../lib/store/hooks';
import type {ShownPost} from '../../../lib/store/shownPosts';
import {OfflineStrip} from '../../shared';
import {Banner} from '../../ui';
import {ChangedElsewhere, type TooLate} from './ChangedElsewhere';
import type {FormState} from './usePostForm';
import type {Saving} from './useSaving';

interface EditorNoticesProps {
  post?: ShownPost;
  tooLate?: TooLate;
  state: FormState;
  saving: Saving;
}

export function EditorNotices({
  post,
  tooLate,
  state,
  saving,
}: EditorNoticesProps): ReactElement {
  const {t} = useTranslation();
  const isScheduledOnServer = useAppSelector(
    ({posts}) => post && posts.byId[post.id]?.status === 'scheduled',
  );
  const {error} = saving;
  return (
    <>
      {post && (
        <ChangedElsewhere
          post={post}
          tooLate={tooLate}
          state={state}
          saving={saving}
        />
      )}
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
