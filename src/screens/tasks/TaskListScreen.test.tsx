import { screen } from '@testing-library/react-native';
import {
  createTestTask,
  finishTestTask,
  updateTestTask,
} from '../../../dev/testing/factories/tasks';
import {
  advanceTime,
  applyChange,
  fillField,
  press,
  renderApp,
} from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';

function getTexts(pattern) {
  return screen.getAllByText(pattern).map(element => element.props.children);
}

it("groups tasks by their due date in the company's time zone", async () => {
  // It is still 10 January in Honolulu.
  const { staff } = createTestCompany({ timeZone: 'Pacific/Honolulu' });
  createTestTask(staff, { title: 'Job 3', dueDate: '2027-01-11' });
  createTestTask(staff, { title: 'Job 1', dueDate: '2027-01-09' });
  createTestTask(staff, { title: 'Job 4' });
  createTestTask(staff, { title: 'Job 2', dueDate: '2027-01-10' });

  await renderApp(staff, 'Tasks');

  expect(getTexts(/^(Job \d|Overdue|Today|Upcoming|No due date)$/).join()).toBe(
    'Overdue,Job 1,Today,Job 2,Upcoming,Job 3,No due date,Job 4',
  );
});

it("lists a colleague's task under All and not under Mine", async () => {
  const { staff, admin } = createTestCompany();
  createTestTask(admin);
  await renderApp(staff, 'Tasks');
  expect(screen.queryByText('Count aisle B')).toBeNull();

  await press('All', 'tab');

  expect(screen.getByText('Count aisle B')).toBeOnTheScreen();
});

it("leads from an empty Mine to the team's tasks", async () => {
  const { staff, admin } = createTestCompany();
  createTestTask(staff);
  await renderApp(admin, 'Tasks');

  await press('See the team’s tasks');

  expect(screen.getByText('Count aisle B')).toBeOnTheScreen();
});

it('finds a task by its description regardless of letter case and accents', async () => {
  const { staff } = createTestCompany();
  createTestTask(staff, { title: 'Job 1', description: 'Deliver to the café' });
  createTestTask(staff, { title: 'Job 2' });
  await renderApp(staff, 'Tasks');

  await press('Search tasks');
  await fillField('Search title or description', 'CAFE');

  expect(getTexts(/^Job/)).toEqual(['Job 1']);
});

it('counts only the matching tasks in the status chips', async () => {
  const { staff } = createTestCompany();
  createTestTask(staff, { title: 'Job 1' });
  createTestTask(staff, { title: 'Job 2' });
  await renderApp(staff, 'Tasks');
  await press('By status', 'tab');

  await press('Search tasks');
  await fillField('Search title or description', '2');

  expect(screen.getByRole('radio', { name: 'To do · 1' })).toBeOnTheScreen();
});

it("advances the status by one step with the row's circle", async () => {
  const { staff } = createTestCompany();
  const task = createTestTask(staff);
  await renderApp(staff, 'Tasks');

  await press('Start: Count aisle B');

  expect(staff.call('getTask', task).status).toBe('in_progress');
});

it('offers to reopen a task that the circle has finished', async () => {
  const { staff } = createTestCompany();
  const task = updateTestTask(staff, createTestTask(staff), { status: 'in_progress' });
  await renderApp(staff, 'Tasks');

  await press('Mark done: Count aisle B');
  await press('Reopen');

  expect(staff.call('getTask', task).status).toBe('todo');
});

describe('under Done', () => {
  async function openDoneList() {
    const { staff, admin } = createTestCompany();
    const task = finishTestTask(admin, createTestTask(admin));
    const device = await renderApp(staff, 'Tasks');
    await press('By status', 'tab');
    await press('Done', 'radio');
    expect(screen.getByText('Count aisle B')).toBeOnTheScreen();
    return { admin, task, device };
  }

  it('removes a task that a colleague reopens', async () => {
    const { admin, task } = await openDoneList();

    await applyChange(() => updateTestTask(admin, task, { status: 'todo' }));

    expect(screen.getByText('Nothing done yet')).toBeOnTheScreen();
  });

  it('opens a listed task while offline', async () => {
    const { device } = await openDoneList();
    await applyChange(() => device.setOnline(false));

    await press(/^Count aisle B/);

    expect(screen.getByRole('button', { name: 'Reopen' })).toBeOnTheScreen();
  });

  it('moves a task that is reopened offline to the open tasks', async () => {
    const { device } = await openDoneList();
    await applyChange(() => device.setOnline(false));

    await press('Reopen: Count aisle B');
    await press('To do · 1', 'radio');

    expect(screen.getByText('pending sync')).toBeOnTheScreen();
  });
});

describe('searching done tasks', () => {
  const RESPONSE_DELAY_MS = 5000;

  async function openDoneSearch() {
    const { staff } = createTestCompany();
    finishTestTask(staff, createTestTask(staff, { title: 'Job 1' }));
    finishTestTask(staff, createTestTask(staff, { title: 'Job 2' }));
    const device = await renderApp(staff, 'Tasks');
    await press('By status', 'tab');
    await press('Done', 'radio');
    await press('Search tasks');
    device.faults.delayMs = RESPONSE_DELAY_MS;
    return device;
  }

  async function searchTasks(text) {
    await fillField('Search title or description', text);
    // The request's debounce starts once the list has rendered with `text`.
    await advanceTime();
  }

  it('keeps the previous rows until the response arrives', async () => {
    await openDoneSearch();

    await searchTasks('2');
    expect(getTexts(/^Job/)).toHaveLength(2);
    await advanceTime(RESPONSE_DELAY_MS);

    expect(getTexts(/^Job/)).toEqual(['Job 2']);
  });

  it('shows a skeleton in place of an earlier search without matches', async () => {
    await openDoneSearch();
    await searchTasks('3');
    await advanceTime(RESPONSE_DELAY_MS);

    await searchTasks('34');

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('shows a skeleton while another status loads', async () => {
    await openDoneSearch();
    await searchTasks('2');

    await press('Cancelled', 'radio');

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('replaces the previous rows with the failure of the search', async () => {
    const device = await openDoneSearch();
    device.faults.status = 500;

    await searchTasks('2');
    await advanceTime(RESPONSE_DELAY_MS);

    expect(screen.getByText('Couldn’t load this')).toBeOnTheScreen();
  });

  it('searches the cached rows while offline', async () => {
    const device = await openDoneSearch();
    await applyChange(() => device.setOnline(false));

    await searchTasks('2');

    expect(getTexts(/^Job/)).toEqual(['Job 2']);
  });
});
