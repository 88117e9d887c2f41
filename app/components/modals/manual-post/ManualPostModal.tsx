import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import {pathFor} from '@ninefold/core';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePost} from '../../../lib/services/posts/usePosts';
import {useRuntime} from '../../../lib/services/useRuntime';
import {selectAccount, selectWorkspaces} from '../../../lib/store/directory';
import {memberOf, selectUserId} from '../../../lib/store/duties';
import {useAppSelector} from '../../../lib/store/hooks';
import {selectToken, workspaceChosen} from '../../../lib/store/session';
import type {RootScreenProps} from '../../../types/navigation';
import {openLink} from '../../navigation/navigationRef';
import {EmptyState, ErrorState, LoadingState, ModalFrame} from '../../ui';
import {HandPost} from './HandPost';

export function ManualPostModal({
  route,
  navigation,
}: RootScreenProps<'ManualPost'>): ReactElement {
  const {t} = useTranslation();
  const {postId} = route.params;
  const {store, sync} = useRuntime();
  const {post, error, reload} = usePost(postId);
  const account = useAppSelector(
    state => post && selectAccount(state, post.accountId),
  );
  const isDeleted = useAppSelector(state => postId in state.posts.removed);
  const workspaces = useAppSelector(selectWorkspaces);
  const userId = useAppSelector(selectUserId);
  const workspaceId = account?.workspaceId;

  useEffect(() => {
    if (workspaceId) {
      store.dispatch(workspaceChosen(workspaceId));
    }
  }, [store, workspaceId]);

  // A session that turns out to have ended comes back here after sign-in.
  useEffect(
    () => () => {
      if (!selectToken(store.getState())) {
        openLink(pathFor({postId}));
      }
    },
    [store, postId],
  );

  if (post && account) {
    const member = memberOf(workspaces, post.workspaceId, userId);
    return (
      <HandPost
        key={postId}
        scene={{post, account, member}}
        onClose={navigation.goBack}
        onEdit={() => navigation.replace('Editor', {postId})}
        onNext={nextId => navigation.setParams({postId: nextId})}
      />
    );
  }

  function retry(): void {
    reload();
    // Its account may be missing too.
    void sync.run();
  }

  const isGone = isDeleted || error?.status === 404;
  return (
    <ModalFrame title={t('manual.untitled')} onClose={navigation.goBack}>
      {isGone && (
        <EmptyState
          icon={faTrashCan}
          tone="neutral"
          title={t('manual.gone.title')}
          message={t('manual.gone.message')}
          action={{label: t('common.done'), onPress: navigation.goBack}}
        />
      )}
      {!isGone && error && (
        <ErrorState message={error.message} onRetry={retry} />
      )}
      {!isGone && !error && <LoadingState />}
    </ModalFrame>
  );
}
