import {Image} from 'react-native';
import {
  DAY_MS,
  fromNow,
  hasComeDue,
  type MediaItem,
  type Post,
} from '@ninefold/core';
import {selectDuties, selectUserId, type Duty} from '../../store/duties';
import {selectMediaById} from '../../store/media';
import type {Basics} from '../basics';
import {loadMediaItems} from '../media/loadMedia';
import {loadPosts} from '../posts/loadPosts';

const PLAN_AHEAD_MS = 30 * DAY_MS;
const MOST_POSTS_FETCHED = 20;

/** Reads, in every workspace, the posts that wait and those that this user will be asked to post. */
export async function loadDuties(basics: Basics): Promise<void> {
  const state = basics.store.getState();
  const userId = selectUserId(state);
  const to = fromNow(PLAN_AHEAD_MS);
  await Promise.all(
    Object.entries(state.directory.accounts).map(
      async ([workspaceId, accounts]) => {
        await Promise.all(
          accounts
            .filter(({approverIds}) => approverIds.includes(userId))
            .map(({id: accountId}) =>
              loadPosts(basics, workspaceId, {
                accountId,
                // Both, so that a post that has just come due is never missing from the cache.
                status: ['scheduled', 'notified'],
                to,
              }),
            ),
        );
        await loadPosts(basics, workspaceId, {
          status: ['scheduled', 'notified'],
          to: fromNow(DAY_MS),
        });
      },
    ),
  );
}

export async function loadSlides(
  basics: Basics,
  {workspaceId, mediaIds}: Post,
): Promise<MediaItem[]> {
  await loadMediaItems(basics, workspaceId, mediaIds);
  const byId = selectMediaById(basics.store.getState());
  return mediaIds.flatMap(id => byId[id] ?? []);
}

export function dueWithinADay({store}: Basics): Duty[] {
  const now = Date.now();
  const distance = ({reminder}: Duty): number =>
    Math.abs(Date.parse(reminder.at) - now);
  return selectDuties(store.getState())
    .filter(
      duty => duty.isApprover && hasComeDue(duty.reminder.at, now + DAY_MS),
    )
    .sort((a, b) => distance(a) - distance(b))
    .slice(0, MOST_POSTS_FETCHED);
}

/** After this, posting needs no signal until the network's app opens. */
export async function fetchMediaAhead(
  basics: Basics,
  duties: Duty[],
): Promise<void> {
  const lists = await Promise.all(
    duties.map(({post}) => loadSlides(basics, post)),
  );
  const slides = lists.flat();
  await Promise.allSettled([
    basics.persist(),
    basics.platform.handOff.fetchAhead(slides),
    ...slides.map(({thumbUrl}) => Image.prefetch(thumbUrl)),
  ]);
}
