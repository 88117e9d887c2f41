import {useCallback, useEffect, useMemo, useState} from 'react';
import {
  mediaMatcher,
  type ApiError,
  type MediaFilter,
  type MediaItem,
} from '@ninefold/core';
import {asApiError} from '../../api/failures';
import {selectIsOnline} from '../../store/connection';
import {useAppSelector, useWorkspace} from '../../store/hooks';
import {selectMedia} from '../../store/media';
import {useAction} from '../useAction';
import {useLoad, type Loading} from '../useLoad';
import {useRuntime} from '../useRuntime';
import {
  createLibraryPager,
  isBeyond,
  type Edge,
  type LibraryPager,
} from './libraryPager';

const TYPING_PAUSE_MS = 200;

export interface Library extends Loading {
  items: MediaItem[];
  hasMore: boolean;
  loadMore(): void;
}

/** The outcome of the last call for more, which counts until the pages are read again. */
interface Further {
  since: {edge: Edge};
  edge: Edge;
  error?: ApiError;
}

function useSettledText(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

function usePages(
  pager: LibraryPager,
): Loading & {edge: Edge; loadMore(): void} {
  const {data: since, ...loading} = useLoad(
    useCallback(async () => ({edge: await pager.refresh()}), [pager]),
  );
  const [further, setFurther] = useState<Further>();
  const latest = further?.since === since ? further : undefined;
  const edge = (latest ?? since)?.edge ?? null;
  const {run: loadMore} = useAction(async () => {
    if (since && edge) {
      await pager.readMore().then(
        end => setFurther({since, edge: end}),
        error => setFurther({since, edge, error: asApiError(error)}),
      );
    }
  });
  return {
    ...loading,
    error: loading.error ?? latest?.error ?? null,
    edge,
    loadMore,
  };
}

/** The workspace's items that match: from the cache at once, then page by page from the server. */
export function useLibrary({type, usage, search = ''}: MediaFilter): Library {
  const runtime = useRuntime();
  const workspaceId = useWorkspace().id;
  const sentSearch = useSettledText(search);
  const {edge, ...pages} = usePages(
    useMemo(
      () =>
        createLibraryPager(runtime, workspaceId, {
          type,
          usage,
          search: sentSearch,
        }),
      [runtime, workspaceId, type, usage, sentSearch],
    ),
  );
  const isOnline = useAppSelector(selectIsOnline);
  const isTyping = search !== sentSearch;
  // Older items in the cache would leave gaps, so they wait for their page while it can come.
  const end = isOnline && !isTyping ? edge : null;
  const cached = useAppSelector(selectMedia);
  const items = useMemo(
    () =>
      cached
        .filter(
          item => item.workspaceId === workspaceId && !isBeyond(end, item),
        )
        .filter(mediaMatcher({type, usage, search})),
    [cached, workspaceId, end, type, usage, search],
  );
  return {
    ...pages,
    items,
    isLoading: pages.isLoading || isTyping,
    hasMore: end !== null,
  };
}
