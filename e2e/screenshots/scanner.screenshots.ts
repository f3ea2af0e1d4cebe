import { BARCODE_SYMBOLS } from '../../dev/testing/barcodeSymbols';
import { createRecord, createTestCompany, signInSeededUser } from '../support/backend';
import { installBarcodeVideo } from '../support/barcodeVideo';
import { test } from '../support/fixtures';
import { captureScreen } from './capture';

const { ean13, upcA, code128 } = BARCODE_SYMBOLS;

test('scanner counting an item with a long name', async ({ openApp }) => {
  const admin = await createTestCompany();
  await createRecord(admin, '/stock/items', {
    name: 'Stainless steel countersunk self-tapping screws, marine grade A4',
    sku: 'HW-0450',
    barcode: ean13.text,
    unit: 'pcs',
    quantity: '3400',
  });
  const app = await openApp(admin);
  const showSymbol = await installBarcodeVideo(app);
  await app.press('Scan item');
  await app.waitForText('Point at a barcode or QR code');
  await captureScreen(app, 'scanner-ready');
  await app.press('Adjust', 'radio');
  await showSymbol(ean13);
  await app.fillField('Counted quantity', '3380');
  await captureScreen(app, 'scanner-movement');
  await app.press(/^Save count/);
  await app.waitForText('1 saved');
  await captureScreen(app, 'scanner-saved');
});

test('scanner with an archived item and an unknown code', async ({ openApp }) => {
  const app = await openApp(await signInSeededUser('staff'));
  const showSymbol = await installBarcodeVideo(app);
  await app.press('Scan item');
  await showSymbol(code128);
  await app.waitForText('Fax paper is archived');
  await captureScreen(app, 'scanner-archived');
  await app.press(/Scan another/);
  await showSymbol(upcA);
  await app.waitForText('No item has this code');
  await captureScreen(app, 'scanner-unknown');
  await app.press(/Link to an existing item/);
  await app.waitForText('Pallet wrap');
  await captureScreen(app, 'scanner-link');
  await app.press(/Pallet wrap/);
  await app.waitForText('Replace');
  await captureScreen(app, 'scanner-link-replace');
});
