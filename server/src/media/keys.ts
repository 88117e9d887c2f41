import type {MediaItem} from '@ninefold/core';

// A key is a path in the media folder. A workspace's id is the key of all that it has.

export function storageKeyOf(
  workspaceId: string,
  mediaId: string,
  type: MediaItem['type'],
): string {
  return `${workspaceId}/${mediaId}.${type === 'photo' ? 'jpg' : 'mp4'}`;
}

export function thumbKeyOf(workspaceId: string, mediaId: string): string {
  return `${workspaceId}/${mediaId}.thumb.jpg`;
}
