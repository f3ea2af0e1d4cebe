import { screen } from '@testing-library/react-native';
import { createTestAccount } from '../../../dev/testing/factories/finance';
import { applyChange, fillField, press, renderApp } from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';

it('creates an account with an opening balance that the company owes', async () => {
  await renderApp(createTestCompany().finance, 'Finance');
  await press('Add account');
  await fillField('Name', 'Baltic Packaging');
  await fillField('Opening balance (optional)', '19.99');
  await press('We owe them', 'radio');

  await press('Save account');

  expect(screen.getByRole('button', { name: /Baltic/ })).toHaveTextContent(/€19.99you owe/);
});

it("keeps a colleague's change to a field that the user did not touch", async () => {
  const { finance, admin } = createTestCompany();
  const { id } = createTestAccount(finance);
  await renderApp(finance, 'Finance');
  await press(/Cedar Workshop/);
  await press('Account options');
  await press(/Edit account/);
  await fillField('Name', 'Cedar Joinery');
  await applyChange(() =>
    admin.call('updateCurrentAccount', { id, updateCurrentAccountInput: { phone: '555' } }),
  );

  await press('Save account');

  expect(admin.call('getCurrentAccount', { id })).toMatchObject({
    name: 'Cedar Joinery',
    phone: '555',
  });
});
