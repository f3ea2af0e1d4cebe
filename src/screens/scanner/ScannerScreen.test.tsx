import { screen } from '@testing-library/react-native';
import { createTestItem } from '../../../dev/testing/factories/stock';
import {
  advanceTime,
  applyChange,
  createSignedInDevice,
  fillField,
  press,
  renderApp,
  restartApp,
  startApp,
} from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';

const BARCODE = '036000291452';

async function openScanner(itemValues = { barcode: BARCODE }) {
  const { staff, admin } = createTestCompany();
  const { id } = createTestItem(staff, itemValues);
  const device = await renderApp(staff);
  await press('Scan item');
  return { device, admin, id, getStoredItem: () => staff.call('getStockItem', { id }) };
}

/** Puts `code` in view of the camera, where it stays. */
function showCode(device, code) {
  return applyChange(() => device.services.camera.readBarcode.mockResolvedValue(code));
}

async function receiveRolls(quantity) {
  await fillField('Quantity', quantity);
  await press(`Receive ${quantity} rolls`);
}

it('counts two items in one pass', async () => {
  const { device, admin } = await openScanner();
  await applyChange(() => createTestItem(admin, { name: 'Wrap', sku: 'PK-2' }));
  await press('Adjust', 'radio');

  for (const [code, quantity] of [
    [BARCODE, '8'],
    ['PK-2', '3'],
  ]) {
    await showCode(device, code);
    await fillField('Counted quantity', quantity);
    await press(`Save count of ${quantity} rolls`);
  }

  expect(admin.call('listStockItems', {}).items).toMatchObject([
    { quantity: '8' },
    { quantity: '3' },
  ]);
  expect(screen.getByText('2 saved')).toBeOnTheScreen();
});

it('ignores the code that is still in view after saving', async () => {
  const { device } = await openScanner();
  await showCode(device, BARCODE);

  await receiveRolls('2');
  await advanceTime(3000);

  expect(screen.queryByText('Receive stock')).toBeNull();
});

it('reads no other code while a sheet is open', async () => {
  const { device } = await openScanner();
  await showCode(device, BARCODE);

  await showCode(device, '20005009');

  expect(screen.getByText('Receive stock')).toBeOnTheScreen();
});

it('remembers the movement type across a restart', async () => {
  const { device } = await openScanner();
  await press('Issue', 'radio');

  await restartApp(device);
  await press('Scan item');

  expect(screen.getByRole('radio', { name: 'Issue' })).toBeChecked();
});

it('queues a movement while offline', async () => {
  const { device } = await openScanner();
  await applyChange(() => device.setOnline(false));

  await showCode(device, BARCODE);
  await receiveRolls('2');

  expect(screen.getByRole('button', { name: /Packing tape/ })).toHaveTextContent(
    /12 rolls.*pending sync/,
  );
});

it('creates an item with an unknown code', async () => {
  const { device, admin } = await openScanner();
  await showCode(device, '20005009');

  await press(/New item/);
  await fillField('Name', 'Wrap');
  await fillField('SKU', 'PK-2');
  await press('Save item');

  expect(admin.call('listStockItems', { search: 'Wrap' }).items).toMatchObject([
    { barcode: '20005009' },
  ]);
});

it.each([
  [null, 'Link'],
  [BARCODE, 'Replace'],
])('links an unknown code to an item with barcode %s after %s', async (barcode, confirmLabel) => {
  const { device, getStoredItem } = await openScanner({ barcode });
  await showCode(device, '20005009');

  await press(/Link to an existing item/);
  await press(/Packing tape/);
  await press(confirmLabel);

  expect(getStoredItem().barcode).toBe('20005009');
  expect(screen.getByText('Receive stock')).toBeOnTheScreen();
});

it('says that the item is archived', async () => {
  const { device, admin, id } = await openScanner();
  await applyChange(() =>
    admin.call('updateStockItem', { id, updateStockItemInput: { archived: true } }),
  );

  await showCode(device, BARCODE);

  expect(screen.getByText('Packing tape is archived')).toBeOnTheScreen();
});

it('rejects a code of more than 100 characters', async () => {
  const { device } = await openScanner();

  await showCode(device, 'x'.repeat(101));

  expect(screen.getByText(/This code is too long/)).toBeOnTheScreen();
});

it('keeps reading after a frame fails', async () => {
  const { device } = await openScanner();
  device.services.camera.readBarcode.mockRejectedValueOnce(new Error('no snapshot'));

  await showCode(device, BARCODE);
  await advanceTime();

  expect(screen.getByText('Receive stock')).toBeOnTheScreen();
});

it('starts no camera until the items are loaded', async () => {
  const device = await createSignedInDevice(createTestCompany().staff);
  device.setOnline(false);
  await startApp(device);

  await press('Scan item');

  expect(screen.getByText('Not saved on this phone')).toBeOnTheScreen();
  expect(screen.queryByTestId('camera')).toBeNull();
});

it('offers the stock list when camera access is denied', async () => {
  const device = await renderApp(createTestCompany().staff);
  device.services.camera.requestPermission.mockResolvedValue(false);
  await press('Scan item');

  await press('Search stock instead');

  expect(screen.getByLabelText('Search name or SKU')).toBeOnTheScreen();
});
