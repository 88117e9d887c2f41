import {randomUUID} from 'node:crypto';
import {fromNow, wholeList, type MediaItem} from '@ninefold/core';
import type {FakeData, FakeHandlers} from './data';

export function addFakeMedia(
  data: FakeData,
  facts: Partial<MediaItem> & {workspaceId: string},
) {
  const id = randomUUID();
  const item: MediaItem = {
    id,
    uploaderId: randomUUID(),
    type: 'photo',
    storageKey: id,
    thumbKey: `${id}.thumb`,
    width: 1080,
    height: 1350,
    durationSec: null,
    sizeBytes: 1000,
    label: '',
    usedCount: 0,
    createdAt: fromNow(),
    video: null,
    url: `https://ninefold.test/${id}`,
    thumbUrl: `https://ninefold.test/${id}.thumb`,
    ...facts,
  };
  data.media.unshift(item);
  return item;
}

export const mediaHandlers: FakeHandlers = {
  listMedia: ({workspaceId, ids}, {data}) =>
    wholeList(
      data.media.filter(
        item =>
          item.workspaceId === workspaceId && (!ids || ids.includes(item.id)),
      ),
    ),
  uploadMedia: ({workspaceId, label = ''}, {data, user}) =>
    addFakeMedia(data, {workspaceId, label, uploaderId: user.id}),
};
