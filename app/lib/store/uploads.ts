import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {DeviceFile} from '../platform/files';

/** Stored on the device as JSON: a later release must still read this shape. */
export interface Upload {
  /** Also its Idempotency-Key, and the `uploadId` of the item that it becomes. */
  id: string;
  userId: string;
  workspaceId: string;
  position: number;
  label: string;
  file: DeviceFile;
}

export interface PendingUpload extends Upload {
  stage: 'sending' | 'waiting' | 'arrived';
  /** From 0 to 1. */
  progress: number;
  previewUri?: string;
}

/** A refused file, or a warning about one that arrived. */
export interface UploadRemark {
  id: string;
  message: string;
  tone: 'danger' | 'warning';
}

interface UploadsState {
  /** The service stores these itself, one by one. */
  pending: PendingUpload[];
  remarks: UploadRemark[];
}

const initialState: UploadsState = {pending: [], remarks: []};

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    uploadsAdded({pending}, {payload}: PayloadAction<PendingUpload[]>) {
      pending.push(...payload);
      pending.sort((a, b) => a.position - b.position);
    },
    uploadChanged(
      {pending},
      {payload}: PayloadAction<Partial<PendingUpload> & {id: string}>,
    ) {
      Object.assign(pending.find(({id}) => id === payload.id) ?? {}, payload);
    },
    uploadLeft(state, {payload}: PayloadAction<string>) {
      state.pending = state.pending.filter(({id}) => id !== payload);
    },
    remarkAdded({remarks}, {payload}: PayloadAction<UploadRemark>) {
      remarks.push(payload);
    },
    remarksDismissed(state, {payload}: PayloadAction<string[]>) {
      state.remarks = state.remarks.filter(({id}) => !payload.includes(id));
    },
  },
  selectors: {
    selectUploads: state => state.pending,
    selectUploadRemarks: state => state.remarks,
    selectUnsentUploadCount: state =>
      state.pending.filter(({stage}) => stage !== 'arrived').length,
  },
});

export const {
  uploadsAdded,
  uploadChanged,
  uploadLeft,
  remarkAdded,
  remarksDismissed,
} = uploadsSlice.actions;
export const {selectUploads, selectUploadRemarks, selectUnsentUploadCount} =
  uploadsSlice.selectors;
