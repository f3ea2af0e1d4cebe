import { screen } from '@testing-library/react-native';
import { getMemberships } from '../../../dev/testing/factories/company';
import { fillField, press, renderApp } from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';
import { TEST_PASSWORD } from '../../../dev/testLogins';

async function deleteCompany(admin, password) {
  await renderApp(admin, 'More');
  await press(/^Settings/);
  await press('Delete company');
  await press('Delete company');
  await fillField('Password', password);
  await press('Delete for good');
}

it('deletes the company and leads to Create Company', async () => {
  const { admin, staff } = createTestCompany();

  await deleteCompany(admin, TEST_PASSWORD);

  expect(await screen.findByText('Create your company')).toBeOnTheScreen();
  expect(getMemberships(staff)).toEqual([]);
});

it('keeps the company after a wrong password', async () => {
  const { admin } = createTestCompany();

  await deleteCompany(admin, 'wrong password');

  expect(screen.getByText('That didn’t match your account')).toBeOnTheScreen();
  expect(getMemberships(admin)).toHaveLength(1);
});
