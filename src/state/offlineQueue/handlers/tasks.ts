import omit from 'lodash/omit';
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
  createTask: { input: CreateTaskInput; createdBy: string };
  updateTask: UpdateTaskInput & { mutationId: string };
  createTaskComment: CreateTaskCommentInput & {
    /** The task's comment count with this comment. Set by `predictResult`. */
    resultingCount?: number;
  };
}

const { endpoints } = generatedApi;

export const taskWriteHandlers: WriteHandlers<TaskWritePayloads> = {
  createTask: {
    async send({ input }, { store }) {
      const request = endpoints.createTask.initiate({ createTaskInput: input }, { track: false });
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
    async send(payload, { store, recordId: id }) {
      const args = { id, createTaskCommentInput: omit(payload, 'resultingCount') };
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
