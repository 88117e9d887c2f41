import {
  networkLimits,
  type ApiError,
  type Post,
  type SocialAccount,
} from '@ninefold/core';
import {i18n} from '../../../locales';
import type {Question} from '../../ui';
import type {Target} from './review';

export function unscheduleQuestion(): Question {
  return {
    title: i18n.t('editor.unschedule.title'),
    message: i18n.t('editor.unschedule.message'),
    confirmLabel: i18n.t('editor.saveDraft'),
  };
}

export function postNowQuestion(targets: Target[]): Question {
  const sentences = (['auto', 'notify'] as const).flatMap(mode => {
    const handles = targets
      .filter(({publishMode}) => publishMode === mode)
      .map(
        ({account}) =>
          `@${account.handle} (${networkLimits[account.network].name})`,
      );
    return handles.length > 0
      ? i18n.t(`editor.now.${mode}`, {accounts: handles.join(', ')})
      : [];
  });
  return {
    title: i18n.t('editor.now.title'),
    message: sentences.join(' '),
    confirmLabel: i18n.t('editor.postNow'),
  };
}

export function deleteQuestion(
  {status}: Post,
  account?: SocialAccount,
): Question {
  return {
    title: i18n.t('editor.remove.title'),
    message:
      status === 'published' && account
        ? i18n.t('editor.remove.published', {
            network: networkLimits[account.network].name,
          })
        : i18n.t('editor.remove.message'),
    confirmLabel: i18n.t('common.delete'),
    destructive: true,
  };
}

/** What it means that a write to this post has to wait. */
export function delayMessage(delay: ApiError, post?: Post): string {
  if (post?.status === 'scheduled' && post.version > 0) {
    return i18n.t('editor.done.queuedChange');
  }
  return i18n.t(
    delay.code === 'timeout' ? 'editor.done.slow' : 'editor.done.queued',
  );
}
