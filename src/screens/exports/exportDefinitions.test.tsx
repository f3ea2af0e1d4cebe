import { screen } from '@testing-library/react-native';
import { stubDownload } from '../../../dev/testing/factories/exports';
import { createTestAccount, createTestEntry } from '../../../dev/testing/factories/finance';
import { createTestSubmission, createTestTemplate } from '../../../dev/testing/factories/forms';
import { press, renderApp } from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';

it.each([
  ['exportBalances', 'Finance', ['Finance options', /^Export balances/]],
  ['exportReceipt', 'Finance', [/Cedar Workshop/, /Invoice 1042/, 'Share receipt']],
  ['exportFormSubmissions', 'Forms', [/Van check/, 'Export submissions']],
  ['exportFormSubmission', 'Forms', [/Van check/, /Van 2/, 'Share submission']],
  ['exportLeave', 'More', [/^Leave/, 'Export leave']],
  ['exportCompany', 'More', [/^Settings/, /^Export company/]],
  ['exportCompany', 'More', [/^Settings/, 'Delete company', /^Export company/]],
])('shares the file of %s from %s through %p', async (operationId, tab, buttonNames) => {
  const { backend, admin } = createTestCompany();
  createTestEntry(admin, createTestAccount(admin), { description: 'Invoice 1042' });
  createTestSubmission(admin, createTestTemplate(admin), { vehicle: 'Van 2' });
  stubDownload(backend, operationId);
  const { services } = await renderApp(admin, tab);

  for (const name of [...buttonNames, /^Share \w+ file$/]) {
    await press(name);
  }

  expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
});

it('offers no receipt for a sale', async () => {
  const { admin } = createTestCompany();
  createTestEntry(admin, createTestAccount(admin), { type: 'sale', description: 'Invoice 1042' });
  await renderApp(admin, 'Finance');
  await press(/Cedar Workshop/);

  await press(/Invoice 1042/);

  expect(screen.getByRole('button', { name: 'Void entry' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share receipt' })).toBeNull();
});

it('offers the company export to admins only', async () => {
  await renderApp(createTestCompany().finance, 'More');

  await press(/^Settings/);

  expect(screen.queryByText('Export company')).toBeNull();
});
