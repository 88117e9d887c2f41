import type {Post} from '@ninefold/core';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useMediaItems} from '../../../lib/services/media/useMediaItems';
import {selectAccount} from '../../../lib/store/directory';
import {useAppSelector} from '../../../lib/store/hooks';
import {OfflineStrip, StatusPill, useTimeFormat} from '../../shared';
import {Button, ModalFrame} from '../../ui';
import {PostOutcome} from '../outcome/PostOutcome';
import {DeleteButton} from './DeleteButton';
import {PostPreview} from './PostPreview';

interface PostDetailsProps {
  post: Post;
}

/** A post that can no longer be edited: it is going out, is live, or may be. */
export function PostDetails({post}: PostDetailsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const format = useTimeFormat();
  const account = useAppSelector(state => selectAccount(state, post.accountId));
  const slides = useMediaItems(post.workspaceId, post.mediaIds).items;
  return (
    <ModalFrame
      title={t('editor.title.view')}
      subtitle={
        post.scheduledAt
          ? `${format.dayAndTime(post.scheduledAt)} · ${format.zoneName}`
          : undefined
      }
      onClose={navigation.goBack}
      width={480}
      actions={<StatusPill post={post} />}
      notices={<OfflineStrip />}
      footer={
        <>
          {post.status !== 'publishing' && (
            <DeleteButton post={post} onLeave={navigation.goBack} />
          )}
          <Button
            grow
            variant="secondary"
            label={t('common.done')}
            onPress={navigation.goBack}
          />
        </>
      }>
      <PostOutcome post={post} />
      <PostPreview account={account} slides={slides} caption={post.caption} />
    </ModalFrame>
  );
}
