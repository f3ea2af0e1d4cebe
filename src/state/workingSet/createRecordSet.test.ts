import { createTestTask, finishTestTask } from '../../../dev/testing/factories/tasks';
import { createTestCompany } from '../../../dev/testing/testCompany';
import { createTestDevice } from '../../../dev/testing/testServices';
import { openTestWorkspace } from '../../../dev/testing/testWorkspace';
import { buildUpdateTaskWrite } from '../../screens/tasks/taskWrites';
import { selectOpenTasks, selectTask, taskSet } from './tasks';

afterEach(() => jest.clearAllTimers());

async function setUpTask() {
  const { backend, admin } = createTestCompany();
  const task = createTestTask(admin);
  const device = createTestDevice(backend);
  return { admin, task, device, ...(await openTestWorkspace(device, admin)) };
}

it('ignores a refresh that ends after a later one', async () => {
  const { admin, task, api, store } = await setUpTask();
  const stalePage = { items: [{ ...task }], nextCursor: null };
  jest
    .spyOn(api, 'request')
    .mockReturnValueOnce(new Promise(resolve => setTimeout(resolve, 5000, stalePage)));
  void store.dispatch(taskSet.refresh());
  finishTestTask(admin, task);
  await jest.advanceTimersByTimeAsync(0);
  await store.dispatch(taskSet.refresh());

  await jest.advanceTimersByTimeAsync(5000);

  expect(selectOpenTasks(store.getState())).toEqual([]);
});

it('removes a task that only the earlier of two overlapping refreshes lists', async () => {
  const { task, api, store } = await setUpTask();
  const earlierPage = { items: [{ ...task }, { ...task, id: 'removed' }], nextCursor: null };
  jest.spyOn(api, 'request').mockResolvedValueOnce(earlierPage);

  await Promise.all([store.dispatch(taskSet.refresh()), store.dispatch(taskSet.refresh())]);

  expect(selectOpenTasks(store.getState()).map(({ id }) => id)).toEqual([task.id]);
});

it('finds a task by its id after an earlier one is removed', async () => {
  const { admin, task, store } = await setUpTask();
  const laterTask = createTestTask(admin, { title: 'Count the shelves' });
  await store.dispatch(taskSet.refresh());
  finishTestTask(admin, task);
  await jest.advanceTimersByTimeAsync(0);

  await store.dispatch(taskSet.refresh());

  expect(selectTask(store.getState(), task.id)).toBeUndefined();
  expect(selectTask(store.getState(), laterTask.id)).toMatchObject({ title: 'Count the shelves' });
});

it('holds a new task once if one response lists it twice', async () => {
  const { task, store } = await setUpTask();
  const newTask = { ...task, id: 'new' };

  store.dispatch(taskSet.receive([newTask, newTask]));

  expect(taskSet.selectAll(store.getState()).map(({ id }) => id)).toEqual([task.id, 'new']);
});

it('keeps a task through a refresh while its reopening is pending', async () => {
  const { admin, task, device, queue, store } = await setUpTask();
  finishTestTask(admin, task);
  Object.assign(device.faults, { status: 503, appliesTo: ({ url }) => url.includes(task.id) });
  await queue.submit(buildUpdateTaskWrite(task, { status: 'todo' }));

  await store.dispatch(taskSet.refresh());

  expect(selectOpenTasks(store.getState())).toMatchObject([{ id: task.id, syncStatus: 'pending' }]);
});
