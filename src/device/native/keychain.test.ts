import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { keychain } from './keychain';

const mockEntries = new Map();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(
    async ({ service }) => mockEntries.get(service) ?? false,
  ),
  setGenericPassword: jest.fn(async (username, password, { service }) => {
    mockEntries.set(service, { username, password });
    return { service };
  }),
  resetGenericPassword: async ({ service }) => mockEntries.delete(service),
}));

beforeEach(() => mockEntries.clear());

it('reads the written token', async () => {
  await keychain.writeToken('token');

  expect(await keychain.readToken()).toBe('token');
});

it('reads null after the token is deleted', async () => {
  await keychain.writeToken('token');

  await keychain.deleteToken();

  expect(await keychain.readToken()).toBeNull();
});

it('reads null if the entry cannot be decrypted', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest
    .mocked(getGenericPassword)
    .mockRejectedValueOnce(new Error('Decryption failed'));

  expect(await keychain.readToken()).toBeNull();
});

it('stores the token for this device only, without user authentication', async () => {
  await keychain.writeToken('token');

  expect(jest.mocked(setGenericPassword).mock.lastCall[2]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects if the library does not store the token', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(keychain.writeToken('token')).rejects.toThrow('Cannot write');
});
