import { getToday } from '../../clock.ts';
import type { Job } from '../../jobs/job.ts';
import { notifyMembers } from '../notifications/notifications.service.ts';
import { findTasksDueAround } from './tasks.queries.ts';

/** Runs hourly, because each company's day starts in its own time zone. */
export const notifyDueTasksJob: Job = {
  name: 'notify_due_tasks',
  schedule: '1 * * * *',
  async run(context) {
    const tasks = await findTasksDueAround(context.db, getToday(context.clock, 'UTC'));
    const dueTasks = tasks.filter(task => task.dueDate === getToday(context.clock, task.timeZone));
    for (const task of dueTasks) {
      const companyContext = { ...context, companyId: task.companyId };
      await notifyMembers(companyContext, {
        type: 'task_due',
        records: [task],
        actorId: null,
        recipients: { userIds: [task.assigneeId] },
        occurrenceKey: String(task.dueDate),
      });
    }
  },
};
