import {
  addTestMember,
  createRecord,
  createTestCompany,
  signInSeededUser,
} from '../support/backend';
import { test } from '../support/fixtures';
import { fillLeaveRequest, openLeave, TEST_WEEK } from '../support/leaveSteps';
import { captureScreen } from './capture';

test('own leave', async ({ openApp }) => {
  const app = await openLeave(openApp, await signInSeededUser('staff'));
  await app.waitForText('My requests');
  await captureScreen(app, 'leave-staff');
  await app.press(/Pending$/);
  await app.press('Cancel request');
  await captureScreen(app, 'leave-cancel');
  await app.press('Keep it');
  await app.press('Back');
  await fillLeaveRequest(app, TEST_WEEK.monday, TEST_WEEK.friday);
  await app.waitForText(/working days$/);
  await captureScreen(app, 'leave-form');
});

test('leave approvals', async ({ openApp }) => {
  const app = await openLeave(openApp, await signInSeededUser('admin'));
  await app.waitForText('My requests');
  await captureScreen(app, 'leave-mine');
  await app.openTab(/^Approvals/);
  await captureScreen(app, 'leave-approvals');
  await app.press(/^Ben Okafor/);
  await app.waitForText('Cancel request');
  await captureScreen(app, 'leave-request');
  await app.press('Reject');
  await app.press('Reject request');
  await captureScreen(app, 'leave-reject');
});

test('team leave', async ({ openApp }) => {
  const app = await openLeave(openApp, await signInSeededUser('admin'));
  await app.openTab('Team');
  await app.waitForText('Clara Nowak');
  await captureScreen(app, 'leave-team');
  await app.press(/^Clara Nowak/);
  await app.waitForText('Set for this member');
  await captureScreen(app, 'leave-member');
  await app.press(/^Entitlement/);
  await captureScreen(app, 'leave-entitlement');
  await app.page.keyboard.press('Escape');
  await app.press('Record leave');
  await app.waitForText(/working days?$/);
  await captureScreen(app, 'leave-record');
});

test('leave calendars', async ({ openApp }) => {
  const app = await openLeave(openApp, await signInSeededUser('admin'));
  await app.press('Who’s away');
  await app.waitForText(/(Annual|Sick) · /);
  await captureScreen(app, 'leave-calendar');
  await app.getByRole('checkbox', /away$/).last().click();
  await captureScreen(app, 'leave-calendar-day');
  await app.press('Working days and holidays');
  await app.waitForText('May Day');
  await captureScreen(app, 'leave-working-calendar');
  await app.press('Add holiday');
  await captureScreen(app, 'leave-holiday');
});

test('empty leave', async ({ openApp }) => {
  const app = await openLeave(openApp, await createTestCompany({ defaultLeaveDays: 2 }));
  await app.waitForText('No leave yet');
  await captureScreen(app, 'leave-empty');
  await app.openTab('Approvals');
  await captureScreen(app, 'leave-approvals-empty');
  await app.openTab('Mine');
  await fillLeaveRequest(app, TEST_WEEK.monday, TEST_WEEK.wednesday);
  await app.press('Send request');
  await app.waitForText('2 days remaining');
  await captureScreen(app, 'leave-form-rejected');
});

test('leave with long texts and an overdrawn balance', async ({ openApp }) => {
  const admin = await createTestCompany({ leaveYearStartMonth: 4, defaultLeaveDays: 366 });
  const member = await addTestMember(
    admin,
    'staff',
    'Maximiliane Featherstonehaugh-Oyelaran de la Cruz',
  );
  const period = { type: 'annual', start: '2024-11-25', end: '2025-09-24', startsAtMidday: true };
  const note =
    'Sailing round the Baltic with the family, and hard to reach for most of that time. ';
  await createRecord(member, '/leave/requests', { ...period, note: note.repeat(3) });
  await createRecord(admin, `/leave/members/${admin.userId}/requests`, period);
  await admin.put(`/leave/members/${member.userId}/entitlements/2025`, { entitledDays: 10.5 });
  const app = await openLeave(openApp, admin);
  await app.openTab('Approvals · 1');
  await captureScreen(app, 'leave-approvals-long');
  await app.press(/^Maximiliane/);
  await app.press('Reject');
  await app.fillField(
    'Reason',
    'We can’t cover the warehouse for that long. Let’s talk on Monday.',
  );
  await app.press('Reject request');
  await app.waitForText('Rejected by');
  await captureScreen(app, 'leave-request-rejected');
});

for (const [name, faults, expectedText] of [
  ['loading', { delay: '600000' }, 'Annual leave'],
  ['error', { status: '500' }, 'Couldn’t load this'],
]) {
  test(`leave ${name}`, async ({ openApp }) => {
    const app = await openLeave(openApp, await signInSeededUser('staff'), faults);
    await app.waitForText(expectedText);
    await captureScreen(app, `leave-${name}`);
  });
}
