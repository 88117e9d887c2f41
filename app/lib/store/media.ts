import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {createTransform} from 'redux-persist';
import {newestMediaFirst, type MediaItem} from '@ninefold/core';
import {liveEventHeard} from './connection';
import {workspacesLoaded} from './directory';
import {boundedById, keepWorkspaces, type ById} from './records';

interface MediaState {
  byId: ById<MediaItem>;
  /** The slides of upcoming posts, which are stored before anything else. */
  neededIds: string[];
  /** Keeps a slow answer from bringing a deleted item back. Not stored. */
  removed: ById<true>;
}

const initialState: MediaState = {byId: {}, neededIds: [], removed: {}};

function take(
  {byId, removed}: MediaState,
  items: MediaItem[],
  removedIds: string[] = [],
): void {
  for (const item of items.filter(({id}) => !removed[id])) {
    byId[item.id] = item;
  }
  for (const id of removedIds) {
    delete byId[id];
    removed[id] = true;
  }
}

export const mediaSlice = createSlice({
  name: 'media',
  initialState,
  reducers: {
    mediaReceived: (state, {payload}: PayloadAction<MediaItem[]>) =>
      take(state, payload),
    mediaDeleted: (state, {payload}: PayloadAction<string>) =>
      take(state, [], [payload]),
    /** The server no longer lists these where they were. */
    mediaOutdated({byId}, {payload}: PayloadAction<string[]>) {
      payload.forEach(id => delete byId[id]);
    },
    mediaNeeded(state, {payload}: PayloadAction<string[]>) {
      state.neededIds = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(workspacesLoaded, ({byId}, {payload}) =>
        keepWorkspaces(byId, payload),
      )
      .addCase(liveEventHeard, (state, {payload}) => {
        if (payload.type === 'media') {
          take(state, payload.items, payload.removedIds);
        }
      }),
  selectors: {selectMediaById: state => state.byId},
});

export const {mediaReceived, mediaDeleted, mediaOutdated, mediaNeeded} =
  mediaSlice.actions;
export const {selectMediaById} = mediaSlice.selectors;

/** Of every workspace, newest first. */
export const selectMedia = createSelector(selectMediaById, byId =>
  Object.values(byId).sort(newestMediaFirst),
);

const STORED_CHARACTERS = 500_000;

/** What upcoming posts need, then the newest. */
export const storedMedia = createTransform(
  (byId: ById<MediaItem>, key, state: Partial<MediaState>) => {
    const needed = new Set(state.neededIds);
    return boundedById<MediaItem>(STORED_CHARACTERS, ({id, createdAt}) =>
      needed.has(id) ? Number.MIN_SAFE_INTEGER : -Date.parse(createdAt),
    ).in(byId, key, state);
  },
  null,
  {whitelist: ['byId']},
);
