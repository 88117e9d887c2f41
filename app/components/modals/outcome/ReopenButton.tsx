import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Post} from '@ninefold/core';
import {useAppSelector} from '../../../lib/store/hooks';
import {selectUser} from '../../../lib/store/session';
import {Button} from '../../ui';

interface ReopenButtonProps {
  post: Post;
}

/** Leads whoever posted or skipped a post by hand back to its Manual post screen. */
export function ReopenButton({post}: ReopenButtonProps): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const user = useAppSelector(selectUser);
  return post.handledBy === user?.id ? (
    <Button
      variant="outline"
      label={t('manual.reopen')}
      onPress={() => navigation.navigate('ManualPost', {postId: post.id})}
    />
  ) : null;
}
