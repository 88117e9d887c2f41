import {faCalendarXmark} from '@fortawesome/free-solid-svg-icons/faCalendarXmark';
import {editLock} from '@ninefold/core';
import {useNavigation} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {isRefusal} from '../../../lib/api/failures';
import {usePost} from '../../../lib/services/posts/usePosts';
import {useAppDispatch, useWorkspace} from '../../../lib/store/hooks';
import {workspaceChosen} from '../../../lib/store/session';
import type {EditorParams, RootScreenProps} from '../../../types/navigation';
import {openLink} from '../../navigation/navigationRef';
import {EmptyState, ErrorState, LoadingState, ModalFrame} from '../../ui';
import {PostDetails} from './PostDetails';
import {PostEditor} from './PostEditor';
import {usePostForm} from './usePostForm';

export function EditorModal({
  route: {params = {}},
}: RootScreenProps<'Editor'>): ReactElement {
  return <Editor key={params.postId} {...params} />;
}

function Editor(params: EditorParams): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const workspace = useWorkspace();
  const {postId} = params;
  const {post: live, isLoading, error, reload} = usePost(postId);
  // Edits outlive a post that is deleted under them.
  const [post, setPost] = useState(live);
  if (live && live !== post) {
    setPost(live);
  }
  const state = usePostForm(params, post);

  // A link in a mail or a push may name a post in another of the person's workspaces.
  const otherWorkspaceId =
    post?.workspaceId === workspace.id ? undefined : post?.workspaceId;
  const [openedIn] = useState(workspace.id);
  useEffect(() => {
    if (otherWorkspaceId && otherWorkspaceId !== openedIn) {
      dispatch(workspaceChosen(otherWorkspaceId));
      openLink(`editor?postId=${postId}`);
    }
  }, [dispatch, otherWorkspaceId, openedIn, postId]);

  const isLocked = post !== undefined && editLock(post) !== null;
  if (!postId || (post && !otherWorkspaceId && (live || state.isDirty))) {
    if (isLocked && !state.isDirty) {
      return <PostDetails post={post} />;
    }
    const lateness = isLocked ? 'locked' : undefined;
    return (
      <PostEditor
        post={post}
        tooLate={post && !live ? 'deleted' : lateness}
        isLoading={isLoading}
        state={state}
        onConflict={reload}
      />
    );
  }

  let body = (
    <EmptyState
      icon={faCalendarXmark}
      title={t('editor.gone.title')}
      message={t('editor.gone.message')}
      action={{label: t('common.done'), onPress: navigation.goBack}}
    />
  );
  if (isLoading || otherWorkspaceId) {
    body = <LoadingState />;
  } else if (error && !isRefusal(error)) {
    body = <ErrorState message={error.message} onRetry={reload} />;
  }
  return (
    <ModalFrame title={t('editor.title.view')} onClose={navigation.goBack}>
      {body}
    </ModalFrame>
  );
}
