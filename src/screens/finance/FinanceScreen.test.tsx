import { screen } from '@testing-library/react-native';
import { createTestAccount, createTestEntry } from '../../../dev/testing/factories/finance';
import {
  advanceTime,
  applyChange,
  fillField,
  press,
  renderApp,
} from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';

async function openAccounts() {
  const { finance, admin } = createTestCompany();
  const customer = createTestAccount(finance, { openingDate: '2026-12-01' });
  createTestAccount(finance, {
    name: 'Baltic Packaging',
    kind: 'supplier',
    openingBalanceMinor: -2500,
  });
  const device = await renderApp(finance, 'Finance');
  return { admin, customer, device };
}

it('says which way each balance goes', async () => {
  await openAccounts();

  expect(screen.getByRole('button', { name: /Cedar/ })).toHaveTextContent(/€100.00owes you/);
  expect(screen.getByRole('button', { name: /Baltic/ })).toHaveTextContent(/€25.00you owe/);
});

it('filters the accounts by kind', async () => {
  await openAccounts();

  await press('Suppliers', 'radio');

  expect(screen.getByText('Baltic Packaging')).toBeOnTheScreen();
  expect(screen.queryByText('Cedar Workshop')).toBeNull();
});

it('searches the accounts', async () => {
  await openAccounts();
  await press('Search accounts');

  await fillField('Search name, tax ID or phone', 'cedar');

  expect(await screen.findByText('Cedar Workshop')).toBeOnTheScreen();
  expect(screen.queryByText('Baltic Packaging')).toBeNull();
});

it('keeps the rows while a search is in flight', async () => {
  const { device } = await openAccounts();
  await press('Search accounts');
  device.faults.delayMs = 5000;

  await fillField('Search name, tax ID or phone', 'cedar');
  await advanceTime(1000);

  expect(screen.getByText('Cedar Workshop')).toBeOnTheScreen();
});

it('drops "No matches" while the next search is in flight', async () => {
  const { device } = await openAccounts();
  await press('Search accounts');
  await fillField('Search name, tax ID or phone', 'zebra');
  await screen.findByText('No matches');
  device.faults.delayMs = 5000;

  await fillField('Search name, tax ID or phone', 'cedar');
  await advanceTime(1000);

  expect(screen.queryByText('No matches')).toBeNull();
});

it('shows no rows of another filter while its own are loading', async () => {
  const { device } = await openAccounts();
  device.faults.delayMs = 5000;

  await press('Suppliers', 'radio');

  expect(screen.queryByText('Cedar Workshop')).toBeNull();
});

it("updates the net balance after a colleague's entry", async () => {
  const { admin, customer } = await openAccounts();

  await applyChange(() => createTestEntry(admin, customer));

  expect(screen.getByText('Net €35.00 owed to you')).toBeOnTheScreen();
});

it("shows a month's figures when its column is pressed", async () => {
  const { admin, customer } = await openAccounts();
  await applyChange(() => createTestEntry(admin, customer, { date: '2026-12-15' }));
  await press('Insights', 'tab');

  await press(/^December 2026/, 'radio');

  expect(screen.getByText('€40.00')).toBeOnTheScreen();
});

it('leads from the ageing to the overdue accounts', async () => {
  await openAccounts();
  await press('Insights', 'tab');

  await press('See overdue accounts');

  expect(screen.getByRole('radio', { name: 'Overdue' })).toBeChecked();
  expect(screen.getByText('Cedar Workshop')).toBeOnTheScreen();
  expect(screen.queryByText('Baltic Packaging')).toBeNull();
});

it('searches the cached accounts while offline', async () => {
  const { device } = await openAccounts();
  await applyChange(() => device.setOnline(false));
  await press('Search accounts');

  await fillField('Search name, tax ID or phone', 'baltic');

  expect(screen.getByText('Baltic Packaging')).toBeOnTheScreen();
  expect(screen.queryByText('Cedar Workshop')).toBeNull();
});
