import { screen } from '@testing-library/react-native';
import { confirmWithPassword, openSettingsRow } from '../../../dev/testing/accountSteps';
import { press } from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';

async function deleteAccount(member, password?) {
  const device = await openSettingsRow(member, /Delete account/);
  await press('Delete my account');
  await confirmWithPassword('Delete for good', password);
  return device;
}

it("leaves none of the user's data on the phone", async () => {
  const { staff } = createTestCompany();

  const { services } = await deleteAccount(staff);

  expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue('');
  expect(await services.tokenStorage.load()).toBeNull();
  expect((await services.keyValueStorage.getAllKeys()).join()).not.toContain(staff.userId);
});

it('marks a wrong password', async () => {
  await deleteAccount(createTestCompany().staff, 'wrong password');

  expect(screen.getByText('That didn’t match your account')).toBeOnTheScreen();
});

it('leads a sole admin to transfer admin or delete the company', async () => {
  await deleteAccount(createTestCompany().admin);

  expect(await screen.findByRole('button', { name: /Transfer admin/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Delete company/ })).toBeOnTheScreen();
});
