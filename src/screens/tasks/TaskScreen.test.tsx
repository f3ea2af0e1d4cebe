import { screen } from '@testing-library/react-native';
import { createTestComment, createTestTask } from '../../../dev/testing/factories/tasks';
import {
  advanceTime,
  applyChange,
  fillField,
  press,
  renderApp,
} from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';

async function openTask() {
  const { staff, admin } = createTestCompany();
  const task = createTestTask(staff);
  const device = await renderApp(staff, 'Tasks');
  await press(/^Count aisle B/);
  const getStoredComments = () =>
    admin.call('listTaskComments', { id: task.id }).items.map(({ text }) => text);
  return { admin, task, device, getStoredComments };
}

async function sendComment(text) {
  await fillField('Comment', text);
  await press('Send comment');
}

it('cancels a task only after asking', async () => {
  const { admin, task } = await openTask();

  await press('Cancel task');
  expect(admin.call('getTask', task).status).toBe('todo');
  await press('Yes, cancel it');

  expect(admin.call('getTask', task).status).toBe('cancelled');
});

it("shows a colleague's comment live", async () => {
  const { admin, task } = await openTask();

  await applyChange(() => createTestComment(admin, task, 'Start at the top'));

  expect(screen.getByText('Start at the top')).toBeOnTheScreen();
});

it('shows a comment as pending while offline', async () => {
  const { device } = await openTask();
  await applyChange(() => device.setOnline(false));

  await sendComment('Halfway');

  expect(screen.getByText('Halfway')).toBeOnTheScreen();
  expect(screen.getAllByText('pending sync')).not.toHaveLength(0);
});

it('sends an offline comment on reconnect', async () => {
  const { device, getStoredComments } = await openTask();
  await applyChange(() => device.setOnline(false));
  await sendComment('Halfway');

  await applyChange(() => device.setOnline(true));

  expect(getStoredComments()).toEqual(['Halfway']);
});

it('counts a comment once when its event arrives and its response is lost', async () => {
  const { device } = await openTask();
  device.faults.dropsResponse = true;

  await sendComment('Halfway');
  await press('Back');

  expect(screen.getByText('To do · 1 comment')).toBeOnTheScreen();
});

it('keeps a typed comment when a refresh drops the finished task from the working set', async () => {
  const { device } = await openTask();
  await press('Start');
  await press('Mark done');
  await fillField('Comment', 'All counted');

  await applyChange(() => device.setOnline(false));
  await applyChange(() => device.setOnline(true));
  await advanceTime(1000);

  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('All counted');
});

it('asks before it closes with an unsent comment', async () => {
  await openTask();
  await fillField('Comment', 'Halfway');

  await press('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('does not duplicate an applied comment whose replay was rejected and then edited', async () => {
  const { device, getStoredComments } = await openTask();
  Object.assign(device.faults, {
    dropsResponse: true,
    appliesTo: ({ body }) => body?.text === 'Halfway',
  });
  await sendComment('Halfway');
  device.faults.status = 403;
  await advanceTime(2000);

  await press('View');
  await press('Edit');
  await sendComment('Half done');

  expect(getStoredComments()).toHaveLength(1);
});

it('replaces a rejected comment with its edited version', async () => {
  const { device, getStoredComments } = await openTask();
  await applyChange(() => device.setOnline(false));
  await sendComment('A long comment');
  Object.assign(device.faults, {
    status: 413,
    appliesTo: ({ body }) => body?.text === 'A long comment',
  });
  await applyChange(() => device.setOnline(true));
  await advanceTime(1000);

  await press('View');
  await press('Edit');
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('A long comment');
  await sendComment('Short');

  expect(getStoredComments()).toEqual(['Short']);
  expect(screen.queryByText('Not synced')).toBeNull();
});
