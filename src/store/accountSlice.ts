import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CompanySummary } from '../domain/models';
import { authSessionExpired, signedIn, signedOut } from './authActions';

interface SignInCodeRequest {
  sentAtMs: number;
  resendAtMs: number;
}

interface AccountState {
  company: CompanySummary | null;
  email: string;
  /** Persisted, because the system may end the app while the driver reads the e-mail. */
  signInCodeRequest: SignInCodeRequest | null;
  /** The owner of the local data. It outlives an expired token, so the same driver keeps the draft. */
  driverId: string | null;
  isAuthSessionExpired: boolean;
}

const initialState: AccountState = {
  company: null,
  email: '',
  signInCodeRequest: null,
  driverId: null,
  isAuthSessionExpired: false,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    companySelected(state, action: PayloadAction<CompanySummary>) {
      state.company = action.payload;
      state.signInCodeRequest = null;
    },
    companyLeft(state) {
      state.company = null;
    },
    signInCodeSent(
      state,
      action: PayloadAction<SignInCodeRequest & { email: string }>,
    ) {
      const { email, ...signInCodeRequest } = action.payload;
      state.email = email;
      state.signInCodeRequest = signInCodeRequest;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedIn, (state, action) => {
        state.driverId = action.payload.driverId;
        state.signInCodeRequest = null;
        state.isAuthSessionExpired = false;
      })
      .addCase(authSessionExpired, state => {
        state.isAuthSessionExpired = true;
      })
      .addCase(signedOut, state => ({
        ...initialState,
        company: state.company,
      })),
});

export const { companySelected, companyLeft, signInCodeSent } =
  accountSlice.actions;
