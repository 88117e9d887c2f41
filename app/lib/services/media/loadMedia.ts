import {
  DAY_MS,
  fromNow,
  openStatuses,
  type MediaItem,
  type Post,
} from '@ninefold/core';
import {Image} from 'react-native';
import {selectWorkspace} from '../../store/directory';
import {
  mediaNeeded,
  mediaOutdated,
  mediaReceived,
  selectMediaById,
} from '../../store/media';
import type {Basics} from '../basics';
import {loadPosts} from '../posts/loadPosts';

const IDS_IN_A_CALL = 100;
const UPCOMING_MS = 14 * DAY_MS;
const MOST_KEPT_FOR_POSTS = 300;
const PICTURES_AHEAD = 30;

function hasFreshLinks({url}: MediaItem): boolean {
  return Number(/[?&]expires=(\d+)/.exec(url)?.[1]) > Date.now() + DAY_MS;
}

/** Takes in an answer, and forgets the items that it should have held but does not. */
export function takeListed(
  {store}: Basics,
  items: MediaItem[],
  expectedIds: string[],
): void {
  const listed = new Set(items.map(({id}) => id));
  store.dispatch(mediaReceived(items));
  store.dispatch(mediaOutdated(expectedIds.filter(id => !listed.has(id))));
}

/** Reads those of the items that the store lacks, or whose links are about to expire. */
export async function loadMediaItems(
  basics: Basics,
  workspaceId: string,
  wanted: string[],
): Promise<void> {
  const byId = selectMediaById(basics.store.getState());
  const lacking = [...new Set(wanted)].filter(id => {
    const item = byId[id];
    return !item || !hasFreshLinks(item);
  });
  while (lacking.length > 0) {
    const ids = lacking.splice(0, IDS_IN_A_CALL);
    const {items} = await basics.request('listMedia', {
      workspaceId,
      ids,
      limit: IDS_IN_A_CALL,
    });
    takeListed(basics, items, ids);
  }
}

const distanceFromNow = ({scheduledAt}: Post): number =>
  scheduledAt ? Math.abs(Date.parse(scheduledAt) - Date.now()) : UPCOMING_MS;

/** Keeps the slides of the nearest open posts and the newest items at hand, with their first thumbnails. */
export async function cacheMediaForOffline(basics: Basics): Promise<void> {
  const {store} = basics;
  const workspaceId = selectWorkspace(store.getState())?.id;
  if (!workspaceId) {
    return;
  }
  await loadPosts(basics, workspaceId, {
    from: fromNow(),
    to: fromNow(UPCOMING_MS),
  });
  const slideIds = Object.values(store.getState().posts.byId)
    .filter(
      post =>
        post.workspaceId === workspaceId && openStatuses.includes(post.status),
    )
    .sort((a, b) => distanceFromNow(a) - distanceFromNow(b))
    .flatMap(post => post.mediaIds);
  const ids = [...new Set(slideIds)].slice(0, MOST_KEPT_FOR_POSTS);
  store.dispatch(mediaNeeded(ids));
  await loadMediaItems(basics, workspaceId, ids);

  const newest = await basics.request('listMedia', {
    workspaceId,
    limit: PICTURES_AHEAD,
  });
  store.dispatch(mediaReceived(newest.items));
  const byId = selectMediaById(store.getState());
  const nearest = ids.slice(0, PICTURES_AHEAD).flatMap(id => byId[id] ?? []);
  void Promise.allSettled(
    [...nearest, ...newest.items].map(({thumbUrl}) => Image.prefetch(thumbUrl)),
  );
}
