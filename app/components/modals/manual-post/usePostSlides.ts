import type {MediaItem, Post} from '@ninefold/core';
import {useEffect} from 'react';
import {usePlatform} from '../../../lib/platform/context';
import {useMediaItems} from '../../../lib/services/media/useMediaItems';

/** The post's slides in order, or null until all are known. */
export function usePostSlides(
  post: Post,
  isToSave: boolean,
): MediaItem[] | null {
  const {handOff} = usePlatform();
  const {items} = useMediaItems(post.workspaceId, post.mediaIds);
  const slides = items.every(item => item !== undefined) ? items : null;
  // Web Share must follow its tap at once, with no download in between.
  useEffect(() => {
    if (slides && isToSave) {
      void handOff.fetchAhead(slides);
    }
  }, [handOff, slides, isToSave]);
  return slides;
}
