import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Post} from '@ninefold/core';
import {liveEventHeard} from './connection';
import {workspacesLoaded} from './directory';
import {entryLeft} from './outbox';
import {boundedById, keepWorkspaces, type ById} from './records';

/** Posts as the server last gave them. Screens read them through `shownPosts.ts`. */
interface PostsState {
  byId: ById<Post>;
  /** Keeps a slow answer from bringing a deleted post back. Not stored. */
  removed: ById<true>;
}

const initialState: PostsState = {byId: {}, removed: {}};

function take(
  state: PostsState,
  posts: Post[],
  removedIds: string[] = [],
): void {
  for (const post of posts) {
    const known = state.byId[post.id];
    // An unchanged post keeps its identity, so that its tile is not drawn again.
    const isNews =
      !known ||
      post.version > known.version ||
      (post.version === known.version && post.thumbUrl !== known.thumbUrl);
    if (isNews && !state.removed[post.id]) {
      state.byId[post.id] = post;
    }
  }
  for (const id of removedIds) {
    delete state.byId[id];
    state.removed[id] = true;
  }
}

export const postsSlice = createSlice({
  name: 'posts',
  initialState,
  reducers: {
    postsReceived: (state, {payload}: PayloadAction<Post[]>) =>
      take(state, payload),
    /** The server no longer lists these where they were, so these versions are stale. */
    postsOutdated({byId}, {payload}: PayloadAction<Post[]>) {
      for (const {id, version} of payload) {
        if (byId[id]?.version === version) {
          delete byId[id];
        }
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(entryLeft, (state, {payload}) =>
        take(state, payload.posts ?? [], payload.removedIds),
      )
      .addCase(workspacesLoaded, ({byId}, {payload}) =>
        keepWorkspaces(byId, payload),
      )
      .addCase(liveEventHeard, (state, {payload}) => {
        if (payload.type === 'posts') {
          take(state, payload.items, payload.removedIds);
        }
      }),
});

export const {postsReceived, postsOutdated} = postsSlice.actions;

/** Undated drafts, then the posts nearest to now. */
export const storedPosts = boundedById<Post>(600_000, ({scheduledAt}) =>
  scheduledAt ? Math.abs(Date.parse(scheduledAt) - Date.now()) : 0,
);
