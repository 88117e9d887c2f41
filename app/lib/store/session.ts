import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Session, User} from '@ninefold/core';

interface SessionState {
  token: string | null;
  user: User | null;
  workspaceId: string | null;
  /** Whose session the server ended, until someone signs in. */
  expiredEmail: string | null;
}

const initialState: SessionState = {
  token: null,
  user: null,
  workspaceId: null,
  expiredEmail: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(state, {payload}: PayloadAction<Session>) {
      state.token = payload.token;
      state.user = payload.user;
      state.expiredEmail = null;
    },
    /** After `expired`, waiting writes are kept for that user's next sign-in. */
    signedOut: ({user}, {payload}: PayloadAction<'chosen' | 'expired'>) => ({
      ...initialState,
      expiredEmail: payload === 'expired' && user ? user.email : null,
    }),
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
    selectExpiredEmail: state => state.expiredEmail,
  },
});

export const {signedIn, signedOut, userChanged, workspaceChosen} =
  sessionSlice.actions;
export const {selectToken, selectUser, selectExpiredEmail} =
  sessionSlice.selectors;
