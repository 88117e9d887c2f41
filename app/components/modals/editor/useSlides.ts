import type {MediaItem} from '@ninefold/core';
import {useCallback} from 'react';
import {useLoad} from '../../../lib/services/useLoad';
import {useRuntime} from '../../../lib/services/useRuntime';
import {useAppSelector, useWorkspace} from '../../../lib/store/hooks';
import {mediaReceived, selectMediaById} from '../../../lib/store/media';

/** The items in slide order, with a gap for any that has not loaded. */
export function useSlides(mediaIds: string[]): (MediaItem | undefined)[] {
  const {request, store} = useRuntime();
  const workspaceId = useWorkspace().id;
  const wanted = [...mediaIds].sort().join();
  useLoad(
    useCallback(async () => {
      if (wanted) {
        const {items} = await request('listMedia', {
          workspaceId,
          ids: wanted.split(','),
        });
        store.dispatch(mediaReceived(items));
      }
    }, [request, store, workspaceId, wanted]),
  );
  const byId = useAppSelector(selectMediaById);
  return mediaIds.map(id => byId[id]);
}
