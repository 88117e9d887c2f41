import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {editLock, type Post} from '@ninefold/core';
import {selectAccount} from '../../../lib/store/directory';
import {useAppSelector} from '../../../lib/store/hooks';
import {space} from '../../../styles/theme';
import {PostHistory} from './PostHistory';
import {PublishedNotice} from './PublishedNotice';
import {PublishingNotice} from './PublishingNotice';
import {ReopenButton} from './ReopenButton';
import {TroubleNotice} from './TroubleNotice';
import {UnconfirmedNotice} from './UnconfirmedNotice';

const noticeByLock = {
  published: PublishedNotice,
  publishing: PublishingNotice,
  unconfirmed: UnconfirmedNotice,
};

interface PostOutcomeProps {
  post: Post;
}

/** What has become of a post, what a person can do about it, and its history. */
export function PostOutcome({post}: PostOutcomeProps): ReactElement | null {
  const account = useAppSelector(state => selectAccount(state, post.accountId));
  const isOnServer = post.version > 0;
  if (!account || !isOnServer || post.status === 'draft') {
    return null;
  }
  const lock = editLock(post);
  const Notice = lock ? noticeByLock[lock] : TroubleNotice;
  return (
    <View testID="outcome" style={styles.outcome}>
      <Notice post={post} account={account} />
      <ReopenButton post={post} />
      <PostHistory post={post} />
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: {gap: space.sm},
});
