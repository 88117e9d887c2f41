import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Session, User} from '@ninefold/core';

interface SessionState {
  token: string | null;
  user: User | null;
  workspaceId: string | null;
}

const initialState: SessionState = {token: null, user: null, workspaceId: null};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(state, {payload}: PayloadAction<Session>) {
      state.token = payload.token;
      state.user = payload.user;
    },
    /** After `expired`, waiting writes are kept for that user's next sign-in. */
    signedOut: (_state, _action: PayloadAction<'chosen' | 'expired'>) =>
      initialState,
    userChanged(state, {payload}: PayloadAction<User>) {
      state.user = payload;
    },
    workspaceChosen(state, {payload}: PayloadAction<string | null>) {
      state.workspaceId = payload;
    },
  },
  selectors: {
    selectToken: state => state.token,
    selectUser: state => state.user,
  },
});

export const {signedIn, signedOut, userChanged, workspaceChosen} =
  sessionSlice.actions;
export const {selectToken, selectUser} = sessionSlice.selectors;
