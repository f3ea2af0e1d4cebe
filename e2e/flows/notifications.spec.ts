import { addTestMember, createRecord, createTestCompany } from '../support/backend';
import { expect, test } from '../support/fixtures';

test('counts an assigned task on the bell live, opens it and clears the count', async ({
  openApp,
}) => {
  const admin = await createTestCompany();
  const staff = await addTestMember(admin, 'staff');
  const app = await openApp(staff);
  await app.waitForText('All clear');

  await createRecord(admin, '/tasks', { title: 'Count aisle B', assigneeId: staff.userId });
  await app.press('Notifications, 1 unread');
  await app.press(/^Count aisle B Ada assigned this to you/);
  await expect(app.getByRole('heading', 'Count aisle B')).toBeVisible();
  await app.press('Back');
  await app.press('Back');

  await expect(app.getByRole('button', 'Notifications')).toBeVisible();
});
