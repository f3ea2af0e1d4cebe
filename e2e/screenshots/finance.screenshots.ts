import { createRecord, createTestCompany, signInSeededUser } from '../support/backend';
import { test } from '../support/fixtures';
import { captureScreen } from './capture';

async function openFinance(openApp, user?, faults?) {
  const app = await openApp(user ?? (await signInSeededUser('finance')), faults);
  await app.openTab('Finance');
  return app;
}

test('finance accounts', async ({ openApp }) => {
  const app = await openFinance(openApp);
  await app.waitForText('Baltic Packaging');
  await captureScreen(app, 'finance-accounts');
  await app.press('Search accounts');
  await app.fillField('Search name, tax ID or phone', 'zebra');
  await app.waitForText('No matches');
  await captureScreen(app, 'finance-no-matches');
  await app.press('Close search');
  await app.press('Archived', 'radio');
  await app.press(/Quay Print Shop/);
  await app.waitForText('Purchase');
  await captureScreen(app, 'finance-statement-archived');
});

test('finance insights', async ({ openApp }) => {
  const app = await openFinance(openApp);
  await app.openTab('Insights');
  await app.waitForText('Last 12 months');
  await captureScreen(app, 'finance-insights');
  await app.getText('See overdue accounts').scrollIntoViewIfNeeded();
  await captureScreen(app, 'finance-insights-ageing');
  await app.press('See overdue accounts');
  await app.press(/Alder Builders/);
  await app.waitForText('Sale');
  await captureScreen(app, 'finance-statement-overdue');
  await app.press('Account options');
  await captureScreen(app, 'finance-account-menu');
});

test('finance statement', async ({ openApp }) => {
  const app = await openFinance(openApp);
  await app.press(/Cedar Workshop/);
  await app.waitForText('Voided');
  await captureScreen(app, 'finance-statement');
  await app.press('All dates');
  await captureScreen(app, 'finance-statement-period');
  await app.press('Last 3 months', 'radio');
  await app.press(/Voided/);
  await app.waitForText('Voided by');
  await captureScreen(app, 'finance-entry-voided');
  await app.press('Back');
  await app.press(/\+€2,810.50/);
  await app.waitForText('Due date');
  await captureScreen(app, 'finance-entry');
  await app.press('Void entry');
  await captureScreen(app, 'finance-entry-void');
});

test('finance entry forms', async ({ openApp }) => {
  const app = await openFinance(openApp);
  await app.press(/Cedar Workshop/);
  await app.press('Other entries');
  await captureScreen(app, 'finance-entry-types');
  await app.press(/^Sale Adds/);
  await app.press('Record sale');
  await captureScreen(app, 'finance-sale-invalid');
  await app.press('Close');
  await app.press('Collection');
  await app.fillField('Amount', '1500');
  await captureScreen(app, 'finance-collection');
  await app.setOnline(false);
  await app.press('Record collection');
  await captureScreen(app, 'finance-collection-offline');
});

test('empty finance', async ({ openApp }) => {
  const app = await openFinance(openApp, await createTestCompany());
  await app.waitForText('No accounts yet');
  await captureScreen(app, 'finance-empty');
  await app.openTab('Insights');
  await captureScreen(app, 'finance-insights-empty');
  await app.openTab('Accounts');
  await app.press('Add account');
  await app.fillField('Name', 'Juniper Studio');
  await captureScreen(app, 'finance-account-new');
  await app.press('Save account');
  await app.press(/Juniper Studio/);
  await app.waitForText('No entries yet');
  await captureScreen(app, 'finance-statement-empty');
});

test('finance with long names and large amounts', async ({ openApp }) => {
  const admin = await createTestCompany();
  const amountMinor = 100_000_000_000;
  const account = await createRecord(admin, '/finance/accounts', {
    name: 'Northern Archipelago Shipbuilding and Marine Engineering Cooperative Society',
    kind: 'both',
    taxId: 'SE556036079301',
    openingBalanceMinor: amountMinor,
    openingDate: '2020-09-01',
  });
  for (const type of ['payment', 'collection']) {
    const date = new Date().toISOString().slice(0, 10);
    await createRecord(admin, `/finance/accounts/${account.id}/entries`, {
      type,
      amountMinor,
      date,
      method: 'bank',
      description: 'Advance for the dry dock extension, as agreed in the framework contract',
    });
  }
  const app = await openFinance(openApp, admin);
  await app.waitForText('owes you');
  await captureScreen(app, 'finance-accounts-long');
  await app.openTab('Insights');
  await captureScreen(app, 'finance-insights-long');
  await app.press(/Northern/);
  await app.waitForText('September 2020');
  await captureScreen(app, 'finance-statement-long');
});

test('finance error', async ({ openApp }) => {
  const app = await openFinance(openApp, undefined, { status: '500' });
  await app.waitForText('Couldn’t load this');
  await captureScreen(app, 'finance-error');
});

test('finance quick action', async ({ openApp }) => {
  const app = await openApp(await signInSeededUser('finance'));
  await app.press('Collection');
  await app.press(/^Account:/);
  await app.waitForText('Baltic Packaging');
  await captureScreen(app, 'finance-account-picker');
  await app.press(/Alder Builders/);
  await app.press(/^Full balance/);
  await captureScreen(app, 'finance-collection-with-account');
});

test('finance account added from the picker', async ({ openApp }) => {
  const app = await openApp(await createTestCompany());
  await app.press('Collection');
  await app.fillField('Amount', '250');
  await app.press(/^Account:/);
  await app.waitForText('No accounts yet');
  await captureScreen(app, 'finance-account-picker-empty');
  await app.press('Add account');
  await app.fillField('Name', 'Pier Cafe');
  await app.fillField('Opening balance (optional)', '400');
  await app.press('Save account');
  await app.waitForText('Balance after: owes you €150.00');
  await captureScreen(app, 'finance-collection-with-added-account');
});
