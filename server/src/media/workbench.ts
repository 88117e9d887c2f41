import type {MediaItem} from '@ninefold/core';

/** Where a conversion finds an upload's files, and where it leaves its own. */
export interface Workbench {
  file: string;
  /** May not exist. */
  poster: string;
  converted: string;
  thumbnail: string;
}

export type Measures = Pick<
  MediaItem,
  'type' | 'width' | 'height' | 'durationSec' | 'sizeBytes' | 'video'
>;
