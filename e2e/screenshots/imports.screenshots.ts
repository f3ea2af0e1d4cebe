import { createRecord, createTestCompany } from '../support/backend';
import { expect, test } from '../support/fixtures';
import { chooseSpreadsheet, openAccountImport, openStockImport } from '../support/importSteps';
import { captureScreen } from './capture';

const STOCK_FILE = `Product,Item code,EAN,Unit,Reorder level,On hand
Packing tape 48 mm,PK-0048,4006381333931,rolls,5,36
"Stainless steel hex bolt M8 × 40, DIN 933, in boxes of one hundred",HW-0840,,boxes,200,999999999.999
Pallet wrap,PK-0500,,rolls,0,18
Wood glue D3,CH-0003,,kg,4,12.75
Total,,,,,1000000066.749`;

const ACCOUNTS_FILE = `Kunde;Type;VAT number;Balance
Café Crème;Customer;FR 40 303 265;1.250
Baltic Packaging;Partner;LV 4000 3245;(250)
Cedar Workshop;Customer;FR40303265;80
Nordic Timber;Supplier;;see invoice
;Customer;;15
Harbour Café;Customer;;#REF!
Westfield Building and Renovation Cooperative;Both;;1000000000`;

test('stock import', async ({ openApp }) => {
  const admin = await createTestCompany();
  await createRecord(admin, '/stock/items', {
    name: 'Packing tape',
    sku: 'PK-0048',
    unit: 'rolls',
    quantity: '4',
  });
  await createRecord(admin, '/stock/items', {
    name: 'Pallet wrap',
    sku: 'PK-0500',
    unit: 'rolls',
    quantity: '18',
  });
  const app = await openApp(admin);
  await openStockImport(app);
  await app.waitForText('Bring in your spreadsheet');
  await captureScreen(app, 'imports-start');
  await chooseSpreadsheet(app, {
    name: 'Warehouse stock list, January (final).csv',
    content: STOCK_FILE,
  });
  await app.waitForText('First rows');
  await captureScreen(app, 'imports-preview');
  await app.press(/^Quantity/);
  await captureScreen(app, 'imports-column');
  await app.press(/^On hand/);
  await expect(app.getByRole('button', 'Import 3 items')).not.toHaveAttribute('aria-busy', 'true');
  await app.press('Import 3 items');
  await app.waitForText('Import complete');
  await captureScreen(app, 'imports-complete');
});

test('running import', async ({ openApp }) => {
  const app = await openApp(await createTestCompany());
  await openStockImport(app);
  await chooseSpreadsheet(app, { name: 'Stock.csv', content: STOCK_FILE });
  await app.waitForText('First rows');
  const session = await app.page.context().newCDPSession(app.page);
  // At this many bytes per second, the upload outlasts the screenshots.
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 10_000,
  });
  await chooseSpreadsheet(app, { name: 'Stock.csv', content: STOCK_FILE.repeat(1000) }, 'Replace');
  await app.waitForText(/Sending the file… \d\d%/);
  await captureScreen(app, 'imports-running');
});

test('account import', async ({ openApp }) => {
  const app = await openApp(await createTestCompany());
  await openAccountImport(app);
  await chooseSpreadsheet(app, {
    name: 'Accounts.csv',
    content: Buffer.from(ACCOUNTS_FILE, 'latin1'),
  });
  await app.waitForText('Choose');
  await captureScreen(app, 'imports-unmatched');
  await app.press('Fix letters');
  await captureScreen(app, 'imports-letters');
  await app.press(/Western/);
  await app.press(/^Name/);
  await app.press(/^Kunde/);
  await app.waitForText('Exactly 1250');
  await captureScreen(app, 'imports-questions');
  await app.press('Exactly 1250');
  await app.waitForText('5 rows to fix');
  await app.press('See all');
  await captureScreen(app, 'imports-faults');
});
