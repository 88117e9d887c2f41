import type {Post, SocialAccount} from '@ninefold/core';
import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {selectAccount} from '../../lib/store/directory';
import {useAppSelector} from '../../lib/store/hooks';
import type {ShownPost} from '../../lib/store/shownPosts';
import {accountLabel} from './NetworkIcon';
import {statusLook} from './StatusPill';
import {useTimeFormat} from './useTimeFormat';

/** A post that waits for a person opens ready to be posted; any other opens in the editor. */
export function useOpenPost(): (post: Pick<Post, 'id' | 'status'>) => void {
  const navigation = useNavigation();
  return useCallback(
    ({id, status}) =>
      navigation.navigate(status === 'notified' ? 'ManualPost' : 'Editor', {
        postId: id,
      }),
    [navigation],
  );
}

const spokenWords = 12;

interface PostButton {
  button: {testID: string; 'aria-label': string; onPress: () => void};
  account?: SocialAccount;
  time: string;
}

/** What every drawing of a post has in common, whatever its size. */
export function usePostButton(post: ShownPost, withDay = false): PostButton {
  const {t} = useTranslation();
  const format = useTimeFormat();
  const open = useOpenPost();
  const account = useAppSelector(state => selectAccount(state, post.accountId));
  const time = post.scheduledAt
    ? format[withDay ? 'dayAndTime' : 'time'](post.scheduledAt)
    : t('common.noDate');
  const label = [
    time,
    account && accountLabel(account),
    statusLook(post).label,
    post.waiting && t(`common.waiting.${post.waiting}`),
    post.caption.split(/\s+/, spokenWords).join(' '),
  ];
  return {
    button: {
      testID: `post-${post.id}`,
      'aria-label': label.filter(Boolean).join(', '),
      onPress: () => open(post),
    },
    account,
    time,
  };
}
