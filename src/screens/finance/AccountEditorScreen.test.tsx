import { fireEvent, screen } from '@testing-library/react-native';
import { createTestAccount } from '../../../dev/testing/factories/finance';
import { applyChange, fillField, press, renderApp } from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';

const SUPPLIER_INDEX = 1;

it.each([
  ['We owe them', ''],
  ['They owe us', '50'],
])(
  'selects "%s" when Supplier is chosen with the opening amount "%s"',
  async (expectedLabel, amount) => {
    await renderApp(createTestCompany().finance, 'Finance');
    await press('Add account');
    await fillField('Opening balance (optional)', amount);

    await applyChange(() =>
      fireEvent(screen.getByLabelText('Type'), 'valueChange', SUPPLIER_INDEX),
    );

    expect(screen.getByRole('radio', { name: expectedLabel })).toBeChecked();
  },
);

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
