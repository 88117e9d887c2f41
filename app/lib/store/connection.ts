import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {LiveEvent} from '@ninefold/core';

/** Everything heard on the live channel, for slices and services to act on. */
export const liveEventHeard = createAction<LiveEvent>(
  'connection/liveEventHeard',
);

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {isOnline: true, hasNetwork: true, syncRound: 0},
  reducers: {
    /** What the device says of its own connection. */
    networkChanged(state, {payload}: PayloadAction<boolean>) {
      state.hasNetwork = payload;
      state.isOnline = payload;
    },
    /** Whether the server answers. */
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
    selectHasNetwork: state => state.hasNetwork,
    selectSyncRound: state => state.syncRound,
  },
});

export const {networkChanged, onlineChanged, syncStarted} =
  connectionSlice.actions;
export const {selectHasNetwork, selectIsOnline, selectSyncRound} =
  connectionSlice.selectors;
