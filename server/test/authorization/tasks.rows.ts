import { randomUUID } from 'node:crypto';
import { buildTaskInput, createTestTask } from '../factories/tasks.ts';
import { EVERY_ROLE } from './roles.ts';

async function prepareTask({ admin }, body?) {
  return { params: await createTestTask(admin), body };
}

export default {
  listTasks: { allowed: EVERY_ROLE },
  createTask: { allowed: EVERY_ROLE, prepare: () => ({ body: buildTaskInput() }) },
  getTask: { allowed: EVERY_ROLE, prepare: prepareTask },
  updateTask: {
    allowed: EVERY_ROLE,
    prepare: fixture => prepareTask(fixture, { title: 'Renamed' }),
  },
  listTaskComments: { allowed: EVERY_ROLE, prepare: prepareTask },
  createTaskComment: {
    allowed: EVERY_ROLE,
    prepare: fixture => prepareTask(fixture, { id: randomUUID(), text: 'On it' }),
  },
};
