import type { KeychainAdapter } from '../../../src/device/DeviceAdapters';
import { KEYCHAIN_TOKEN_KEY } from '../device/deviceState';

export const fakeKeychain: KeychainAdapter = {
  readToken: async () => localStorage.getItem(KEYCHAIN_TOKEN_KEY),
  writeToken: async token => localStorage.setItem(KEYCHAIN_TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(KEYCHAIN_TOKEN_KEY),
};
