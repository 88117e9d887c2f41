import {createSelector} from '@reduxjs/toolkit';
import {compareSlots, type Post} from '@ninefold/core';
import {selectOutbox, type OutboxEntry} from './outbox';
import type {ById} from './records';
import type {RootState} from './store';

/** A post with this device's unsent writes laid over it. */
export interface ShownPost extends Post {
  /** What is "Waiting for connection". Until it is sent, the server has the post as it was. */
  waiting?: 'create' | 'change' | 'delete';
}

function layOver(
  shown: ById<ShownPost>,
  {name, patches, typed, isDelayed}: OutboxEntry,
): void {
  for (const [id, patch] of Object.entries(patches)) {
    const post: ShownPost | undefined =
      shown[id] ?? typed?.find(each => each.id === id);
    if (!post) {
      continue;
    }
    if (patch) {
      const kind =
        post.waiting ?? (name === 'createPosts' ? 'create' : 'change');
      shown[id] = {...post, ...patch, waiting: isDelayed ? kind : post.waiting};
    } else if (
      isDelayed &&
      post.status === 'scheduled' &&
      post.waiting !== 'create'
    ) {
      // It would still go out, so it must not look gone.
      shown[id] = {...post, waiting: 'delete'};
    } else {
      delete shown[id];
    }
  }
}

const selectPostsById = createSelector(
  [(state: RootState) => state.posts.byId, selectOutbox],
  (byId, entries): ById<ShownPost> => {
    const shown = {...byId};
    entries.forEach(entry => layOver(shown, entry));
    return shown;
  },
);

export const selectPost = (
  state: RootState,
  postId: string,
): ShownPost | undefined => selectPostsById(state)[postId];

/** The posts of all the user's workspaces, in the order in which they go out. */
export const selectEveryPost = createSelector(
  [selectPostsById],
  (byId): ShownPost[] => Object.values(byId).sort(compareSlots),
);

/** Those of the workspace in use. */
export const selectPosts = createSelector(
  [selectEveryPost, (state: RootState) => state.session.workspaceId],
  (posts, workspaceId): ShownPost[] =>
    posts.filter(post => post.workspaceId === workspaceId),
);
