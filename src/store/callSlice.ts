import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { isDriverRemoved } from './authActions';

interface CallState {
  /** The sent roll call whose result the driver has not dismissed yet. */
  rollCallId: string | null;
  /** Prevents a stale cached response from reopening a dismissed result. */
  dismissedRollCallId: string | null;
  /** The out-of-hours requests whose roll call Home has already opened by itself. */
  openedRequestIds: string[];
}

const MAX_OPENED_REQUEST_COUNT = 10;

const initialState: CallState = {
  rollCallId: null,
  dismissedRollCallId: null,
  openedRequestIds: [],
};

export const callSlice = createSlice({
  name: 'call',
  initialState,
  reducers: {
    callStarted(state, action: PayloadAction<string>) {
      if (action.payload !== state.dismissedRollCallId) {
        state.rollCallId = action.payload;
      }
    },
    resultDismissed(state, action: PayloadAction<string>) {
      if (action.payload === state.rollCallId) state.rollCallId = null;
      state.dismissedRollCallId = action.payload;
    },
    driverRequestOpened(state, action: PayloadAction<string>) {
      if (state.openedRequestIds.includes(action.payload)) return;
      state.openedRequestIds = [
        ...state.openedRequestIds,
        action.payload,
      ].slice(-MAX_OPENED_REQUEST_COUNT);
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isDriverRemoved, () => initialState),
});

export const { callStarted, resultDismissed, driverRequestOpened } =
  callSlice.actions;
