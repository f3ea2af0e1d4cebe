import { screen } from '@testing-library/react-native';
import { createTestAccount } from '../../../dev/testing/factories/finance';
import { applyChange, fillField, press, renderApp } from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';

async function openForm(admin) {
  await renderApp(admin, 'More');
  await press(/^Settings/);
  await press(/^Company details/);
}

it('shows the new name in Settings', async () => {
  await openForm(createTestCompany().admin);
  await fillField('Company name', 'Berg Tools');

  await press('Save changes');

  expect(screen.getByText('Berg Tools · EUR')).toBeOnTheScreen();
});

it('keeps a concurrent change to a field that the user did not touch', async () => {
  const { admin } = createTestCompany();
  await openForm(admin);
  await applyChange(() =>
    admin.call('updateCompany', { updateCompanyInput: { name: 'Berg Tools' } }),
  );
  await fillField('Annual leave', '20');

  await press('Save changes');

  expect(admin.call('getCompany')).toMatchObject({ name: 'Berg Tools', defaultLeaveDays: 20 });
});

it('says why the currency is locked', async () => {
  const { admin } = createTestCompany();
  createTestAccount(admin, { openingBalanceMinor: 10_000 });
  await openForm(admin);
  await press(/^Currency/);
  await press(/USD/);

  await press('Save changes');

  expect(screen.getByText('The currency can’t change once there are entries')).toBeOnTheScreen();
});
