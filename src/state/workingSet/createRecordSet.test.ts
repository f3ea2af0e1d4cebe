import { createTestTask, finishTestTask } from '../../../dev/testing/factories/tasks';
import { createTestCompany } from '../../../dev/testing/testCompany';
import { createTestDevice } from '../../../dev/testing/testServices';
import { openTestWorkspace } from '../../../dev/testing/testWorkspace';
import { buildUpdateTaskWrite } from '../../screens/tasks/taskWrites';
import { selectOpenTasks, selectTask, taskSet } from './tasks';

const RESPONSE_DELAY_MS = 5000;

afterEach(() => jest.clearAllTimers());

async function setUpTask() {
  const { backend, admin } = createTestCompany();
  const task = createTestTask(admin);
  const device = createTestDevice(backend);
  return { admin, task, device, ...(await openTestWorkspace(device, admin)) };
}

/** Starts a refresh whose response lists `items` after `RESPONSE_DELAY_MS`. */
async function startSlowRefresh({ api, store }, items) {
  const page = { items, nextCursor: null };
  const request = jest
    .spyOn(api, 'request')
    .mockReturnValueOnce(new Promise(resolve => setTimeout(resolve, RESPONSE_DELAY_MS, page)));
  void store.dispatch(taskSet.refresh());
  await jest.advanceTimersByTimeAsync(0);
  return request;
}

it('removes a task that only the earlier of two refreshes lists', async () => {
  const { task, api, store } = await setUpTask();
  await startSlowRefresh({ api, store }, [{ ...task }, { ...task, id: 'removed' }]);

  void store.dispatch(taskSet.refresh());
  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);

  expect(selectOpenTasks(store.getState()).map(({ id }) => id)).toEqual([task.id]);
});

it('keeps a task that is created during a refresh', async () => {
  const { admin, task, api, store } = await setUpTask();
  await startSlowRefresh({ api, store }, [{ ...task }]);

  const newTask = createTestTask(admin);
  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);

  expect(selectTask(store.getState(), newTask.id)).toMatchObject({ id: newTask.id });
});

it('sends one request for the refreshes that wait for a running one', async () => {
  const { api, store } = await setUpTask();
  const request = await startSlowRefresh({ api, store }, []);
  request.mockClear();

  void store.dispatch(taskSet.refresh());
  void store.dispatch(taskSet.refresh());
  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);

  expect(request).toHaveBeenCalledTimes(1);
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
