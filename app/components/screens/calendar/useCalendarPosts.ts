import {startOfDay} from '@ninefold/core';
import {useCallback, useMemo} from 'react';
import {usePosts} from '../../../lib/services/posts/usePosts';
import {useLoad, type Loading} from '../../../lib/services/useLoad';
import {useRuntime} from '../../../lib/services/useRuntime';
import {useAppSelector, useWorkspace} from '../../../lib/store/hooks';
import {selectPosts, type ShownPost} from '../../../lib/store/shownPosts';
import {pageOf, periodOf, type CalendarView} from './period';
import {groupByDay, type Entry} from './plan';

export interface CalendarPosts extends Loading {
  byDay: Map<string, Entry[]>;
  undated: ShownPost[];
  /** What has no posts: the whole workspace, only this week or month, or neither. */
  emptiness: 'workspace' | 'period' | null;
}

const onAccount = (posts: ShownPost[], accountId?: string): ShownPost[] =>
  posts.filter(post => !accountId || post.accountId === accountId);

export function useCalendarPosts(
  day: string,
  view: CalendarView,
  accountId?: string,
): CalendarPosts {
  const {request} = useRuntime();
  const {id: workspaceId, timezone} = useWorkspace();
  const page = pageOf(day);
  const {posts, ...loading} = usePosts({
    from: startOfDay(page.first, timezone),
    to: startOfDay(page.after, timezone),
  });
  const drafts = usePosts({status: ['draft']});
  const anyPost = useLoad(
    useCallback(
      () => request('listPosts', {workspaceId, limit: 1}),
      [request, workspaceId],
    ),
  );
  const knowsNoPost = useAppSelector(state => selectPosts(state).length === 0);

  const byDay = useMemo(
    () => groupByDay(onAccount(posts, accountId), timezone),
    [posts, accountId, timezone],
  );
  const {first, after} = periodOf(day, view);
  const isSettled = !loading.isLoading && !loading.error && !anyPost.isLoading;
  const isEmpty =
    isSettled &&
    ![...byDay.keys()].some(taken => taken >= first && taken < after);
  const scope =
    knowsNoPost && anyPost.data?.items.length === 0 ? 'workspace' : 'period';

  return {
    ...loading,
    reload: () => [loading, drafts, anyPost].forEach(part => part.reload()),
    byDay,
    undated: onAccount(drafts.posts, accountId)
      .filter(post => !post.scheduledAt)
      .reverse(),
    emptiness: isEmpty ? scope : null,
  };
}
