import type { Job } from '../../jobs/job.ts';
import { deleteCompanyRow } from './company.queries.ts';

/** Removes the records and files of a company that no longer has members or invitations. */
export const eraseCompanyJob: Job<{ companyId: string }> = {
  name: 'erase_company',
  async run({ db, fileStorage }, { companyId }) {
    await deleteCompanyRow({ db, companyId });
    await fileStorage.remove(companyId);
  },
};
