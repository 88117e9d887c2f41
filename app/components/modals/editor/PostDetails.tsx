import type {Post} from '@ninefold/core';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {selectAccount} from '../../../lib/store/directory';
import {useAppSelector} from '../../../lib/store/hooks';
import {
  AccountBadge,
  OfflineStrip,
  StatusPill,
  useTimeFormat,
} from '../../shared';
import {Button, Card, ModalFrame, Text} from '../../ui';
import {PostOutcome} from '../outcome/PostOutcome';
import {DeleteButton} from './DeleteButton';
import {Slide, SlideRow} from './Slide';
import {useSlides} from './useSlides';

interface PostDetailsProps {
  post: Post;
}

/** A post that can no longer be edited: it is going out, is live, or may be. */
export function PostDetails({post}: PostDetailsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const format = useTimeFormat();
  const account = useAppSelector(state => selectAccount(state, post.accountId));
  const slides = useSlides(post.mediaIds);
  return (
    <ModalFrame
      title={t('editor.title.view')}
      subtitle={
        post.scheduledAt
          ? `${format.dayAndTime(post.scheduledAt)} · ${format.zoneName}`
          : undefined
      }
      onClose={navigation.goBack}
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
      <Card>
        {account && <AccountBadge account={account} />}
        {slides.length > 0 && (
          <SlideRow>
            {slides.map((item, index) => (
              <Slide key={index} item={item} number={index + 1} />
            ))}
          </SlideRow>
        )}
        <Text selectable color={post.caption ? 'text' : 'quiet'}>
          {post.caption || t('common.noCaption')}
        </Text>
      </Card>
    </ModalFrame>
  );
}
