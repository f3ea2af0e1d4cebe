import { addTestMember, buildCompanyInput, TEST_PASSWORD } from '../factories/company.ts';
import { ADMIN_ONLY, EVERY_ROLE } from './roles.ts';

async function prepareMember({ server, admin }, body?) {
  return { params: await addTestMember(server, admin, 'staff'), body };
}

export default {
  createCompany: { allowed: 'user', prepare: () => ({ body: buildCompanyInput() }) },
  getCompany: { allowed: EVERY_ROLE },
  getCompanyOptions: { allowed: 'user' },
  updateCompany: { allowed: ADMIN_ONLY, prepare: () => ({ body: { name: 'Renamed Ltd' } }) },
  deleteCompany: { allowed: ADMIN_ONLY, prepare: () => ({ body: { password: TEST_PASSWORD } }) },
  listMembers: { allowed: EVERY_ROLE },
  updateMember: {
    allowed: ADMIN_ONLY,
    prepare: fixture => prepareMember(fixture, { role: 'finance' }),
  },
  transferAdmin: { allowed: ADMIN_ONLY, prepare: prepareMember },
  removeMember: { allowed: ADMIN_ONLY, prepare: prepareMember },
};
