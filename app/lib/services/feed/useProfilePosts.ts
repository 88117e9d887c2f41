import {useCallback, useEffect, useMemo, useRef} from 'react';
import type {ApiError, List, Post, ProfilePost} from '@ninefold/core';
import {profilePageRead} from '../../store/feed';
import {useAppSelector} from '../../store/hooks';
import {postsOutdated} from '../../store/posts';
import type {Basics} from '../basics';
import {useAction} from '../useAction';
import {useLoad, type Loading} from '../useLoad';
import {useRuntime} from '../useRuntime';

const PAGE_SIZE = 60;

/** Reads as far as the device had read, so that a list that is scrolled down stays where it is. */
async function readAgain(
  {store, request}: Basics,
  accountId: string,
): Promise<List<ProfilePost>> {
  const held = (): number =>
    Object.values(store.getState().feed.byId).filter(
      post => post.accountId === accountId,
    ).length;
  const items: ProfilePost[] = [];
  let cursor: string | undefined;
  do {
    const page = await request('listProfilePosts', {
      accountId,
      cursor,
      limit: PAGE_SIZE,
    });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor && items.length < held());
  return {items, nextCursor: cursor ?? null};
}

/** Published posts that were deleted while this device was not listening. */
function missingFrom(
  {items, nextCursor}: List<ProfilePost>,
  cached: Post[],
): Post[] {
  const listed = new Set(items.map(({id}) => id));
  const readTo = (nextCursor && items.at(-1)?.publishedAt) ?? '';
  return cached.filter(
    ({id, status, publishedAt}) =>
      status === 'published' && !listed.has(id) && (publishedAt ?? '') > readTo,
  );
}

export interface MorePages {
  /** Does nothing at the end. */
  load(): void;
  isBusy: boolean;
  error: ApiError | null;
}

interface ProfilePosts extends Loading {
  listed: ProfilePost[];
  isWhole: boolean;
  more: MorePages;
}

/** An account's published posts, from the cache at once and then page by page. */
export function useProfilePosts(accountId: string): ProfilePosts {
  const runtime = useRuntime();
  const {store, request} = runtime;
  const byId = useAppSelector(state => state.feed.byId);
  const cursor = useAppSelector(state => state.feed.cursors[accountId]);
  const round = useAppSelector(state => state.feed.round);

  const lastRead = useRef(0);
  const loading = useLoad(
    useCallback(async () => {
      const thisRead = ++lastRead.current;
      const cached = Object.values(runtime.store.getState().posts.byId).filter(
        post => post.accountId === accountId,
      );
      const list = await readAgain(runtime, accountId);
      if (thisRead === lastRead.current) {
        runtime.store.dispatch(postsOutdated(missingFrom(list, cached)));
        runtime.store.dispatch(profilePageRead({...list, accountId}));
      }
    }, [runtime, accountId]),
  );

  const {reload} = loading;
  const firstRound = useRef(round);
  useEffect(() => {
    if (round !== firstRound.current) {
      reload();
    }
  }, [round, reload]);

  const {run, isBusy, error} = useAction(async (from: string) => {
    const wanted = {accountId, cursor: from};
    const page = await request('listProfilePosts', {
      ...wanted,
      limit: PAGE_SIZE,
    });
    store.dispatch(profilePageRead({...page, ...wanted}));
  });

  const listed = useMemo(
    () => Object.values(byId).filter(post => post.accountId === accountId),
    [byId, accountId],
  );
  return {
    ...loading,
    listed,
    isWhole: cursor === null,
    more: {load: () => cursor && run(cursor), isBusy, error},
  };
}
