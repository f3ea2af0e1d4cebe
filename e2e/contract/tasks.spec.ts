import { randomUUID } from 'node:crypto';
import { expect, test } from './fixtures';

const TASK = { title: 'Count aisle B' };

test('creates an unassigned task of normal priority', async ({ admin }) => {
  expect(await admin.create('/tasks', TASK)).toMatchObject({
    status: 'todo',
    priority: 'normal',
    assigneeId: null,
    createdBy: admin.userId,
    revision: 1,
  });
});

test('rejects an assignee who is not a member', async ({ admin }) => {
  expect(await admin.create('/tasks', { ...TASK, assigneeId: randomUUID() })).toMatchObject({
    status: 422,
    code: 'member_not_active',
  });
});

test('rejects a status change that skips a step', async ({ admin }) => {
  const { id } = await admin.create('/tasks', TASK);

  expect(await admin.patch(`/tasks/${id}`, { status: 'done' })).toMatchObject({
    status: 409,
    code: 'invalid_status_transition',
  });
});

test('keeps a later change when an update is replayed', async ({ admin }) => {
  const { id } = await admin.create('/tasks', TASK);
  const update = { mutationId: randomUUID(), title: 'First' };
  await admin.patch(`/tasks/${id}`, update);
  await admin.patch(`/tasks/${id}`, { title: 'Second' });

  expect(await admin.patch(`/tasks/${id}`, update)).toMatchObject({ title: 'Second' });
});

test('returns a comment with the task as it now stands', async ({ admin }) => {
  const { id } = await admin.create('/tasks', TASK);

  expect(await admin.create(`/tasks/${id}/comments`, { text: 'On it' })).toMatchObject({
    position: 1,
    task: { commentCount: 1, revision: 2 },
  });
});

test('leaves a cancelled task out of the open tasks', async ({ admin }) => {
  const openTask = await admin.create('/tasks', TASK);
  const { id } = await admin.create('/tasks', TASK);
  await admin.patch(`/tasks/${id}`, { status: 'cancelled' });

  expect(await admin.get('/tasks', { status: 'open' })).toMatchObject({
    items: [{ id: openTask.id }],
  });
});
