import { screen } from '@testing-library/react-native';
import { confirmWithPassword, openSettingsRow } from '../../../dev/testing/accountSteps';
import { fillField, press } from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';
import { createFieldError } from '../../../server/src/http/apiError.ts';

const NEW_EMAIL = 'ben@okafor.example';

async function requestEmailChange(member) {
  await openSettingsRow(member, /Profile/);
  await press(/Change e-mail/);
  await fillField('New e-mail', NEW_EMAIL);
  await press('Continue');
  await confirmWithPassword('Send code');
}

it('saves the name and phone', async () => {
  const { staff } = createTestCompany();
  await openSettingsRow(staff, /Profile/);
  await fillField('Name', 'Benjamin Okafor');
  await fillField('Phone (optional)', '+44 20 7946 0000');

  await press('Save profile');

  expect(staff.call('getCurrentUser')).toMatchObject({
    displayName: 'Benjamin Okafor',
    phone: '+44 20 7946 0000',
  });
});

it('returns to the profile with the new address once the code is accepted', async () => {
  const { backend, staff } = createTestCompany();
  backend.handlers.requestEmailChange = () => null;
  backend.handlers.confirmEmailChange = () => ({
    ...staff.call('getCurrentUser'),
    email: NEW_EMAIL,
  });
  await requestEmailChange(staff);
  await fillField('Code', '7K3QD-M9XWA');

  await press('Confirm e-mail');

  expect(screen.getByRole('button', { name: /Change e-mail/ })).toHaveTextContent(NEW_EMAIL, {
    exact: false,
  });
});

it('marks a new address that another account has', async () => {
  const { backend, staff } = createTestCompany();
  backend.handlers.requestEmailChange = () => {
    throw createFieldError('email_taken', 'email', 'email belongs to another account');
  };

  await requestEmailChange(staff);

  expect(await screen.findByText('This e-mail already has an account')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Code')).toBeNull();
});
