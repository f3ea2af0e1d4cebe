import {
  generatedApi,
  type CreateTaskCommentInput,
  type CreateTaskInput,
  type UpdateTaskInput,
} from '../../api/generated/endpoints';
import { pagedApi } from '../../api/generated/pagedEndpoints';
import { prependToPages } from '../../api/prependToPages';
import { findRecord } from '../../workingSet/indexedRecords';
import { taskSet } from '../../workingSet/tasks';
import type { WriteHandlers } from '../queuedWrite';

export interface TaskWritePayloads {
  createTask: { input: Omit<CreateTaskInput, 'at'>; createdBy: string };
  updateTask: UpdateTaskInput & { mutationId: string };
  createTaskComment: Omit<CreateTaskCommentInput, 'at'> & {
    /** The task's comment count with this comment. Set by `predictResult`. */
    resultingCount?: number;
  };
}

const { endpoints } = generatedApi;

export const taskWriteHandlers: WriteHandlers<TaskWritePayloads> = {
  createTask: {
    async send({ input }, { store, at }) {
      const args = { createTaskInput: { ...input, at } };
      const request = endpoints.createTask.initiate(args, { track: false });
      store.dispatch(taskSet.receive([await store.dispatch(request).unwrap()]));
    },
  },

  updateTask: {
    async send(updateTaskInput, { store, recordId: id }) {
      const request = endpoints.updateTask.initiate({ id, updateTaskInput }, { track: false });
      store.dispatch(taskSet.receive([await store.dispatch(request).unwrap()]));
    },
  },

  createTaskComment: {
    predictResult(payload, state, taskId) {
      const task = findRecord(state.tasks, taskId);
      return { ...payload, resultingCount: task && task.commentCount + 1 };
    },
    async send(payload, { store, recordId: id, at }) {
      const args = { id, createTaskCommentInput: { id: payload.id, text: payload.text, at } };
      const request = endpoints.createTaskComment.initiate(args, { track: false });
      const { task, ...comment } = await store.dispatch(request).unwrap();
      store.dispatch(taskSet.receive([task]));
      store.dispatch(
        pagedApi.util.updateQueryData('listTaskCommentsPages', { id }, data =>
          prependToPages(data, comment),
        ),
      );
    },
  },
};
