import type {MediaItem} from '@ninefold/core';
import type {MediaRow} from '../db/schema/media';
import type {MediaLinks} from './links';

export function toMediaItem(links: MediaLinks, row: MediaRow): MediaItem {
  return {
    ...row,
    url: links.sign(row.storageKey),
    thumbUrl: links.sign(row.thumbKey),
  };
}
