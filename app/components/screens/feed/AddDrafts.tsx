import {draftLimits} from '@ninefold/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {createPosts} from '../../../lib/services/posts/savePosts';
import {useRuntime} from '../../../lib/services/useRuntime';
import {MediaPicker} from '../../modals/media-picker/MediaPicker';
import {useToast} from '../../ui';

interface AddDraftsProps {
  accountId: string;
  onClose: () => void;
}

/** Makes an undated draft of each item that is picked. The first one picked goes out first. */
export function AddDrafts({accountId, onClose}: AddDraftsProps): ReactElement {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const toast = useToast();

  async function add(mediaIds: string[]): Promise<void> {
    onClose();
    const drafts = mediaIds.map(id => ({accountId, mediaIds: [id]}));
    while (drafts.length > 0) {
      const outcome = await createPosts(
        runtime,
        drafts.splice(0, draftLimits.postsAtOnce),
      );
      if (outcome.state === 'refused') {
        return toast({message: outcome.error.message});
      }
      toast({
        message: t('feed.added', {count: mediaIds.length - drafts.length}),
      });
    }
  }

  return <MediaPicker selectedIds={[]} onDone={add} onClose={onClose} />;
}
