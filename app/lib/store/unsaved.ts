import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {PostEdits} from '../../types/postForm';
import type {ById} from './records';

/** What is typed in the Post editor, kept outside it so that a crash or a restart loses none. */
interface UnsavedState {
  /** By the post's id, or for a new post by the workspace's. */
  edits: ById<PostEdits>;
}

const initialState: UnsavedState = {edits: {}};

export const unsavedSlice = createSlice({
  name: 'unsaved',
  initialState,
  reducers: {
    editsChanged(
      state,
      {payload}: PayloadAction<{id: string; edits: PostEdits}>,
    ) {
      state.edits[payload.id] = payload.edits;
    },
    editsDropped(state, {payload}: PayloadAction<string>) {
      delete state.edits[payload];
    },
  },
  selectors: {selectEdits: (state, id: string) => state.edits[id]},
});

export const {editsChanged, editsDropped} = unsavedSlice.actions;
export const {selectEdits} = unsavedSlice.selectors;
