import { screen } from '@testing-library/react-native';
import { createTestItem, createTestMovement } from '../../../dev/testing/factories/stock';
import {
  applyChange,
  createSignedInDevice,
  fillField,
  press,
  renderApp,
  startApp,
} from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';

it('finds an item regardless of letter case and accents', async () => {
  const { staff } = createTestCompany();
  createTestItem(staff, { name: 'Café filter' });
  createTestItem(staff, { name: 'Hex bolt', sku: 'HW-1' });
  await renderApp(staff, 'Stock');

  await fillField('Search name or SKU', 'CAFE');

  expect(screen.getByText('Café filter')).toBeOnTheScreen();
  expect(screen.queryByText('Hex bolt')).toBeNull();
});

it('lists only items at or below their minimum under Low stock', async () => {
  const { staff } = createTestCompany();
  createTestItem(staff, { name: 'Gloves', quantity: '5', minQuantity: '5' });
  createTestItem(staff, { name: 'Hex bolt', quantity: '6', minQuantity: '5' });
  await renderApp(staff, 'Stock');

  await press('Low stock · 1', 'radio');

  expect(screen.getByText('Gloves')).toBeOnTheScreen();
  expect(screen.queryByText('Hex bolt')).toBeNull();
});

it("shows a colleague's movement live", async () => {
  const { staff, admin } = createTestCompany();
  const item = createTestItem(staff, { quantity: '10' });
  await renderApp(staff, 'Stock');

  await applyChange(() => createTestMovement(admin, item, { type: 'issue', quantity: '3' }));

  expect(screen.getByText('7 rolls')).toBeOnTheScreen();
});

async function openListAfterServerError() {
  const { staff } = createTestCompany();
  createTestItem(staff);
  const device = await createSignedInDevice(staff);
  device.faults.status = 500;
  await startApp(device);
  await press('Stock', 'tab');
  device.faults.status = undefined;
  return staff;
}

it('loads the list on Retry after a server error', async () => {
  await openListAfterServerError();

  await press('Retry');

  expect(screen.getByText('Packing tape')).toBeOnTheScreen();
});

it('still offers Retry once an event has added a row to the failed list', async () => {
  const staff = await openListAfterServerError();
  await applyChange(() => createTestItem(staff, { name: 'Hex bolt' }));

  await press('Couldn’t load more. Retry');

  expect(screen.getByText('Packing tape')).toBeOnTheScreen();
});

it("clears an earlier search before Home's tile opens the list", async () => {
  const { staff } = createTestCompany();
  createTestItem(staff, { minQuantity: '1000' });
  await renderApp(staff, 'Stock');
  await fillField('Search name or SKU', 'glue');
  await press('Home', 'tab');

  await press(/^Low stock, 1/);

  expect(screen.getByText('Packing tape')).toBeOnTheScreen();
});

it('keeps the search while an item is open', async () => {
  const { staff } = createTestCompany();
  createTestItem(staff);
  await renderApp(staff, 'Stock');
  await fillField('Search name or SKU', 'tape');
  await press(/Packing tape/);

  await press('Back');

  expect(screen.getByLabelText('Search name or SKU')).toHaveDisplayValue('tape');
});
