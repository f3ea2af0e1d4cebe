import type { Job } from '../jobs/job.ts';

export const removeFilesJob: Job<{ keys: string[] }> = {
  name: 'remove_files',
  async run({ fileStorage }, { keys }) {
    for (const key of keys) {
      await fileStorage.remove(key);
    }
  },
};
