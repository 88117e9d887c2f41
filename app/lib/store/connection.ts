import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {LiveEvent} from '@ninefold/core';

/** Everything heard on the live channel, for slices and services to act on. */
export const liveEventHeard = createAction<LiveEvent>(
  'connection/liveEventHeard',
);

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {isOnline: true, syncRound: 0},
  reducers: {
    onlineChanged(state, {payload}: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    /** Updates may have been missed: whatever is on screen reads afresh. */
    syncStarted(state) {
      state.syncRound += 1;
    },
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectSyncRound: state => state.syncRound,
  },
});

export const {onlineChanged, syncStarted} = connectionSlice.actions;
export const {selectIsOnline, selectSyncRound} = connectionSlice.selectors;
