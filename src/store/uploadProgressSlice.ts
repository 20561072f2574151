import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The percentage sent by the running upload attempt, or null between attempts. Never persisted. */
export const uploadProgressSlice = createSlice({
  name: 'uploadProgress',
  initialState: null as number | null,
  reducers: {
    uploadProgressChanged: (_percent, action: PayloadAction<number | null>) =>
      action.payload,
  },
});

export const { uploadProgressChanged } = uploadProgressSlice.actions;
