import {randomUUID} from 'node:crypto';
import {
  DAY_MS,
  fromNow,
  mediaInUse,
  mediaMatcher,
  newestMediaFirst,
  openStatuses,
  type MediaItem,
} from '@ninefold/core';
import {findIn, type FakeCall, type FakeData, type FakeHandlers} from './data';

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
    url: `https://ninefold.test/${id}?expires=${Date.now() + 7 * DAY_MS}`,
    thumbUrl: `https://ninefold.test/${id}.thumb`,
    ...facts,
  };
  data.media.unshift(item);
  return item;
}

const findItem = (call: FakeCall, id: string) =>
  findIn(call.data.media, call, id, 'photo or video');

function announced({announce, workspaceId}: FakeCall, item: MediaItem) {
  announce({type: 'media', workspaceId, items: [item], removedIds: []});
  return item;
}

export const mediaHandlers: FakeHandlers = {
  listMedia({workspaceId, ids, cursor, limit, ...filter}, {data}) {
    for (const item of data.media) {
      item.usedCount = data.posts.filter(post =>
        post.mediaIds.includes(item.id),
      ).length;
    }
    const rest = data.media
      .filter(
        item =>
          item.workspaceId === workspaceId && (!ids || ids.includes(item.id)),
      )
      .filter(mediaMatcher(filter))
      .filter(item => !cursor || newestMediaFirst(item, JSON.parse(cursor)) > 0)
      .sort(newestMediaFirst);
    const items = rest.slice(0, limit);
    return {
      items,
      nextCursor:
        rest.length > limit
          ? JSON.stringify(items.at(-1), ['createdAt', 'id'])
          : null,
    };
  },
  uploadMedia: ({label = '', ...input}, call) =>
    announced(
      call,
      addFakeMedia(call.data, {...input, label, uploaderId: call.user.id}),
    ),
  labelMedia: ({mediaId, label}, call) =>
    announced(call, Object.assign(findItem(call, mediaId), {label})),
  deleteMedia({mediaId}, call) {
    const {data, workspaceId, announce} = call;
    const item = findItem(call, mediaId);
    const posts = data.posts.filter(
      post =>
        post.mediaIds.includes(mediaId) && openStatuses.includes(post.status),
    );
    if (posts.length > 0) {
      throw mediaInUse(posts, posts.length);
    }
    data.media.splice(data.media.indexOf(item), 1);
    announce({type: 'media', workspaceId, items: [], removedIds: [mediaId]});
  },
};
