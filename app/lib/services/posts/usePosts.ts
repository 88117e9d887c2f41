import {useCallback, useMemo} from 'react';
import {matchesFilter, type PostFilter} from '@ninefold/core';
import {useAppSelector, useWorkspace} from '../../store/hooks';
import {useSelectorInSight} from '../../store/inSight';
import {selectPost, selectPosts, type ShownPost} from '../../store/shownPosts';
import {useLoad, type Loading} from '../useLoad';
import {useRuntime} from '../useRuntime';
import {loadPost, loadPosts} from './loadPosts';

/** The workspace's posts that match, from the cache at once and then kept up to date. */
export function usePosts(wanted: PostFilter): Loading & {posts: ShownPost[]} {
  const runtime = useRuntime();
  const workspaceId = useWorkspace().id;
  const filterText = JSON.stringify(wanted);
  const filter = useMemo(
    () => JSON.parse(filterText) as PostFilter,
    [filterText],
  );
  const loading = useLoad(
    useCallback(
      () => loadPosts(runtime, workspaceId, filter),
      [runtime, workspaceId, filter],
    ),
  );
  const all = useSelectorInSight(selectPosts);
  const posts = useMemo(
    () => all.filter(post => matchesFilter(post, filter)),
    [all, filter],
  );
  return {...loading, posts};
}

/** One post, in any of the user's workspaces. */
export function usePost(
  postId: string | undefined,
): Loading & {post: ShownPost | undefined} {
  const runtime = useRuntime();
  const loading = useLoad(
    useCallback(async () => {
      const isUnsent =
        postId && selectPost(runtime.store.getState(), postId)?.version === 0;
      return postId && !isUnsent && loadPost(runtime, postId);
    }, [runtime, postId]),
  );
  const post = useAppSelector(state =>
    postId ? selectPost(state, postId) : undefined,
  );
  return {...loading, post};
}
