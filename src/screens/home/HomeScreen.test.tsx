import { screen } from '@testing-library/react-native';
import { createTestAccount } from '../../../dev/testing/factories/finance';
import { createTestLeave } from '../../../dev/testing/factories/leave';
import { createTestItem } from '../../../dev/testing/factories/stock';
import { createTestTask, finishTestTask } from '../../../dev/testing/factories/tasks';
import {
  applyChange,
  createSignedInDevice,
  fillField,
  press,
  renderApp,
  startApp,
} from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';

const SUMMARY = {
  openTaskCount: 0,
  lowStockCount: 0,
  pendingLeaveCount: 0,
  nextPendingLeaveStart: null,
  netBalanceMinor: 0,
};

it.each([
  ['staff', ['My open tasks', 'Low stock']],
  ['finance', ['My open tasks', 'Low stock', 'Net balance']],
  ['admin', ['My open tasks', 'Low stock', 'Leave to approve', 'Net balance']],
])('shows the tiles of role %s', async (role, expectedLabels) => {
  await renderApp(createTestCompany()[role]);

  const labels = screen.getAllByText(/^(My open tasks|Low stock|Leave to approve|Net balance)$/);
  expect(labels.map(label => label.props.children)).toEqual(expectedLabels);
});

it('counts a task that is queued offline', async () => {
  const device = await renderApp(createTestCompany().staff);
  await applyChange(() => device.setOnline(false));

  await press('New task');
  await fillField('Title', 'Order tape');
  await press('Save task');

  expect(screen.getByRole('button', { name: 'My open tasks, 1, none overdue' })).toBeOnTheScreen();
});

it('opens the low items from their tile', async () => {
  const { staff } = createTestCompany();
  createTestItem(staff, { quantity: '4', minQuantity: '5' });
  await renderApp(staff);

  await press('Low stock, 1, of 1 item');

  expect(screen.getByRole('radio', { name: 'Low stock · 1' })).toBeChecked();
});

it('refetches the net balance on a Finance event', async () => {
  const { backend, finance } = createTestCompany();
  backend.handlers.getHomeSummary = () => SUMMARY;
  await renderApp(finance);
  backend.handlers.getHomeSummary = () => ({ ...SUMMARY, netBalanceMinor: -1999 });

  await applyChange(() =>
    backend.subscriptions.forEach(({ listener }) =>
      listener.onEvent('refetch', { tag: 'Finance' }),
    ),
  );

  expect(screen.getByRole('button', { name: 'Net balance, €19.99, you owe' })).toBeOnTheScreen();
});

it('shows no zero for a figure that failed to load', async () => {
  const device = await createSignedInDevice(createTestCompany().admin);
  device.faults.status = 500;

  await startApp(device);

  expect(screen.getAllByRole('button', { name: /, –, not loaded$/ })).toHaveLength(4);
});

it.each([
  ['staff', 0],
  ['admin', 1],
])("lists a colleague's overdue task for role %s %i times", async (role, expectedCount) => {
  const company = createTestCompany();
  createTestTask(company.finance, { dueDate: '2027-01-08' });

  await renderApp(company[role]);

  expect(screen.queryAllByText('Count aisle B')).toHaveLength(expectedCount);
});

it('lists only the first steps that a new company has not taken', async () => {
  const { admin } = createTestCompany();
  finishTestTask(admin, createTestTask(admin));

  await renderApp(admin);

  expect(screen.getByText('Add your first item')).toBeOnTheScreen();
  expect(screen.queryByText('Create your first task')).toBeNull();
});

it('opens the approvals from the tile that counts pending leave', async () => {
  const { admin, staff } = createTestCompany();
  createTestLeave(staff);
  await renderApp(admin);

  await press(/^Leave to approve, 1, next starts (Jan 18|18 Jan)$/);

  expect(screen.getByRole('tab', { name: /^Approvals/ })).toBeSelected();
});

it('says that a pending leave has already started', async () => {
  const { backend, admin } = createTestCompany();
  backend.handlers.getHomeSummary = () => ({
    ...SUMMARY,
    pendingLeaveCount: 2,
    nextPendingLeaveStart: '2027-01-08',
  });

  await renderApp(admin);

  expect(
    screen.getByRole('button', { name: /^Leave to approve, 2, one started/ }),
  ).toBeOnTheScreen();
});

it('opens the accounts from the tile that sums their balances', async () => {
  const { finance } = createTestCompany();
  createTestAccount(finance, { openingBalanceMinor: 10_000 });
  createTestAccount(finance, { name: 'Birch Timber', openingBalanceMinor: -2500 });
  await renderApp(finance);

  await press('Net balance, €75.00, owed to you');

  expect(screen.getByText('Cedar Workshop')).toBeOnTheScreen();
});

it.each([
  ['staff', ['Scan item', 'New task', 'Book leave', 'Scan paper']],
  ['finance', ['Scan item', 'New task', 'Collection', 'Scan paper']],
])('shows the shortcuts of role %s', async (role, expectedLabels) => {
  await renderApp(createTestCompany()[role]);

  const labels = screen.getAllByText(/^(Scan item|New task|Book leave|Collection|Scan paper)$/);
  expect(labels.map(label => label.props.children)).toEqual(expectedLabels);
});

it.each([
  ['Collection', 'finance', 'Collection'],
  ['Book leave', 'staff', 'Request leave'],
  ['Scan paper', 'staff', 'Scan a document'],
])('opens the screen of shortcut %s', async (label, role, expectedTitle) => {
  await renderApp(createTestCompany()[role]);

  await press(label);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

it.each([
  ['admin', 1],
  ['staff', 0],
])('offers role %s of a new company the import %i times', async (role, expectedCount) => {
  await renderApp(createTestCompany()[role]);

  expect(screen.queryAllByText('Import your items')).toHaveLength(expectedCount);
});
