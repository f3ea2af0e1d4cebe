import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { enablePasskeys } from '../../../dev/testing/accountSteps';
import { fillField, press, startApp } from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';
import { createTestDevice } from '../../../dev/testing/testServices';
import { TEST_LOGINS, TEST_PASSWORD } from '../../../dev/testLogins';

const INVITE_CODE = '7K3QD-M9XWA';

async function fillProfile(email = 'dana@harbor.example') {
  await fillField('Name', 'Dana Weiss');
  await fillField('E-mail', email);
}

async function submitPassword(password = TEST_PASSWORD) {
  await fillField('Password', password);
  await press('Create account');
}

function openInviteLink(backend) {
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValueOnce(`firmhand://links/invite/${INVITE_CODE}`);
  return startApp(createTestDevice(backend));
}

async function signUpFromInviteLink() {
  const { backend, staff } = createTestCompany();
  backend.handlers.signUp = jest.fn(staff.signIn);
  await openInviteLink(backend);
  await fillProfile();
  await submitPassword();
  return backend.handlers;
}

it('marks an address that already has an account', async () => {
  await startApp(createTestDevice(createTestCompany().backend));
  await press('Create an account');
  await fillProfile(TEST_LOGINS.staff.email);

  await submitPassword();

  expect(screen.getByText('This e-mail already has an account')).toBeOnTheScreen();
});

it('marks a password that is too short', async () => {
  await startApp(createTestDevice(createTestCompany().backend));
  await press('Create an account');

  await submitPassword('1234567');

  expect(screen.getByText('Use at least 8 characters')).toBeOnTheScreen();
});

it('leads to the password when the passkey prompt is cancelled', async () => {
  const { backend } = createTestCompany();
  await startApp(enablePasskeys(backend, createTestDevice(backend), null));
  await press('Create an account');
  await fillProfile();

  await press('Sign up with a passkey');

  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
});

it('marks a wrong invitation code', async () => {
  await startApp(createTestDevice(createTestCompany().backend));
  await press('Enter your code');
  await fillField('Invitation code', INVITE_CODE);
  await fillProfile();

  await submitPassword();

  expect(screen.getByText('This code is wrong or no longer valid')).toBeOnTheScreen();
});

it("sends the code of an invitation's link", async () => {
  const { signUp } = await signUpFromInviteLink();

  expect(signUp.mock.calls[0][0].signUpInput.inviteCode).toBe(INVITE_CODE);
});

it('does not ask for a linked code again after signing up', async () => {
  await signUpFromInviteLink();

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

it("keeps the code of an invitation's link for a user who signs in instead", async () => {
  await openInviteLink(createTestCompany().backend);
  await press('Back');
  await fillField('E-mail', TEST_LOGINS.staff.email);
  await fillField('Password', TEST_PASSWORD);

  await press('Sign in');

  expect(await screen.findByDisplayValue(INVITE_CODE)).toBeOnTheScreen();
});
