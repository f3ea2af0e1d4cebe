import { screen } from '@testing-library/react-native';
import { createTestAccount } from '../../../dev/testing/factories/finance';
import { applyChange, fillField, press, renderApp } from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';

async function openStatement(companyValues = {}) {
  const { finance } = createTestCompany(companyValues);
  const { id } = createTestAccount(finance);
  const device = await renderApp(finance, 'Finance');
  await press(/Cedar Workshop/);
  return { device, getNewestEntry: () => finance.call('listStatementEntries', { id }).items[0] };
}

it('shows the balance that the entry would leave', async () => {
  await openStatement();
  await press('Collection');

  await fillField('Amount', '130');

  expect(screen.getByText('Balance after: you owe €30.00')).toBeOnTheScreen();
});

it('settles the full balance', async () => {
  await openStatement();
  await press('Collection');

  await press('Full balance · €100.00');
  await press('Record collection');

  expect(screen.getByLabelText('€0.00 settled')).toBeOnTheScreen();
});

it("records an amount in the minor units of the company's currency", async () => {
  const { getNewestEntry } = await openStatement({ currency: 'JPY' });
  await press('Payment');
  await fillField('Amount', '500');

  await press('Record payment');

  expect(getNewestEntry()).toMatchObject({ type: 'payment', amountMinor: 500 });
});

it('records a sale with a payment term', async () => {
  const { getNewestEntry } = await openStatement();
  await press('Other entries');
  await press(/Sale/);
  await fillField('Amount', '19.99');
  await press('30 days', 'radio');

  await press('Record sale');

  expect(getNewestEntry()).toMatchObject({
    type: 'sale',
    amountMinor: 1999,
    dueDate: '2027-02-10',
  });
});

it('records one entry when Retry follows a lost response', async () => {
  const { device } = await openStatement();
  await press('Collection');
  await fillField('Amount', '40');
  device.faults.dropsResponse = true;
  await press('Record collection');
  device.faults.dropsResponse = false;

  await press('Retry');

  expect(screen.getByLabelText('€60.00 owes you')).toBeOnTheScreen();
});

it('keeps the input, and queues nothing, while offline', async () => {
  const { device, getNewestEntry } = await openStatement();
  await press('Collection');
  await fillField('Amount', '40');
  await applyChange(() => device.setOnline(false));

  await press('Record collection');
  await applyChange(() => device.setOnline(true));

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('40');
  expect(getNewestEntry().type).toBe('opening');
});

it("asks for the account when opened from Home's quick action", async () => {
  await renderApp(createTestCompany().finance);
  await press('Collection');
  await fillField('Amount', '40');

  await press('Record collection');

  expect(screen.getByText('Choose an account')).toBeOnTheScreen();
});

it('offers to add an account that the search does not find', async () => {
  const { finance } = createTestCompany();
  createTestAccount(finance);
  await renderApp(finance);
  await press('Collection');
  await press(/^Account:/);
  await fillField('Search accounts', 'Pier Cafe');

  await press('Add account');

  expect(screen.getByText('New account')).toBeOnTheScreen();
});
