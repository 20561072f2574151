import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import {
  createMigrate,
  getStoredState,
  type MigrationManifest,
  type PersistConfig,
  type PersistedState,
  type Persistor,
  persistReducer,
  persistStore,
} from 'redux-persist';

import { accountSlice } from './accountSlice';
import { authSlice } from './authSlice';
import { callSlice } from './callSlice';
import { draftSlice } from './draftSlice';
import { pendingUploadSlice } from './pendingUploadSlice';
import { preferencesSlice } from './preferencesSlice';
import { uploadProgressSlice } from './uploadProgressSlice';

const PERSISTED_SLICES = [
  accountSlice,
  callSlice,
  draftSlice,
  pendingUploadSlice,
  preferencesSlice,
] as const;

/** A change to a persisted slice's shape needs the next version and a migration under that number. */
const STATE_VERSION = 1;
const MIGRATIONS: MigrationManifest = {};

const rootReducer = combineSlices(
  ...PERSISTED_SLICES,
  authSlice,
  uploadProgressSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = Store<RootState>;

const PERSIST_CONFIG: PersistConfig<RootState> = {
  key: 'root',
  storage: AsyncStorage,
  version: STATE_VERSION,
  migrate: createMigrate(MIGRATIONS),
  whitelist: PERSISTED_SLICES.map(slice => slice.name),
  // After its default timeout of 5 s, redux-persist overwrites storage with the initial state.
  timeout: 0,
};

/** Rejects if storage cannot be read, where redux-persist alone would overwrite the unread state. */
export async function restoreStore(): Promise<{
  store: AppStore;
  persistor: Persistor;
}> {
  const storedState = (await getStoredState(PERSIST_CONFIG)) as PersistedState;

  const store = configureStore({
    reducer: persistReducer(
      { ...PERSIST_CONFIG, getStoredState: () => Promise.resolve(storedState) },
      rootReducer,
    ),
    // redux-persist dispatches actions that contain functions, and Immer already freezes the state.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
    devTools: __DEV__,
  });

  return new Promise(resolve => {
    const persistor = persistStore(store, null, () =>
      resolve({ store, persistor }),
    );
  });
}
