export type TaskRoutes = {
  /** `rejectedWriteId` puts a rejected comment back in the comment field. */
  Task: { taskId: string; rejectedWriteId?: string };
  /** `rejectedWriteId` opens a rejected create, edit or status change. */
  TaskForm: { taskId?: string; rejectedWriteId?: string } | undefined;
};
