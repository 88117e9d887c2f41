import type {MediaItem, Post} from '@ninefold/core';
import {useCallback} from 'react';
import {loadSlides} from '../../../lib/services/reminders/loadDuties';
import {useLoad} from '../../../lib/services/useLoad';
import {useRuntime} from '../../../lib/services/useRuntime';
import {useAppSelector} from '../../../lib/store/hooks';
import {selectMediaById} from '../../../lib/store/media';

/** The post's slides in order, or null until all are known. */
export function usePostSlides({
  workspaceId,
  mediaIds,
  status,
}: Post): MediaItem[] | null {
  const runtime = useRuntime();
  const wanted = mediaIds.join(' ');
  const isWaiting = status === 'notified';
  useLoad(
    useCallback(async () => {
      const ids = wanted.split(' ').filter(Boolean);
      const loaded = await loadSlides(runtime, workspaceId, ids);
      // Web Share must follow its tap at once, with no download in between.
      if (isWaiting) {
        await runtime.platform.handOff.fetchAhead(loaded);
      }
    }, [runtime, workspaceId, wanted, isWaiting]),
  );
  const byId = useAppSelector(selectMediaById);
  const slides = mediaIds.flatMap(id => byId[id] ?? []);
  return slides.length === mediaIds.length ? slides : null;
}
