import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '../domain/models';
import type { Appearance } from '../theme/ThemeContext';
import { signedOut } from './authActions';

interface PreferencesState {
  /** Null follows the phone's language. */
  language: Language | null;
  appearance: Appearance;
  areRemindersEnabled: boolean;
  hasPromptedForNotifications: boolean;
}

const initialState: PreferencesState = {
  language: null,
  appearance: 'system',
  areRemindersEnabled: true,
  hasPromptedForNotifications: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageSelected(state, action: PayloadAction<Language>) {
      state.language = action.payload;
    },
    appearanceSelected(state, action: PayloadAction<Appearance>) {
      state.appearance = action.payload;
    },
    remindersToggled(state, action: PayloadAction<boolean>) {
      state.areRemindersEnabled = action.payload;
    },
    notificationPromptShown(state) {
      state.hasPromptedForNotifications = true;
    },
  },
  extraReducers: builder =>
    builder.addCase(signedOut, state => {
      state.areRemindersEnabled = initialState.areRemindersEnabled;
    }),
});

export const {
  languageSelected,
  appearanceSelected,
  remindersToggled,
  notificationPromptShown,
} = preferencesSlice.actions;
