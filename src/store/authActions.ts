import { type Action, createAction } from '@reduxjs/toolkit';

export const signedIn = createAction<{
  token: string;
  driverId: string;
  isSameDriver: boolean;
}>('auth/signedIn');
export const authSessionExpired = createAction('auth/authSessionExpired');
export const signedOut = createAction('auth/signedOut');

/** Matches the actions after which no state of the previous driver may remain. */
export function isDriverRemoved(action: Action): boolean {
  return (
    signedOut.match(action) ||
    (signedIn.match(action) && !action.payload.isSameDriver)
  );
}
