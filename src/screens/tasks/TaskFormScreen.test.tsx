import { screen } from '@testing-library/react-native';
import { createTestTask, updateTestTask } from '../../../dev/testing/factories/tasks';
import {
  advanceTime,
  applyChange,
  fillField,
  press,
  renderApp,
} from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';

function removeMember({ backend, userId }) {
  backend.database.memberships.find(membership => membership.userId === userId).status = 'removed';
}

async function openEditForm(member) {
  await renderApp(member, 'Tasks');
  await press('All', 'tab');
  await press(/^Count aisle B/);
  await press('Edit task');
}

async function editRejectedWrite(device) {
  await applyChange(() => device.setOnline(true));
  await advanceTime(1000);
  await press('View');
  await press('Edit');
}

it('marks a blank title', async () => {
  await renderApp(createTestCompany().staff, 'Tasks');
  await press('Add task');

  await fillField('Title', '  ');
  await press('Save task');

  expect(screen.getByText('Enter a title')).toBeOnTheScreen();
});

it("keeps a colleague's change to a field that the user did not touch", async () => {
  const { staff, admin } = createTestCompany();
  const task = createTestTask(staff);
  await openEditForm(staff);
  await applyChange(() => updateTestTask(admin, task, { priority: 'high', status: 'in_progress' }));

  await fillField('Title', 'Count aisle C');
  await press('Save task');

  expect(admin.call('getTask', task)).toMatchObject({
    title: 'Count aisle C',
    priority: 'high',
    status: 'in_progress',
  });
});

it('clears the due date', async () => {
  const { staff } = createTestCompany();
  const task = createTestTask(staff, { dueDate: '2027-01-15' });
  await openEditForm(staff);

  await press('Clear Due date');
  await press('Save task');

  expect(staff.call('getTask', task).dueDate).toBeNull();
});

it('keeps an assignee who has left', async () => {
  const { staff, admin } = createTestCompany();
  const task = createTestTask(staff);
  removeMember(staff);
  await openEditForm(admin);
  expect(screen.getByRole('button', { name: 'Assignee: Ben Okafor' })).toBeOnTheScreen();

  await fillField('Title', 'Count aisle C');
  await press('Save task');

  expect(admin.call('getTask', task)).toMatchObject({
    title: 'Count aisle C',
    assigneeId: staff.userId,
  });
});

async function correctRejectedTask() {
  const { staff, admin, finance } = createTestCompany();
  const device = await renderApp(admin, 'Tasks');
  await applyChange(() => device.setOnline(false));
  await press('Add task');
  await fillField('Title', 'Order tape');
  await press(/^Assignee/);
  await press(/Ben Okafor/);
  await press('Save task');
  removeMember(staff);
  const rejectionTime = Date.now();
  await editRejectedWrite(device);
  await press('Assignee: Ben Okafor');
  await press(/Farah Haddad/);
  await press('Save task');
  return { finance, rejectionTime, tasks: admin.call('listTasks').items };
}

it('creates a rejected task once it has another assignee', async () => {
  const { finance, tasks } = await correctRejectedTask();

  expect(tasks).toMatchObject([{ title: 'Order tape', assigneeId: finance.userId }]);
});

it('keeps the time at which a corrected task was first saved', async () => {
  const { rejectionTime, tasks } = await correctRejectedTask();

  expect(Date.parse(tasks[0].createdAt)).toBeLessThan(rejectionTime);
});

it('offers the current status in place of a rejected status change', async () => {
  const { staff, admin } = createTestCompany();
  const task = createTestTask(staff);
  const device = await renderApp(staff, 'Tasks');
  await applyChange(() => device.setOnline(false));
  await press('Start: Count aisle B');
  updateTestTask(admin, task, { status: 'cancelled' });

  await editRejectedWrite(device);
  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  await press('Save task');

  expect(screen.queryByText('Someone else changed this task’s status.')).toBeNull();
});
