import {
  checkContent,
  compareSlots,
  draftLimits,
  isUndatedDraft,
  publishModeFor,
  slotDrafts,
  startOfDay,
  type DraftSlot,
  type Post,
  type SocialAccount,
} from '@ninefold/core';
import {useTranslation} from 'react-i18next';
import {problemText} from '../../../lib/helpers/problemText';
import {useMediaItems} from '../../../lib/services/media/useMediaItems';
import {usePosts} from '../../../lib/services/posts/usePosts';
import {useWorkspace} from '../../../lib/store/hooks';
import {useNow, useTimeFormat} from '../../shared';

export interface DraftPlan {
  isLoading: boolean;
  slots: DraftSlot<Post>[];
  blocked: {post: Post; reason: string}[];
  /** Drafts that are ready, but past the most that one call takes. */
  leftOver: number;
}

/** What "Schedule drafts" would do with an account's undated drafts. */
export function useDraftPlan(
  account: SocialAccount,
  planned: Post[],
): DraftPlan {
  const {t} = useTranslation();
  const workspace = useWorkspace();
  const now = useNow();
  const from = startOfDay(useTimeFormat().wall(now).day, workspace.timezone);
  const {posts, isLoading} = usePosts({accountId: account.id, from});
  const drafts = planned.filter(isUndatedDraft).sort(compareSlots);
  const media = useMediaItems(workspace.id, [
    ...new Set(drafts.flatMap(post => post.mediaIds)),
  ]);
  const mediaById = new Map(media.items.map(item => [item?.id, item]));

  function faultOf({mediaIds, caption, byHand}: Post): string | undefined {
    const slides = mediaIds.flatMap(id => mediaById.get(id) ?? []);
    if (slides.length < mediaIds.length) {
      return t('feed.drafts.mediaUnknown');
    }
    const [problem] = checkContent({
      network: account.network,
      publishMode: publishModeFor(account, byHand),
      caption,
      slides,
    });
    return problem && problemText(problem);
  }

  const ready: Post[] = [];
  const blocked: DraftPlan['blocked'] = [];
  for (const post of drafts) {
    const reason = faultOf(post);
    if (reason) {
      blocked.push({post, reason});
    } else {
      ready.push(post);
    }
  }
  const slots = slotDrafts(ready.slice(0, draftLimits.postsAtOnce), {
    posts,
    workspace,
    now,
  });
  return {
    isLoading: isLoading || media.isLoading,
    slots,
    blocked,
    leftOver: ready.length - slots.length,
  };
}
