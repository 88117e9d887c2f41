import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {EditorParams} from '../../types/navigation';
import type {PostEdits} from '../../types/postForm';
import {storedStateOpened} from './ownedByUser';
import type {ById} from './records';

/** What is typed in the Post editor, kept outside it so that a crash or a restart loses none. */
interface UnsavedState {
  /** By the post's id, or for a new post by the workspace's. */
  edits: ById<PostEdits>;
  /** The slot, media or account that the editor was opened with when they were made. */
  origins: ById<EditorParams>;
  /** Edits that the outbox has taken. Brought back after a restart, they would be saved twice. */
  handedOver: ById<true>;
}

const initialState: UnsavedState = {edits: {}, origins: {}, handedOver: {}};

function drop(state: UnsavedState, id: string): void {
  delete state.edits[id];
  delete state.origins[id];
  delete state.handedOver[id];
}

export const unsavedSlice = createSlice({
  name: 'unsaved',
  initialState,
  reducers: {
    editsChanged(
      state,
      {
        payload,
      }: PayloadAction<{id: string; edits: PostEdits; origin: EditorParams}>,
    ) {
      state.edits[payload.id] = payload.edits;
      state.origins[payload.id] = payload.origin;
      delete state.handedOver[payload.id];
    },
    editsDropped(state, {payload}: PayloadAction<string>) {
      drop(state, payload);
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
      Object.keys(state.handedOver).forEach(id => drop(state, id));
    }),
  selectors: {
    selectEdits: (state, id: string) => state.edits[id],
    selectOrigin: (state, id: string) => state.origins[id],
  },
});

export const {editsChanged, editsDropped, editsHandedOver, editsHandedBack} =
  unsavedSlice.actions;
export const {selectEdits, selectOrigin} = unsavedSlice.selectors;
