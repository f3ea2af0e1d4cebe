import { createRecord, createTestCompany, runQuery, signInSeededUser } from '../support/backend';
import { test } from '../support/fixtures';
import { openTemplate } from '../support/formSteps';
import { captureScreen } from './capture';

test('finance exports', async ({ openApp }) => {
  const app = await openApp(await signInSeededUser('finance'));
  await app.openTab('Finance');
  await app.press('Finance options');
  await captureScreen(app, 'exports-finance-menu');
  await app.press(/^Export balances/);
  await app.waitForText('Format');
  await captureScreen(app, 'exports-balances');
  await app.page.keyboard.press('Escape');
  await app.press(/Cedar Workshop/);
  await app.press('Share statement');
  await app.press('Last 3 months', 'radio');
  await captureScreen(app, 'exports-statement');
  await app.page.keyboard.press('Escape');
  await app
    .getByRole('button', /Collection.+/)
    .filter({ hasNotText: 'Voided' })
    .first()
    .click();
  await app.press('Share receipt');
  await captureScreen(app, 'exports-receipt');
});

test('exporting offline', async ({ openApp }) => {
  const app = await openApp(await signInSeededUser('admin'));
  await openTemplate(app, /Vehicle check/);
  await app.press('Export submissions');
  await app.setOnline(false);
  await app.waitForText('Exporting needs a connection.');
  await captureScreen(app, 'exports-offline');
});

test('company export', async ({ openApp }) => {
  const app = await openApp(await signInSeededUser('admin'));
  await app.openTab('More');
  await app.press(/^Settings/);
  await app.press('Delete company');
  await captureScreen(app, 'exports-before-deletion');
  await app.press(/^Export company/);
  // The request is never answered, so the sheet stays in its running state.
  await app.page.route('**/exports/company*', () => {});
  await app.press('Share ZIP file');
  await captureScreen(app, 'exports-company-running');
});

test('a statement beyond the limit', async ({ openApp }) => {
  const admin = await createTestCompany();
  const { id } = await createRecord(admin, '/finance/accounts', {
    name: 'Northern Lights Marine Engineering and Shipyard Supplies Cooperative',
    kind: 'customer',
  });
  await runQuery(
    `insert into finance_entries (id, company_id, account_id, type, amount_minor, date, user_id, created_at)
     select gen_random_uuid(), $1, $2, 'sale', 100000000, current_date, $3, now() from generate_series(1, 1001)`,
    [admin.companyId, id, admin.userId],
  );
  const app = await openApp(admin);
  await app.openTab('Finance');
  await app.press(/Northern Lights/);
  await app.press('Share statement');
  await app.press('Custom', 'radio');
  await app.press('Share PDF file');
  await app.waitForText(/Choose a shorter period/);
  await captureScreen(app, 'exports-too-large');
});
