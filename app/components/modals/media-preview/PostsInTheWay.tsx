import type {Post} from '@ninefold/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../../styles/theme';
import {PostCard, useOpenPost} from '../../shared';
import {Banner} from '../../ui';

export interface Blockers {
  posts: Post[];
  count: number;
}

interface PostsInTheWayProps extends Blockers {
  onDismiss: () => void;
}

export function PostsInTheWay({
  posts,
  count,
  onDismiss,
}: PostsInTheWayProps): ReactElement {
  const {t} = useTranslation();
  const openPost = useOpenPost();
  return (
    <View style={styles.list}>
      <Banner
        tone="danger"
        title={t('library.preview.inUseTitle')}
        message={t('library.preview.inUse', {count})}
        onDismiss={onDismiss}
      />
      {posts.map(post => (
        <PostCard
          key={post.id}
          post={post}
          withDay
          onPress={() => {
            // The list would be out of date after an edit.
            onDismiss();
            openPost(post);
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: space.sm},
});
