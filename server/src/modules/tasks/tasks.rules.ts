import { ApiError } from '../../http/apiError.ts';
import type { Task } from './tasks.schemas.ts';

const NEXT_STATUSES: Record<Task['status'], Task['status'][]> = {
  todo: ['in_progress', 'cancelled'],
  in_progress: ['done', 'cancelled'],
  done: ['todo'],
  cancelled: [],
};

/** Setting the status that `task` already has is allowed: two phones may queue the same change. */
export function requireStatusTransition(task: Task, status: Task['status']): void {
  if (status !== task.status && !NEXT_STATUSES[task.status].includes(status)) {
    const message = `status cannot change from ${task.status} to ${status} for taskId ${task.id}`;
    throw new ApiError('invalid_status_transition', message);
  }
}
