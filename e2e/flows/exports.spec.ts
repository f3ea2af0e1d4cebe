import { readFile } from 'node:fs/promises';
import { parseCsv, readPdfPages } from '../../server/test/factories/exports.ts';
import { createRecord, createTestCompany } from '../support/backend';
import { expect, test } from '../support/fixtures';

async function openStatement(openApp) {
  const admin = await createTestCompany();
  const { id } = await createRecord(admin, '/finance/accounts', {
    name: 'Cedar Workshop',
    kind: 'customer',
    openingBalanceMinor: 10_000,
    openingDate: '2026-02-01',
  });
  await createRecord(admin, `/finance/accounts/${id}/entries`, {
    type: 'collection',
    amountMinor: 4000,
    date: '2026-03-10',
    method: 'bank',
    description: 'Invoice 1042',
  });
  const app = await openApp(admin);
  await app.openTab('Finance');
  await app.press(/Cedar Workshop/);
  return app;
}

/** The preview downloads what a phone hands to its share sheet. */
async function shareFile(app, buttonName) {
  const pendingDownload = app.page.waitForEvent('download');
  await app.press(buttonName);
  const download = await pendingDownload;
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

test('a statement for a custom period is shared as a PDF', async ({ openApp }) => {
  const app = await openStatement(openApp);
  await app.press('Share statement');
  await app.press('Custom', 'radio');
  await app.pickDate(/^From:/, '2026-03-01');
  await app.pickDate(/^To:/, '2026-03-31');

  const { name, bytes } = await shareFile(app, 'Share PDF file');

  expect(name).toBe('Statement Cedar Workshop 2026-03-01 to 2026-03-31.pdf');
  expect(await readPdfPages(bytes)).toEqual([
    expect.stringMatching(
      /Balance brought forward 100.00 .*Invoice 1042.* Cedar Workshop owes Test Ltd €60.00/,
    ),
  ]);
});

test('closing the sheet aborts its download', async ({ openApp }) => {
  const app = await openStatement(openApp);
  await app.press('Share statement');
  // The request is never answered, so only the app can end it.
  await app.page.route('**/exports/**', () => {});
  const [request] = await Promise.all([
    app.page.waitForRequest('**/exports/**'),
    app.press('Share PDF file'),
  ]);

  await app.page.keyboard.press('Escape');

  await expect.poll(() => request.failure()?.errorText).toBe('net::ERR_ABORTED');
});

test('an export that failed offline succeeds on Retry', async ({ openApp }) => {
  const app = await openStatement(openApp);
  await app.press('Share statement');
  await app.press('CSV', 'radio');
  await app.setOnline(false);
  await app.waitForText('Exporting needs a connection.');
  await app.press('Share CSV file');
  await app.getByRole('button', 'Retry').waitFor();
  await app.setOnline(true);

  const { bytes } = await shareFile(app, 'Retry');

  expect(parseCsv(bytes, { header: true })).toMatchObject([
    { Balance: '100.00' },
    { Balance: '60.00' },
  ]);
});
