import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {entryLeft} from './outbox';

/** What became of a write that was sent after the person had moved on. */
export interface Notice {
  id: string;
  message: string;
  postId?: string;
  /** Typed text that no post holds any more. */
  keptText?: string;
}

/** For a notice that goes when this outbox entry does. */
export const noticeIdWhileWaiting = (entryId: string): string =>
  `waiting:${entryId}`;

const initialState: {items: Notice[]} = {items: []};

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    noticeAdded(state, {payload}: PayloadAction<Notice>) {
      state.items = [
        ...state.items.filter(({id}) => id !== payload.id),
        payload,
      ];
    },
    noticeDismissed(state, {payload}: PayloadAction<string>) {
      state.items = state.items.filter(({id}) => id !== payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(entryLeft, ({items}, {payload}) => {
      const index = items.findIndex(
        ({id}) => id === noticeIdWhileWaiting(payload.id),
      );
      if (index !== -1) {
        items.splice(index, 1);
      }
    }),
  selectors: {selectNotices: state => state.items},
});

export const {noticeAdded, noticeDismissed} = noticesSlice.actions;
export const {selectNotices} = noticesSlice.selectors;
