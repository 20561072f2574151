import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { isDriverRemoved } from './authActions';
import { callStarted } from './callSlice';
import {
  draftCreated,
  draftDiscarded,
  photoAccepted,
  photoCaptured,
  photoDiscarded,
  photoUploaded,
} from './draftSlice';

export interface PendingUpload {
  rollCallId: string;
  fileName: string;
  /** The number of failed attempts. */
  attempts: number;
  /** Null once the retries are spent or the server has refused the photo. */
  nextAttemptAtMs: number | null;
  /** The server's localized explanation of the last failure. */
  errorMessage: string | null;
}

export const pendingUploadSlice = createSlice({
  name: 'pendingUpload',
  initialState: null as PendingUpload | null,
  reducers: {
    uploadAttemptFailed(
      upload,
      action: PayloadAction<
        Pick<PendingUpload, 'nextAttemptAtMs' | 'errorMessage'>
      >,
    ) {
      return (
        upload && {
          ...upload,
          ...action.payload,
          attempts: upload.attempts + 1,
        }
      );
    },
  },
  extraReducers: builder =>
    builder
      .addCase(photoAccepted, (_upload, action) => ({
        ...action.payload,
        attempts: 0,
        nextAttemptAtMs: 0,
        errorMessage: null,
      }))
      .addCase(photoUploaded, (upload, action) =>
        upload?.fileName === action.payload.fileName ? null : upload,
      )
      .addCase(callStarted, (upload, action) =>
        upload?.rollCallId === action.payload ? null : upload,
      )
      .addMatcher(
        isAnyOf(draftCreated, draftDiscarded, photoCaptured, photoDiscarded),
        () => null,
      )
      .addMatcher(isDriverRemoved, () => null),
});

export const { uploadAttemptFailed } = pendingUploadSlice.actions;
