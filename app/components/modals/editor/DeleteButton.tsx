import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import type {Post} from '@ninefold/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {deletePost} from '../../../lib/services/posts/savePosts';
import {useRuntime} from '../../../lib/services/useRuntime';
import {selectAccount} from '../../../lib/store/directory';
import {IconButton, useConfirm, useToast} from '../../ui';
import {delayMessage, deleteQuestion} from './wording';

interface DeleteButtonProps {
  post: Post;
  onLeave: () => void;
}

export function DeleteButton({post, onLeave}: DeleteButtonProps): ReactElement {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const confirm = useConfirm();
  const toast = useToast();

  async function remove(): Promise<void> {
    const account = selectAccount(runtime.store.getState(), post.accountId);
    if (!(await confirm(deleteQuestion(post, account)))) {
      return;
    }
    onLeave();
    const outcome = await deletePost(runtime, post);
    if (outcome.state === 'sent') {
      toast({message: t('editor.done.deleted')});
    } else if (outcome.state === 'queued') {
      toast({message: delayMessage(outcome.error, post)});
    } else {
      toast({
        message: t('editor.done.notDeleted', {reason: outcome.error.message}),
      });
    }
  }

  return (
    <IconButton
      outlined
      icon={faTrashCan}
      color="urgent"
      label={t('common.delete')}
      onPress={remove}
    />
  );
}
