import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { authSessionExpired, signedIn, signedOut } from './authActions';

interface AuthState {
  token: string | null;
}

const initialState: AuthState = { token: null };

/** Holds the keychain's token in memory. This slice is never persisted. */
export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    tokenRestored(state, action: PayloadAction<string>) {
      state.token = action.payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedIn, (state, action) => {
        state.token = action.payload.token;
      })
      .addMatcher(isAnyOf(signedOut, authSessionExpired), () => initialState),
});

export const { tokenRestored } = authSlice.actions;
