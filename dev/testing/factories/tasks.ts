import { v4 as generateUuid } from 'uuid';

export function createTestTask(member, values = {}) {
  return member.call('createTask', {
    createTaskInput: {
      id: generateUuid(),
      title: 'Count aisle B',
      assigneeId: member.userId,
      ...values,
    },
  });
}

export function updateTestTask(member, { id }, updateTaskInput) {
  return member.call('updateTask', { id, updateTaskInput });
}

export function finishTestTask(member, task) {
  updateTestTask(member, task, { status: 'in_progress' });
  return updateTestTask(member, task, { status: 'done' });
}

export function createTestComment(member, { id }, text) {
  return member.call('createTaskComment', {
    id,
    createTaskCommentInput: { id: generateUuid(), text },
  });
}
