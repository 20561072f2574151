import { type Credentials, revokeToken, verifySignInCode } from '../api/auth';
import { QUERY_KEYS } from '../api/queryKeys';
import type { QueryPersistence } from '../api/queryPersistence';
import { companyLeft } from '../store/accountSlice';
import { authSessionExpired, signedIn, signedOut } from '../store/authActions';
import { tokenRestored } from '../store/authSlice';
import { getDraftPhotoFileName } from './draftPhotos';
import { isRetainedRecordPhoto } from './recordPhotos';
import type { ServiceDependencies } from './ServiceDependencies';

export interface AuthService {
  restoreAuthSession(): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  /** Handles a 401: signs out, but keeps the draft and its photo for the same driver. */
  expireAuthSession(): Promise<void>;
  signOut(): Promise<void>;
  leaveCompany(): Promise<void>;
}

export function createAuthService(
  { device, store, persistor, httpClient, queryClient }: ServiceDependencies,
  queryPersistence: QueryPersistence,
): AuthService {
  async function deleteUnusedPhotos(): Promise<void> {
    const isSignedIn = store.getState().auth.token !== null;
    for (const fileName of await device.photoFiles.listPhotos()) {
      const isInUse =
        fileName === getDraftPhotoFileName(store) ||
        (isSignedIn && isRetainedRecordPhoto(fileName, Date.now()));
      if (!isInUse) await device.photoFiles.deletePhoto(fileName);
    }
  }

  /** One failed step does not stop the others, and every signed-out launch repeats them all. */
  async function deleteDriverData(): Promise<void> {
    await Promise.allSettled([
      persistor.flush(),
      device.keychain.deleteToken(),
      queryPersistence.clearCache(),
      deleteUnusedPhotos(),
      device.gallery.deleteTemporaryFiles(),
      device.notifications.cancelAllNotifications(),
    ]);
  }

  async function expireAuthSession(): Promise<void> {
    if (store.getState().account.driverId) store.dispatch(authSessionExpired());
    await deleteDriverData();
  }

  async function restoreAuthSession(): Promise<void> {
    const { driverId, isAuthSessionExpired } = store.getState().account;
    // The iOS keychain outlives an uninstall, so a token counts only together with stored state.
    const token =
      driverId && !isAuthSessionExpired
        ? await device.keychain.readToken()
        : null;
    if (!token) return expireAuthSession();

    store.dispatch(tokenRestored(token));
    deleteUnusedPhotos().catch(console.warn);
  }

  async function signIn(credentials: Credentials): Promise<void> {
    const { token, driver } = await verifySignInCode(httpClient, credentials);
    const isSameDriver = store.getState().account.driverId === driver.id;

    await device.keychain.writeToken(token);
    queryClient.setQueryData(QUERY_KEYS.driver, driver);
    store.dispatch(signedIn({ token, driverId: driver.id, isSameDriver }));
    await persistor.flush();
  }

  async function signOut(): Promise<void> {
    revokeToken(httpClient).catch(() => {
      // Sign-out must work offline. The only copy of the token is deleted below.
    });
    store.dispatch(signedOut());
    await deleteDriverData();
  }

  async function leaveCompany(): Promise<void> {
    store.dispatch(companyLeft());
    await signOut();
  }

  return {
    restoreAuthSession,
    signIn,
    expireAuthSession,
    signOut,
    leaveCompany,
  };
}
