import { NativeModules, Platform } from 'react-native';

// The library's JavaScript runs as it is; only its native module is replaced.
NativeModules.Passkey = { create: jest.fn(), get: jest.fn() };
const { nativePasskeys } = require('./passkeys');

const REQUEST_OPTIONS = { rpId: 'firmhand.example', challenge: 'Y2hhbGxlbmdl' };
const RESPONSE = { clientDataJSON: 'e30' };

function setIosVersion(version) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => setIosVersion('18.2'));

it.each([
  ['15.8', false],
  ['16.0', true],
])('reports the support of iOS %s as %s', (version, isExpected) => {
  setIosVersion(version);

  expect(nativePasskeys.isSupported()).toBe(isExpected);
});

it('passes the options to the system', async () => {
  NativeModules.Passkey.get.mockResolvedValue({ id: 'aWQ', response: RESPONSE });

  await nativePasskeys.getCredential(REQUEST_OPTIONS);

  expect(JSON.parse(NativeModules.Passkey.get.mock.lastCall[0])).toEqual(REQUEST_OPTIONS);
});

it('adds the rawId and type that the system left out', async () => {
  NativeModules.Passkey.get.mockResolvedValue(JSON.stringify({ id: 'aWQ', response: RESPONSE }));

  expect(await nativePasskeys.getCredential(REQUEST_OPTIONS)).toEqual({
    id: 'aWQ',
    rawId: 'aWQ',
    type: 'public-key',
    response: RESPONSE,
  });
});

it.each(['UserCancelled', 'NoCredentials'])(
  'resolves an assertion with null after %s',
  async code => {
    NativeModules.Passkey.get.mockRejectedValue({ code });

    expect(await nativePasskeys.getCredential(REQUEST_OPTIONS)).toBeNull();
  },
);

it.each(['UserCancelled', 'NoCreateOption', 'CredentialAlreadyExists'])(
  'resolves a registration with null after %s',
  async code => {
    NativeModules.Passkey.create.mockRejectedValue({ code });

    expect(await nativePasskeys.createCredential({})).toBeNull();
  },
);

it('rejects when the app is not configured for the domain', async () => {
  NativeModules.Passkey.create.mockRejectedValue({ code: 'BadConfiguration' });

  await expect(nativePasskeys.createCredential({})).rejects.toThrow('BadConfiguration');
});
