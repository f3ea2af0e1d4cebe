export type TaskRoutes = {
  Task: { taskId: string; rejectedWriteId?: string };
  TaskForm: { taskId?: string; rejectedWriteId?: string } | undefined;
};
