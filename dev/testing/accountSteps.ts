import { copyAsJson } from '../fakeApi/fakeBackend';
import { TEST_PASSWORD } from '../testLogins';
import { createSignedInDevice, fillField, press, startApp } from './renderApp';

export const TEST_CREDENTIAL = { id: 'Y3JlZGVudGlhbA' };

/** Gives `device` passkey prompts that resolve with `credential`, and `backend` their options. */
export function enablePasskeys(backend, device, credential = TEST_CREDENTIAL) {
  const { isSupported, createCredential, getCredential } = device.services.passkeys;
  isSupported.mockReturnValue(true);
  createCredential.mockResolvedValue(credential);
  getCredential.mockResolvedValue(credential);
  for (const ceremony of ['SignUp', 'SignIn', 'AddPasskey', 'Reauthentication']) {
    backend.handlers[`create${ceremony}Options`] = () => ({ challenge: ceremony });
  }
  return device;
}

/** Makes the fake report `values`, such as `hasPasskey`, as part of the user. */
export function overrideUser(member, values) {
  const user = copyAsJson(member.call('getCurrentUser'));
  member.backend.handlers.getCurrentUser = () => ({ ...user, ...values });
}

/** Starts the app on a phone that has passkeys, and opens a row of Settings. */
export async function openSettingsRow(member, name) {
  const device = await startApp(enablePasskeys(member.backend, await createSignedInDevice(member)));
  await press('More', 'tab');
  await press(/Settings/);
  await press(name);
  return device;
}

export async function confirmWithPassword(buttonName, password = TEST_PASSWORD) {
  await fillField('Password', password);
  await press(buttonName);
}
