import type {MediaItem} from '@ninefold/core';

export function CropDialog(_props: {
  items: MediaItem[];
  index: number;
  onDone: (mediaIds: string[]) => void;
  onClose: () => void;
}): null {
  return null;
}
