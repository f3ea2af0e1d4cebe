import { screen } from '@testing-library/react-native';
import {
  confirmWithPassword,
  openSettingsRow,
  overrideUser,
  TEST_CREDENTIAL,
} from '../../../dev/testing/accountSteps';
import { fillField, press } from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';

const PASSKEY = {
  id: 'passkey-1',
  providerName: '1Password',
  createdAt: '2027-01-04T09:00:00Z',
  lastUsedAt: null,
};

async function openSecurity({ passkeys = [], hasPassword = true } = {}) {
  const { backend, staff } = createTestCompany();
  overrideUser(staff, { hasPassword, hasPasskey: passkeys.length > 0 });
  backend.handlers.listPasskeys = () => ({ items: passkeys });
  backend.handlers.addPasskey = () => passkeys.push(PASSKEY);
  backend.handlers.removePasskey = jest.fn(() => passkeys.pop());
  return { backend, staff, device: await openSettingsRow(staff, /Security/) };
}

async function changePassword(newPassword) {
  await press(/Change password/);
  await fillField('New password', newPassword);
  await press('Continue');
  await confirmWithPassword('Save password');
}

it('adds a passkey after the password', async () => {
  await openSecurity();
  await press('Add a passkey');

  await confirmWithPassword('Continue');

  expect(await screen.findByText('1Password')).toBeOnTheScreen();
});

it('says that no passkey was added when the prompt is cancelled', async () => {
  const { device } = await openSecurity();
  device.services.passkeys.createCredential.mockResolvedValue(null);
  await press('Add a passkey');

  await confirmWithPassword('Continue');

  expect(await screen.findByText('No passkey was added.')).toBeOnTheScreen();
});

it('removes a passkey after a passkey assertion', async () => {
  const { backend } = await openSecurity({ passkeys: [PASSKEY] });
  await press('Remove 1Password');

  await press('Remove');

  expect(backend.handlers.removePasskey.mock.calls[0][0]).toEqual({
    id: PASSKEY.id,
    reauthentication: { passkey: TEST_CREDENTIAL },
  });
});

it('offers no removal of the last credential', async () => {
  await openSecurity({ passkeys: [PASSKEY], hasPassword: false });

  expect(await screen.findByText(/your only way in/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remove 1Password' })).toBeNull();
});

it('changes the password', async () => {
  const { backend, staff } = await openSecurity();

  await changePassword('a new password');

  expect(backend.database.users.get(staff.userId).password).toBe('a new password');
});

it('returns from a saved password without asking to discard', async () => {
  await openSecurity();

  await changePassword('a new password');

  expect(await screen.findByText('No passkeys yet')).toBeOnTheScreen();
});
