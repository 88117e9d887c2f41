import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {MediaItem} from '@ninefold/core';
import {liveEventHeard} from './connection';
import {workspacesLoaded} from './directory';
import {boundedById, keepWorkspaces, type ById} from './records';

interface MediaState {
  byId: ById<MediaItem>;
}

const initialState: MediaState = {byId: {}};

function take(
  {byId}: MediaState,
  items: MediaItem[],
  removedIds: string[] = [],
): void {
  for (const item of items) {
    byId[item.id] = item;
  }
  for (const id of removedIds) {
    delete byId[id];
  }
}

export const mediaSlice = createSlice({
  name: 'media',
  initialState,
  reducers: {
    mediaReceived: (state, {payload}: PayloadAction<MediaItem[]>) =>
      take(state, payload),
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

export const {mediaReceived} = mediaSlice.actions;
export const {selectMediaById} = mediaSlice.selectors;

/** The newest first. */
export const storedMedia = boundedById<MediaItem>(
  500_000,
  ({createdAt}) => -Date.parse(createdAt),
);
