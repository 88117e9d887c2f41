import {needsPerson, type Post} from '@ninefold/core';
import {useTranslation} from 'react-i18next';
import {useHandWords} from './useHandWords';

export function useOutcomeWords(
  post: Post,
  isMine: boolean,
): [title: string, message: string] {
  const {t} = useTranslation('translation', {keyPrefix: 'manual.outcome'});
  const {nameOf, when, zoneName} = useHandWords(post);
  const {status, scheduledAt, handledBy, handledAt} = post;
  if (handledBy && handledAt) {
    const record = {name: nameOf(handledBy), when: when(handledAt)};
    return status === 'skipped'
      ? [t('skipped'), t('skippedBy', record)]
      : [t(isMine ? 'posted' : 'alreadyPosted'), t('postedBy', record)];
  }
  if (status === 'published') {
    return [t('alreadyPosted'), t('published')];
  }
  if (status === 'draft') {
    return [t('draft'), t('draftMessage')];
  }
  return needsPerson(post) && scheduledAt
    ? [t('moved'), t('movedTo', {when: when(scheduledAt), zone: zoneName})]
    : [t('auto'), t('autoMessage')];
}
