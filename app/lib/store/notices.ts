import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** What became of a write that was sent after the person had moved on. */
export interface Notice {
  id: string;
  message: string;
  postId?: string;
  /** Typed text that no post holds any more. */
  keptText?: string;
}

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
  selectors: {selectNotices: state => state.items},
});

export const {noticeAdded, noticeDismissed} = noticesSlice.actions;
export const {selectNotices} = noticesSlice.selectors;
