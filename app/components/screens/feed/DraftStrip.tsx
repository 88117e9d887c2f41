import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {isUndatedDraft, type Post} from '@ninefold/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {updatePost} from '../../../lib/services/posts/savePosts';
import {useRuntime} from '../../../lib/services/useRuntime';
import {useOpenPost, useTimeFormat} from '../../shared';
import {Banner, useToast} from '../../ui';
import {outcomeText} from './outcomeText';
import type {Planner} from './usePlanner';

interface DraftStripProps {
  planner: Planner;
  onScheduleDrafts: () => void;
}

/** Offers to schedule a draft that has taken a scheduled post's slot, or else those with no date. */
export function DraftStrip({
  planner,
  onScheduleDrafts,
}: DraftStripProps): ReactElement | null {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const {dayAndTime} = useTimeFormat();
  const toast = useToast();
  const open = useOpenPost();
  const {gap, planned} = planner;
  const count = planned.filter(isUndatedDraft).length;

  async function schedule(post: Post, time: string): Promise<void> {
    const outcome = await updatePost(runtime, post, {status: 'scheduled'});
    toast({
      message: outcomeText(outcome, t('feed.gap.scheduled', {time})),
      action: {label: t('feed.gap.open'), onPress: () => open(post)},
    });
  }

  if (gap?.scheduledAt) {
    const time = dayAndTime(gap.scheduledAt);
    return (
      <Banner
        flush
        tone="warning"
        icon={faTriangleExclamation}
        message={t('feed.gap.message', {time})}
        action={{
          label: t('feed.gap.action'),
          onPress: () => schedule(gap, time),
        }}
        onDismiss={planner.dismissGap}
      />
    );
  }
  return count > 0 && !planner.isPreview ? (
    <Banner
      flush
      icon={faPen}
      message={t('feed.drafts.undated', {count})}
      action={{label: t('feed.drafts.title'), onPress: onScheduleDrafts}}
    />
  ) : null;
}
