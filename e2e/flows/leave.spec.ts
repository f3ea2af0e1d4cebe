import { addTestMember, createTestCompany } from '../support/backend';
import { expect, test } from '../support/fixtures';
import { fillLeaveRequest, openLeave, selectTestYear, TEST_WEEK } from '../support/leaveSteps';

test('acceptance 9: an approved Monday to Friday makes 5 days used and 9 remaining', async ({
  openApp,
}) => {
  const admin = await createTestCompany();
  const staffApp = await openLeave(openApp, await addTestMember(admin, 'staff'));
  const adminApp = await openLeave(openApp, admin);
  await selectTestYear(staffApp);

  await fillLeaveRequest(staffApp, TEST_WEEK.monday, TEST_WEEK.friday);
  await staffApp.press('Send request');
  await adminApp.openTab('Approvals · 1');
  await adminApp.press('Approve');

  await expect(staffApp.getByRole('group', 'Used: 5')).toBeVisible();
  await expect(staffApp.getText('9 days remaining')).toBeVisible();
});

test('acceptance 10: 3 weekdays are rejected with "2 days remaining"', async ({ openApp }) => {
  const staff = await addTestMember(await createTestCompany({ defaultLeaveDays: 2 }), 'staff');
  const app = await openLeave(openApp, staff);

  await fillLeaveRequest(app, TEST_WEEK.monday, TEST_WEEK.wednesday);
  await app.press('Send request');

  await expect(app.page.getByRole('alert').getByText('2 days remaining')).toBeVisible();
  expect((await staff.get('/leave/requests')).body.items).toEqual([]);
});

async function openWorkingCalendar(openApp) {
  const app = await openLeave(openApp, await createTestCompany());
  await app.openTab('Team');
  await app.press(/^Working days and holidays/);
  return app;
}

async function fillWeekRequest(app) {
  await app.press('Back');
  await app.openTab('Mine');
  await fillLeaveRequest(app, TEST_WEEK.monday, TEST_WEEK.sunday);
}

test('counts the working days that the admin added', async ({ openApp }) => {
  const app = await openWorkingCalendar(openApp);
  await app.press('Saturday', 'checkbox');
  await app.press('Sunday', 'checkbox');
  await app.press('Save working days');
  await app.waitForText('Working days saved');

  await fillWeekRequest(app);

  await expect(app.getText('7 working days')).toBeVisible();
});

test('does not count a holiday that the admin added', async ({ openApp }) => {
  const app = await openWorkingCalendar(openApp);
  await app.press('Add holiday');
  await app.pickDate(/^Date/, TEST_WEEK.wednesday);
  await app.fillField('Name', 'Harbor Day');
  await app.press('Save holiday');

  await fillWeekRequest(app);

  await expect(app.getText('4 working days')).toBeVisible();
  await expect(app.getText('Not counted: Harbor Day')).toBeVisible();
});

test("records half a day against a member's own entitlement", async ({ openApp }) => {
  const admin = await createTestCompany();
  await addTestMember(admin, 'staff');
  const app = await openLeave(openApp, admin);
  await app.openTab('Team');
  await selectTestYear(app);
  await app.press(/Ben Okafor/);
  await app.press(/^Entitlement/);
  await app.fillField('Entitled days', '20');
  await app.press('Save entitlement');

  await app.press('Record leave');
  await app.selectOption('Type', 'Annual leave');
  await app.pickDate(/^First day/, TEST_WEEK.monday);
  await app.pickDate(/^Last day/, TEST_WEEK.monday);
  await app.selectOption('Length', 'Morning only');
  await app.press('Record as approved');

  await expect(app.getText('19.5 days remaining')).toBeVisible();
});
