import { fireEvent, screen } from '@testing-library/react-native';
import { createTestAccount } from '../../../dev/testing/factories/finance';
import {
  advanceTime,
  applyChange,
  fillField,
  press,
  renderApp,
} from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';

async function openStatement(companyValues = {}) {
  const { finance } = createTestCompany(companyValues);
  const { id } = createTestAccount(finance);
  const device = await renderApp(finance, 'Finance');
  await press(/Cedar Workshop/);
  return { device, getNewestEntry: () => finance.call('listStatementEntries', { id }).items[0] };
}

async function closeDuringSave({ faults }, submitLabel) {
  faults.delayMs = 5000;
  await applyChange(() => void fireEvent.press(screen.getByRole('button', { name: submitLabel })));
  faults.delayMs = 0;
  await press('Close');
  await advanceTime(5000);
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

describe('recording while offline', () => {
  async function recordOfflineAndReconnect() {
    const fixture = await openStatement();
    await press('Collection');
    await fillField('Amount', '40');
    await applyChange(() => fixture.device.setOnline(false));
    await press('Record collection');
    await applyChange(() => fixture.device.setOnline(true));
    return fixture;
  }

  it('keeps the input', async () => {
    await recordOfflineAndReconnect();

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('40');
  });

  it('queues nothing', async () => {
    const { getNewestEntry } = await recordOfflineAndReconnect();

    expect(getNewestEntry().type).toBe('opening');
  });
});

it('stays on the statement when the form was closed during its save', async () => {
  const { device } = await openStatement();
  await press('Collection');
  await fillField('Amount', '40');

  await closeDuringSave(device, 'Record collection');

  expect(screen.getByLabelText('€60.00 owes you')).toBeOnTheScreen();
});

it("asks for the account when opened from Home's quick action", async () => {
  await renderApp(createTestCompany().finance);
  await press('Collection');
  await fillField('Amount', '40');

  await press('Record collection');

  expect(screen.getByText('Choose an account')).toBeOnTheScreen();
});

describe('adding an account that the search does not find', () => {
  async function fillNewAccount() {
    const { finance } = createTestCompany();
    createTestAccount(finance);
    const device = await renderApp(finance);
    await press('Collection');
    await fillField('Amount', '40');
    await fillField('Description (optional)', 'Invoice 7');
    await press(/^Account:/);
    await fillField('Search accounts', 'Pier Cafe');
    await press('Add account');
    return { finance, device };
  }

  it('selects the new account', async () => {
    await fillNewAccount();

    await press('Save account');

    expect(screen.getByRole('button', { name: 'Account: Pier Cafe' })).toBeOnTheScreen();
  });

  it('records the values typed before on the new account', async () => {
    const { finance } = await fillNewAccount();
    await press('Save account');

    await press('Record collection');

    const [{ id }] = finance.call('listCurrentAccounts', { search: 'Pier Cafe' }).items;
    expect(finance.call('listStatementEntries', { id }).items).toMatchObject([
      { type: 'collection', amountMinor: 4000, description: 'Invoice 7' },
    ]);
  });

  it('lets another account be picked afterwards', async () => {
    await fillNewAccount();
    await press('Save account');
    await press(/^Account:/);

    await press(/Cedar Workshop/);

    expect(screen.getByRole('button', { name: 'Account: Cedar Workshop' })).toBeOnTheScreen();
  });

  it('leaves the entry form as it was when the editor was closed during its save', async () => {
    const { device } = await fillNewAccount();

    await closeDuringSave(device, 'Save account');

    expect(screen.getByRole('button', { name: 'Account: Customer or supplier' })).toBeOnTheScreen();
  });
});
