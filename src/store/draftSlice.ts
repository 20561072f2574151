import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Draft, DraftPhoto, DraftStep } from '../domain/draft';
import { HEALTH_QUESTIONS } from '../domain/health';
import type { RollCallFormValues } from '../domain/rollCallForm';
import { isDriverRemoved } from './authActions';
import { callStarted } from './callSlice';

type NewDraft = Pick<
  Draft,
  'id' | 'kind' | 'tripId' | 'requestId' | 'form' | 'healthAnsweredAtMs'
>;
type NewPhoto = Pick<DraftPhoto, 'fileName' | 'source' | 'capturedAt'>;

export const draftSlice = createSlice({
  name: 'draft',
  initialState: null as Draft | null,
  reducers: {
    draftCreated: (_draft, action: PayloadAction<NewDraft>): Draft => ({
      ...action.payload,
      readingText: '',
      photo: null,
      step: 'details',
      isEdited: false,
      isSendAttempted: false,
    }),
    draftDiscarded: () => null,
    draftRefreshed(
      draft,
      action: PayloadAction<Pick<Draft, 'form' | 'requestId'>>,
    ) {
      if (!draft) return;
      draft.form = action.payload.form;
      draft.requestId = action.payload.requestId;
    },
    formEdited(
      draft,
      action: PayloadAction<{ form: RollCallFormValues; editedAtMs: number }>,
    ) {
      if (!draft) return;
      const { form, editedAtMs } = action.payload;
      const hasHealthChanged = HEALTH_QUESTIONS.some(
        question => form[question] !== draft.form[question],
      );
      if (hasHealthChanged) draft.healthAnsweredAtMs = editedAtMs;
      // Immer freezes stored objects, so the form library's own objects must be copied.
      draft.form = { ...form, waypoints: [...form.waypoints] };
      draft.isEdited = true;
    },
    stepReached(draft, action: PayloadAction<DraftStep>) {
      if (!draft) return;
      draft.step = action.payload;
      if (draft.step !== 'details') draft.isEdited = true;
    },
    readingEdited(draft, action: PayloadAction<string>) {
      if (draft) draft.readingText = action.payload;
    },
    photoCaptured(draft, action: PayloadAction<NewPhoto>) {
      if (draft) {
        draft.photo = { ...action.payload, isAccepted: false, photoKey: null };
      }
    },
    photoAccepted(
      draft,
      action: PayloadAction<{ rollCallId: string; fileName: string }>,
    ) {
      if (draft?.photo?.fileName !== action.payload.fileName) return;
      draft.photo.isAccepted = true;
      draft.photo.photoKey = null;
    },
    photoUploaded(
      draft,
      action: PayloadAction<{ fileName: string; photoKey: string }>,
    ) {
      if (draft?.photo?.fileName !== action.payload.fileName) return;
      draft.photo.photoKey = action.payload.photoKey;
    },
    photoDiscarded(draft) {
      if (draft) draft.photo = null;
    },
    sendAttempted(draft) {
      if (draft) draft.isSendAttempted = true;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(callStarted, (draft, action) =>
        draft?.id === action.payload ? null : draft,
      )
      .addMatcher(isDriverRemoved, () => null),
});

export const {
  draftCreated,
  draftDiscarded,
  draftRefreshed,
  formEdited,
  stepReached,
  readingEdited,
  photoCaptured,
  photoAccepted,
  photoUploaded,
  photoDiscarded,
  sendAttempted,
} = draftSlice.actions;
