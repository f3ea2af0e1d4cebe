import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  addTestMember,
  createTestCompany,
  removeTestMember,
} from '../../../test/factories/company.ts';
import { buildTaskInput, createTestTask, postComment } from '../../../test/factories/tasks.ts';
import { fetchAllPages } from '../../../test/pagination.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();

async function applyStatuses(member, task, statuses) {
  const responses = [];
  for (const status of statuses) {
    responses.push(await member.patch(`/tasks/${task.id}`, { status }));
  }
  return responses.map(response => response.status);
}

describe('POST /tasks', () => {
  it.each([
    [0, 422],
    [1, 201],
    [120, 201],
    [121, 422],
  ])('answers a title of %i characters with %i', async (length, expectedStatus) => {
    const admin = await createTestCompany(server);

    const response = await admin.post('/tasks', buildTaskInput({ title: 'x'.repeat(length) }));

    expect(response.status).toBe(expectedStatus);
  });

  it('rejects an assignee from another company and stores nothing', async () => {
    const admin = await createTestCompany(server);
    const otherAdmin = await createTestCompany(server);

    const response = await admin.post('/tasks', buildTaskInput({ assigneeId: otherAdmin.userId }));

    expect(response).toMatchObject({ status: 422, body: { code: 'member_not_active' } });
    expect((await admin.get('/tasks')).body.items).toEqual([]);
  });
});

describe('PATCH /tasks/{id}', () => {
  it.each([
    [
      ['in_progress', 'done', 'todo'],
      [200, 200, 200],
    ],
    [
      ['in_progress', 'cancelled'],
      [200, 200],
    ],
    [
      ['in_progress', 'in_progress'],
      [200, 200],
    ],
    [['done'], [409]],
    [
      ['cancelled', 'todo'],
      [200, 409],
    ],
    [
      ['in_progress', 'done', 'cancelled'],
      [200, 200, 409],
    ],
  ])('answers the status changes %j with %j', async (statuses, expectedResponses) => {
    const admin = await createTestCompany(server);
    const task = await createTestTask(admin);

    expect(await applyStatuses(admin, task, statuses)).toEqual(expectedResponses);
  });

  it('clears a field that is null and keeps a field that is left out', async () => {
    const admin = await createTestCompany(server);
    const task = await createTestTask(admin, { dueDate: '2027-01-15', description: 'Top shelf' });

    const { body } = await admin.patch(`/tasks/${task.id}`, { dueDate: null });

    expect(body).toMatchObject({ dueDate: null, description: 'Top shelf' });
  });

  it('keeps an assignee who has left', async () => {
    const admin = await createTestCompany(server);
    const staff = await addTestMember(server, admin, 'staff');
    const task = await createTestTask(admin, { assigneeId: staff.userId });
    await removeTestMember(server, staff);

    const changes = { title: 'Renamed', assigneeId: staff.userId };

    expect((await admin.patch(`/tasks/${task.id}`, changes)).body).toMatchObject(changes);
  });

  it("does not undo a colleague's later change on a replay", async () => {
    const admin = await createTestCompany(server);
    const task = await createTestTask(admin);
    const queuedUpdate = { mutationId: randomUUID(), title: 'First' };
    await admin.patch(`/tasks/${task.id}`, queuedUpdate);
    await admin.patch(`/tasks/${task.id}`, { title: 'Second' });

    expect((await admin.patch(`/tasks/${task.id}`, queuedUpdate)).body.title).toBe('Second');
  });
});

describe('GET /tasks', () => {
  it.each([
    ['open', ['E', 'D']],
    ['cancelled', ['C', 'B', 'A']],
  ])('pages through the tasks with status %s', async (status, expectedTitles) => {
    const admin = await createTestCompany(server);
    for (const title of ['A', 'B', 'C']) {
      await applyStatuses(admin, await createTestTask(admin, { title }), ['cancelled']);
    }
    await createTestTask(admin, { title: 'D' });
    await createTestTask(admin, { title: 'E' });

    const tasks = await fetchAllPages(admin, `/tasks?limit=1&status=${status}`);

    expect(tasks.map(task => task.title)).toEqual(expectedTitles);
  });
});

describe('comments', () => {
  it('numbers simultaneous comments without gaps', async () => {
    const admin = await createTestCompany(server);
    const task = await createTestTask(admin);
    await Promise.all([1, 2, 3].map(() => postComment(admin, task)));

    const comments = await fetchAllPages(admin, `/tasks/${task.id}/comments?limit=2`);

    expect(comments.map(comment => comment.position)).toEqual([3, 2, 1]);
  });

  it('counts a replayed comment once', async () => {
    const admin = await createTestCompany(server);
    const task = await createTestTask(admin);
    const id = randomUUID();
    await postComment(admin, task, { id });

    expect((await postComment(admin, task, { id })).body.task.commentCount).toBe(1);
  });
});
