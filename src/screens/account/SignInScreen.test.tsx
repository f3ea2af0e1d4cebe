import { screen } from '@testing-library/react-native';
import { enablePasskeys, TEST_CREDENTIAL } from '../../../dev/testing/accountSteps';
import {
  applyChange,
  createSignedInDevice,
  fillField,
  press,
  startApp,
} from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';
import { createTestDevice } from '../../../dev/testing/testServices';
import { TEST_LOGINS, TEST_PASSWORD } from '../../../dev/testLogins';
import { createFieldError } from '../../../server/src/http/apiError.ts';

const { email } = TEST_LOGINS.staff;

async function submitPassword(password = TEST_PASSWORD) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await press('Sign in');
}

async function resetPassword(backend) {
  backend.handlers.requestPasswordReset = () => null;
  await startApp(createTestDevice(backend));
  await fillField('E-mail', email);
  await press('Forgot password?');
  await press('Send code');
  await fillField('Code', '7K3QD-M9XWA');
  await fillField('New password', 'a new password');
  await press('Reset password');
}

const findHomeTab = () => screen.findByRole('tab', { name: 'Home' });

it('signs in with the password on a phone without passkeys', async () => {
  await startApp(createTestDevice(createTestCompany().backend));

  await submitPassword();

  expect(await findHomeTab()).toBeOnTheScreen();
});

it('marks a wrong password and keeps the input', async () => {
  await startApp(createTestDevice(createTestCompany().backend));

  await submitPassword('wrong password');

  expect(screen.getByText('Wrong e-mail or password')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(email);
});

it('signs in through Retry after the server was unreachable', async () => {
  const device = await startApp(createTestDevice(createTestCompany().backend));
  await applyChange(() => device.setOnline(false));
  await submitPassword();
  await applyChange(() => device.setOnline(true));

  await press('Retry');

  expect(await findHomeTab()).toBeOnTheScreen();
});

it('signs in with a passkey without a typed address', async () => {
  const { backend, staff } = createTestCompany();
  backend.handlers.signInWithPasskey = jest.fn(staff.signIn);
  await startApp(enablePasskeys(backend, createTestDevice(backend)));

  await press('Sign in with a passkey');

  expect(await findHomeTab()).toBeOnTheScreen();
  expect(backend.handlers.signInWithPasskey.mock.calls[0][0]).toEqual({
    passkeySignInInput: { credential: TEST_CREDENTIAL },
  });
});

it('leads to the password when the passkey prompt is cancelled', async () => {
  const { backend } = createTestCompany();
  await startApp(enablePasskeys(backend, createTestDevice(backend), null));

  await press('Sign in with a passkey');

  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
});

it('leads to the password when the passkey prompt fails', async () => {
  const { backend } = createTestCompany();
  const device = await startApp(enablePasskeys(backend, createTestDevice(backend)));
  device.services.passkeys.getCredential.mockRejectedValue(new Error('domain is not associated'));

  await press('Sign in with a passkey');

  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
});

it('explains an expired sign-in and fills in its address', async () => {
  const { backend, staff } = createTestCompany();
  const device = await createSignedInDevice(staff);
  backend.database.users.delete(staff.userId);

  await startApp(device);

  expect(await screen.findByText(/Your sign-in has ended/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(email);
});

it('shows a clean sign-in when an uninstall left a token in the keychain', async () => {
  const { backend, staff } = createTestCompany();
  const device = createTestDevice(backend);
  await device.services.tokenStorage.save({
    userId: staff.userId,
    accessToken: 'old',
    refreshToken: 'old',
  });

  await startApp(device);

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('');
  expect(screen.queryByText(/Your sign-in has ended/)).toBeNull();
});

it('signs in after a password reset', async () => {
  const { backend, staff } = createTestCompany();
  backend.handlers.confirmPasswordReset = staff.signIn;

  await resetPassword(backend);

  expect(await findHomeTab()).toBeOnTheScreen();
});

it('marks a wrong reset code', async () => {
  const { backend } = createTestCompany();
  backend.handlers.confirmPasswordReset = () => {
    throw createFieldError('invalid_code', 'code', 'code is unknown');
  };

  await resetPassword(backend);

  expect(screen.getByText('This code is wrong or no longer valid')).toBeOnTheScreen();
});
