import {useCallback} from 'react';
import type {OutputOf} from '@ninefold/core';
import {useLoad, type Loading} from '../../../lib/services/useLoad';
import {useRuntime} from '../../../lib/services/useRuntime';

/** From the server, since the device holds only some of an account's posts. */
export function usePostCounts(
  accountId: string,
): Loading & {data?: OutputOf<'countAccountPosts'>} {
  const {request} = useRuntime();
  return useLoad(
    useCallback(
      () => request('countAccountPosts', {accountId}),
      [request, accountId],
    ),
  );
}
