import { screen } from '@testing-library/react-native';
import { createTestItem } from '../../../dev/testing/factories/stock';
import { applyChange, fillField, press, renderApp } from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';

async function openEditForm(member, itemValues?) {
  const { id } = createTestItem(member, itemValues);
  await renderApp(member, 'Stock');
  await press(/Packing tape/);
  await press('Edit item');
  return id;
}

it('marks a SKU that another item has in another letter case', async () => {
  const { staff } = createTestCompany();
  createTestItem(staff, { sku: 'PK-1' });
  await renderApp(staff, 'Stock');
  await press('Add item');
  await fillField('Name', 'Duct tape');
  await fillField('SKU', 'pk-1');

  await press('Save item');

  expect(screen.getByText('Packing tape already has this SKU')).toBeOnTheScreen();
});

it("keeps a colleague's change to a field that the user did not touch", async () => {
  const { staff, admin } = createTestCompany();
  const id = await openEditForm(staff);
  await applyChange(() =>
    admin.call('updateStockItem', { id, updateStockItemInput: { unit: 'm' } }),
  );
  await fillField('Name', 'Duct tape');

  await press('Save item');

  expect(admin.call('getStockItem', { id })).toMatchObject({ name: 'Duct tape', unit: 'm' });
});

it('asks before it closes with changes', async () => {
  await openEditForm(createTestCompany().staff);
  await fillField('Name', 'Duct tape');

  await press('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('lets an admin archive the item', async () => {
  const { admin } = createTestCompany();
  const id = await openEditForm(admin);

  await press('Archive item');
  await press('Archive');

  expect(admin.call('getStockItem', { id }).archived).toBe(true);
});

it('offers staff no archiving', async () => {
  await openEditForm(createTestCompany().staff);

  expect(screen.queryByRole('button', { name: 'Archive item' })).toBeNull();
});

it('adds an item while offline', async () => {
  const device = await renderApp(createTestCompany().staff, 'Stock');
  await applyChange(() => device.setOnline(false));
  await press('Add item');
  await fillField('Name', 'Duct tape');
  await fillField('SKU', 'PK-2');

  await press('Save item');

  expect(screen.getByRole('button', { name: /Duct tape/ })).toHaveTextContent(/pending sync/);
});

it("marks the EAN-13 form of another item's UPC-A barcode while offline", async () => {
  const { staff } = createTestCompany();
  createTestItem(staff, { barcode: '036000291452' });
  const device = await renderApp(staff, 'Stock');
  await applyChange(() => device.setOnline(false));
  await press('Add item');
  await fillField('Barcode (optional)', '0036000291452');

  await press('Save item');

  expect(screen.getByText('Packing tape already has this barcode')).toBeOnTheScreen();
});

it('fills the barcode from the camera', async () => {
  const device = await renderApp(createTestCompany().staff, 'Stock');
  device.services.camera.readBarcode.mockResolvedValue('20005009');
  await press('Add item');

  await press('Scan barcode');

  expect(await screen.findByDisplayValue('20005009')).toBeOnTheScreen();
  expect(screen.queryByTestId('camera')).toBeNull();
});

it('removes the barcode when its field is emptied', async () => {
  const { staff } = createTestCompany();
  const id = await openEditForm(staff, { barcode: '20005009' });
  await fillField('Barcode (optional)', '');

  await press('Save item');

  expect(staff.call('getStockItem', { id }).barcode).toBeNull();
});

it('queues no write for an unchanged item', async () => {
  const { staff } = createTestCompany();
  createTestItem(staff);
  const device = await renderApp(staff, 'Stock');
  await press(/Packing tape/);
  await press('Edit item');
  await applyChange(() => device.setOnline(false));

  await press('Save item');

  expect(screen.queryByText(/1 change waiting/)).toBeNull();
});
