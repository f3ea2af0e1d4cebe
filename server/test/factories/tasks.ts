import { randomUUID } from 'node:crypto';
import { requireSuccess } from '../../scripts/apiClient.ts';

export function buildTaskInput(values = {}) {
  return { id: randomUUID(), title: 'Count aisle B', ...values };
}

export function createTestTask(member, values = {}) {
  return requireSuccess(member.post('/tasks', buildTaskInput(values)));
}

export function postComment(member, task, values = {}) {
  return member.post(`/tasks/${task.id}/comments`, { id: randomUUID(), text: 'On it', ...values });
}
