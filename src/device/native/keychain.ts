import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { KeychainAdapter } from '../DeviceAdapters';

const SERVICE = 'com.drunkcheckfleet.shirafu.auth-token';
/** The library requires a non-empty user name. */
const USERNAME = 'driver';

async function readToken(): Promise<string | null> {
  try {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  } catch (error) {
    // A transfer to a new Android phone can copy the ciphertext but not the Keystore key.
    console.warn(`Cannot read the keychain entry of service=${SERVICE}`, error);
    return null;
  }
}

async function writeToken(token: string): Promise<void> {
  const result = await setGenericPassword(USERNAME, token, {
    service: SERVICE,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error(`Cannot write the keychain entry of service=${SERVICE}`);
  }
}

async function deleteToken(): Promise<void> {
  await resetGenericPassword({ service: SERVICE });
}

export const keychain: KeychainAdapter = { readToken, writeToken, deleteToken };
