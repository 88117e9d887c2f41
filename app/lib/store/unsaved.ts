import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {PostEdits} from '../../types/postForm';
import {storedStateOpened} from './ownedByUser';
import type {ById} from './records';

/** What is typed in the Post editor, kept outside it so that a crash or a restart loses none. */
interface UnsavedState {
  /** By the post's id, or for a new post by the workspace's. */
  edits: ById<PostEdits>;
  /** Edits that the outbox has taken. Brought back after a restart, they would be saved twice. */
  handedOver: ById<true>;
}

const initialState: UnsavedState = {edits: {}, handedOver: {}};

export const unsavedSlice = createSlice({
  name: 'unsaved',
  initialState,
  reducers: {
    editsChanged(
      state,
      {payload}: PayloadAction<{id: string; edits: PostEdits}>,
    ) {
      state.edits[payload.id] = payload.edits;
      delete state.handedOver[payload.id];
    },
    editsDropped(state, {payload}: PayloadAction<string>) {
      delete state.edits[payload];
    },
    editsHandedOver(state, {payload}: PayloadAction<string>) {
      state.handedOver[payload] = true;
    },
    editsHandedBack(state, {payload}: PayloadAction<string>) {
      delete state.handedOver[payload];
    },
  },
  extraReducers: builder =>
    builder.addCase(storedStateOpened, state => {
      Object.keys(state.handedOver).forEach(id => delete state.edits[id]);
      state.handedOver = {};
    }),
  selectors: {selectEdits: (state, id: string) => state.edits[id]},
});

export const {editsChanged, editsDropped, editsHandedOver, editsHandedBack} =
  unsavedSlice.actions;
export const {selectEdits} = unsavedSlice.selectors;
