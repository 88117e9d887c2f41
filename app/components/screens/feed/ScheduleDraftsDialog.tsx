import type {Post, SocialAccount} from '@ninefold/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {scheduleDrafts} from '../../../lib/services/feed/writes';
import {useRuntime} from '../../../lib/services/useRuntime';
import {useWorkspace} from '../../../lib/store/hooks';
import {PostThumbnail, useOpenPost, useTimeFormat} from '../../shared';
import {
  Button,
  LoadingState,
  ModalFrame,
  Row,
  RowList,
  Section,
  Text,
  useToast,
} from '../../ui';
import {firstWords} from './grid/tileWords';
import {outcomeText} from './outcomeText';
import {useDraftPlan} from './useDraftPlan';

interface ScheduleDraftsDialogProps {
  account: SocialAccount;
  planned: Post[];
  onClose: () => void;
}

const pictureOf = (post: Post): ReactElement => (
  <PostThumbnail post={post} size={48} />
);

export function ScheduleDraftsDialog({
  account,
  planned,
  onClose,
}: ScheduleDraftsDialogProps): ReactElement {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const {defaultPostingTime} = useWorkspace();
  const format = useTimeFormat();
  const toast = useToast();
  const open = useOpenPost();
  const {isLoading, slots, blocked, leftOver} = useDraftPlan(account, planned);
  const count = slots.length;
  const nameOf = ({caption}: Post): string =>
    firstWords(caption) || t('common.noCaption');

  async function schedule(): Promise<void> {
    onClose();
    const outcome = await scheduleDrafts(runtime, slots);
    toast({message: outcomeText(outcome, t('feed.drafts.done', {count}))});
  }

  function mend(post: Post): void {
    onClose();
    open(post);
  }

  return (
    <ModalFrame
      title={t('feed.drafts.title')}
      subtitle={t('feed.drafts.subtitle', {
        time: format.clock(defaultPostingTime),
        zone: format.zoneName,
      })}
      onClose={onClose}
      width={480}
      footer={
        !isLoading && (
          <Button
            grow
            label={t('feed.drafts.confirm', {count})}
            disabled={count === 0}
            onPress={schedule}
          />
        )
      }>
      {isLoading ? (
        <LoadingState />
      ) : (
        <>
          {blocked.length > 0 && (
            <Section label={t('feed.drafts.blocked')}>
              <RowList>
                {blocked.map(({post, reason}) => (
                  <Row
                    key={post.id}
                    leading={pictureOf(post)}
                    title={nameOf(post)}
                    color="urgent"
                    subtitle={reason}
                    onPress={() => mend(post)}
                  />
                ))}
              </RowList>
            </Section>
          )}
          {count > 0 && (
            <Section
              label={t('feed.drafts.ready')}
              hint={
                leftOver > 0
                  ? t('feed.drafts.later', {count: leftOver})
                  : undefined
              }>
              <RowList>
                {slots.map(({post, to}) => (
                  <Row
                    key={post.id}
                    leading={pictureOf(post)}
                    title={format.dayAndTime(to.scheduledAt)}
                    subtitle={nameOf(post)}
                    onPress={() => mend(post)}
                  />
                ))}
              </RowList>
            </Section>
          )}
          {count + blocked.length === 0 && (
            <Text color="quiet">{t('feed.drafts.none')}</Text>
          )}
        </>
      )}
    </ModalFrame>
  );
}
