import { addTestMember, createRecord, createTestCompany } from '../support/backend';
import { expect, test } from '../support/fixtures';
import { chooseSpreadsheet, openAccountImport, openStockImport } from '../support/importSteps';

test('imports a stock count from a Windows CSV file', async ({ openApp }) => {
  const admin = await createTestCompany();
  await createRecord(admin, '/stock/items', {
    name: 'Packing tape',
    sku: 'PK-1',
    unit: 'rolls',
    quantity: '4',
  });
  const app = await openApp(admin);
  await openStockImport(app);
  const text =
    'Stock list\r\n\r\nName;SKU;Unit;Menge\r\nCafé crème;C-1;kg;1.234\r\nPacking tape;PK-1;;9\r\n';

  await chooseSpreadsheet(app, { name: 'Stock.csv', content: Buffer.from(text, 'latin1') });
  await app.press('Fix letters');
  await app.press(/Western.*Café crème/);
  await app.press(/^Quantity/);
  await app.press(/^Menge/);
  await app.press('Exactly 1234');
  await app.waitForText('1,234 kg · minimum 0');
  await app.press('Use as a stock count', 'switch');
  await app.press('Import 2 items');
  await app.press('Done');

  await expect(app.getByRole('button', /Café crème/)).toContainText('1,234 kg');
  await expect(app.getByRole('button', /Packing tape/)).toContainText('9 rolls');
});

test('imports accounts after a faulty row is fixed', async ({ openApp }) => {
  const app = await openApp(await addTestMember(await createTestCompany(), 'finance'));
  await openAccountImport(app);
  const content = 'Name,Type,Opening balance\nBaltic Packaging,partner,(250)';

  await chooseSpreadsheet(app, { name: 'Accounts.csv', content });
  await app.waitForText('Row 2 · Type · “partner”');
  await chooseSpreadsheet(
    app,
    { name: 'Accounts.csv', content: content.replace('partner', 'supplier') },
    'Choose the fixed file',
  );
  await app.press('Import 1 account');
  await app.press('Done');

  await expect(app.getByRole('button', /Baltic Packaging/)).toContainText(/250\.00\s*you owe/);
});

test('shares the template', async ({ openApp }) => {
  const app = await openApp(await createTestCompany());
  await openAccountImport(app);

  await app.press('Share the template');
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.press('Share Excel file'),
  ]);

  expect(download.suggestedFilename()).toMatch(/^Accounts template.*\.xlsx$/);
});
