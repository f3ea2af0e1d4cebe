import {
  addTestMember,
  createRecord,
  createTestCompany,
  signInSeededUser,
} from '../support/backend';
import { test } from '../support/fixtures';
import { captureScreen } from './capture';

test('task lists', async ({ openApp }) => {
  const app = await openApp(await signInSeededUser('staff'));
  await app.openTab('Tasks');
  await app.openTab('All');
  await app.waitForText('Send the price list');
  await captureScreen(app, 'tasks-all');
  await app.openTab('By status');
  await app.press('Done', 'radio');
  await app.press('Search tasks');
  await app.fillField('Search title or description', 'count');
  await app.waitForText(/^Stock count/);
  await captureScreen(app, 'tasks-done-search');
  await app.press('Close search');
  await app.openTab('Mine');
  await app.setOnline(false);
  await app.press('Start: Order packing tape');
  await captureScreen(app, 'tasks-mine-offline');
});

test('task', async ({ openApp }) => {
  const app = await openApp(await signInSeededUser('admin'));
  await app.press(/^Send the price list/);
  await app.waitForText('Newest first');
  await captureScreen(app, 'tasks-detail');
  await app.press('Cancel task');
  await captureScreen(app, 'tasks-cancel');
  await app.press('Keep task');
  await app.press('Edit task');
  await captureScreen(app, 'tasks-edit');
  await app.press(/^Assignee/);
  await captureScreen(app, 'tasks-assignee');
});

test('empty tasks', async ({ openApp }) => {
  const app = await openApp(await createTestCompany());
  await app.openTab('Tasks');
  await app.waitForText('No open tasks');
  await captureScreen(app, 'tasks-empty');
  await app.press('Add task');
  await app.press('Save task');
  await captureScreen(app, 'tasks-new-invalid');
});

test('task with long texts', async ({ openApp }) => {
  const member = await addTestMember(
    await createTestCompany(),
    'staff',
    'Maximiliane Featherstonehaugh-Cholmondeley',
  );
  const { id } = await createRecord(member, '/tasks', {
    title:
      'Collect the signed delivery notes for every outstanding order from the northern depot and file them by customer',
    assigneeId: member.userId,
    dueDate: '2024-12-30',
    priority: 'high',
  });
  await createRecord(member, `/tasks/${id}/comments`, { text: 'The depot closes at four.' });
  const app = await openApp(member);
  await app.press(/^Collect the signed/);
  await app.waitForText('The depot closes at four.');
  await app.setOnline(false);
  await app.fillField(
    'Comment',
    'Two of the notes are missing a signature, so I asked the driver to go back tomorrow.',
  );
  await app.press('Send comment');
  await captureScreen(app, 'tasks-detail-long');
  await app.press('Back');
  await app.openTab('Tasks');
  await app.openTab('All');
  await captureScreen(app, 'tasks-list-long');
});
