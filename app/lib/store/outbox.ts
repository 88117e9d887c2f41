import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {EndpointName, InputOf, Post} from '@ninefold/core';
import type {ById} from './records';

/** A write to posts, and how to show it before the server has it. */
export interface Write<Name extends EndpointName = EndpointName> {
  name: Name;
  input: InputOf<Name>;
  /** The change to each post that it touches; null deletes the post. */
  patches: ById<Partial<Post> | null>;
  /** Each post whole, as the person wrote it, so that a refusal loses no text. */
  typed?: Post[];
}

/** Stored on the device as JSON: a later release must still read this shape. */
export interface OutboxEntry extends Write {
  /** Also its Idempotency-Key. */
  id: string;
  userId: string;
  position: number;
  /** It could not be sent at once, or its sender did not wait. */
  isDelayed: boolean;
}

interface Departure {
  id: string;
  posts?: Post[];
  removedIds?: string[];
}

const initialState: {entries: OutboxEntry[]} = {entries: []};

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    entriesAdded({entries}, {payload}: PayloadAction<OutboxEntry[]>) {
      const fresh = payload.filter(
        ({id}) => !entries.some(entry => entry.id === id),
      );
      if (fresh.length > 0) {
        entries.push(...fresh);
        entries.sort((a, b) => a.position - b.position);
      }
    },
    entryDelayed({entries}, {payload}: PayloadAction<string>) {
      const entry = entries.find(({id}) => id === payload);
      if (entry) {
        entry.isDelayed = true;
      }
    },
    /** Nobody is left to take typed text back, so a refusal must be rescued. */
    editorClosed({entries}) {
      for (const entry of entries.filter(({typed}) => typed)) {
        entry.isDelayed = true;
      }
    },
    /** Carries the server's answer too, so that the post never flickers between the two. */
    entryLeft(state, {payload}: PayloadAction<Departure>) {
      state.entries = state.entries.filter(({id}) => id !== payload.id);
    },
  },
  selectors: {selectOutbox: state => state.entries},
});

export const {entriesAdded, entryDelayed, editorClosed, entryLeft} =
  outboxSlice.actions;
export const {selectOutbox} = outboxSlice.selectors;
