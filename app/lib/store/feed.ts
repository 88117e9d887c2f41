import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {List, MoveKind, ProfilePost} from '@ninefold/core';
import {liveEventHeard} from './connection';
import {accountsLoaded, workspacesLoaded} from './directory';
import {boundedById, keepWorkspaces, type ById} from './records';

interface FeedState {
  /** The latest published posts of each account, ours and imported ones. */
  byId: ById<ProfilePost>;
  /** Where each account's next page starts: null at the end, absent until it is read. Not stored. */
  cursors: Record<string, string | null>;
  /** Rises when the server's lists have changed. Not stored. */
  round: number;
  accountId: string | null;
  moveKind: MoveKind;
}

/** Without `cursor` it takes the place of all that the account had. */
type Page = List<ProfilePost> & {accountId: string; cursor?: string};

const initialState: FeedState = {
  byId: {},
  cursors: {},
  round: 0,
  accountId: null,
  moveKind: 'swap',
};

function drop(
  {byId}: FeedState,
  isUnwanted: (post: ProfilePost) => boolean,
): void {
  for (const {id} of Object.values(byId).filter(isUnwanted)) {
    delete byId[id];
  }
}

export const feedSlice = createSlice({
  name: 'feed',
  initialState,
  reducers: {
    profilePageRead(state, {payload}: PayloadAction<Page>) {
      const {accountId, cursor, items, nextCursor} = payload;
      if (!cursor) {
        drop(state, post => post.accountId === accountId);
      } else if (cursor !== state.cursors[accountId]) {
        return;
      }
      for (const post of items) {
        state.byId[post.id] = post;
      }
      state.cursors[accountId] = nextCursor;
    },
    feedAccountChosen(state, {payload}: PayloadAction<string>) {
      state.accountId = payload;
    },
    moveKindChosen(state, {payload}: PayloadAction<MoveKind>) {
      state.moveKind = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(workspacesLoaded, ({byId}, {payload}) =>
        keepWorkspaces(byId, payload),
      )
      .addCase(accountsLoaded, (state, {payload: {workspaceId, items}}) =>
        drop(
          state,
          post =>
            post.workspaceId === workspaceId &&
            !items.some(({id}) => id === post.accountId),
        ),
      )
      .addCase(liveEventHeard, (state, {payload: event}) => {
        // A post that is deleted here stays on Instagram, and returns as an imported one.
        const lostOne =
          event.type === 'posts' &&
          event.removedIds.some(id => id in state.byId);
        if (lostOne || (event.type === 'changed' && event.subject === 'feed')) {
          state.round += 1;
        }
      }),
});

export const {profilePageRead, feedAccountChosen, moveKindChosen} =
  feedSlice.actions;

/** The latest first. */
export const storedProfilePosts = boundedById<ProfilePost>(
  250_000,
  ({publishedAt}) => -Date.parse(publishedAt),
);
