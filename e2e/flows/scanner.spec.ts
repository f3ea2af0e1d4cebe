import { BARCODE_SYMBOLS } from '../../dev/testing/barcodeSymbols';
import { createRecord, createTestCompany } from '../support/backend';
import { installBarcodeVideo } from '../support/barcodeVideo';
import { expect, test } from '../support/fixtures';

const { upcA, qr, ean13 } = BARCODE_SYMBOLS;

async function openStock(openApp) {
  const admin = await createTestCompany();
  for (const item of [
    { name: 'Oil filter', sku: qr.text },
    { name: 'Tissues', sku: 'OF-1', barcode: `0${upcA.text}` },
  ]) {
    await createRecord(admin, '/stock/items', { ...item, unit: 'pcs', quantity: '10' });
  }
  const app = await openApp(admin);
  await app.openTab('Stock');
  await app.waitForText('2 items');
  return { app, listStoredItems: async () => (await admin.get('/stock/items')).body.items };
}

test('counts a shelf through the camera while offline', async ({ openApp }) => {
  const { app, listStoredItems } = await openStock(openApp);
  const showSymbol = await installBarcodeVideo(app);
  await app.setOnline(false);
  await app.press('Scan item');
  await app.press('Adjust', 'radio');

  for (const [symbol, quantity] of [
    [qr, '7'],
    [upcA, '12'],
  ]) {
    await showSymbol(symbol);
    await app.fillField('Counted quantity', quantity);
    await app.press(`Save count of ${quantity} pcs`);
    await expect(app.getText('Adjust stock')).toBeHidden();
  }
  await app.setOnline(true);

  await expect.poll(listStoredItems).toMatchObject([{ quantity: '7' }, { quantity: '12' }]);
});

test('links an unknown barcode to an item', async ({ openApp }) => {
  const { app, listStoredItems } = await openStock(openApp);
  const showSymbol = await installBarcodeVideo(app);
  await app.press('Scan item');

  await showSymbol(ean13);
  await app.press(/Link to an existing item/);
  await app.press(/Oil filter/);
  await app.press('Link');

  await app.waitForText('Receive stock');
  expect((await listStoredItems())[0]).toMatchObject({ barcode: ean13.text });
});

test('takes one code after another from a hardware scanner', async ({ openApp }) => {
  const { app, listStoredItems } = await openStock(openApp);
  const searchField = app.getField('Search name or SKU');
  await searchField.focus();

  for (const code of [upcA.text, qr.text]) {
    await expect(searchField).toBeFocused();
    await app.page.keyboard.type(`${code}\n`);
    await app.fillField('Quantity', '5');
    await app.press('Receive 5 pcs');
  }

  await expect.poll(listStoredItems).toMatchObject([{ quantity: '15' }, { quantity: '15' }]);
});
