import { setGenericPassword } from 'react-native-keychain';
import { nativeTokenStorage } from './tokenStorage';

jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    setGenericPassword: jest.fn(async (username, password, { service }) =>
      entries.set(service, { username, password }),
    ),
    getGenericPassword: async ({ service }) => entries.get(service) ?? false,
    resetGenericPassword: async ({ service }) => entries.delete(service),
  };
});

const TOKENS = { userId: 'user', accessToken: 'access', refreshToken: 'refresh' };

it('loads the tokens that were saved', async () => {
  await nativeTokenStorage.save(TOKENS);
  expect(await nativeTokenStorage.load()).toEqual(TOKENS);
});

it('loads null once the tokens are cleared', async () => {
  await nativeTokenStorage.save(TOKENS);
  await nativeTokenStorage.clear();
  expect(await nativeTokenStorage.load()).toBeNull();
});

it('rejects when the keychain reports that it stored nothing', async () => {
  setGenericPassword.mockResolvedValueOnce(false);
  await expect(nativeTokenStorage.save(TOKENS)).rejects.toThrow('did not store');
});
