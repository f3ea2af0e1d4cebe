import { createTestCompany } from '../factories/company.ts';
import { buildInviteInput, createTestInvite } from '../factories/invites.ts';
import { ADMIN_ONLY } from './roles.ts';

async function prepareInvite({ admin }) {
  return { params: await createTestInvite(admin) };
}

export default {
  listInvites: { allowed: ADMIN_ONLY },
  createInvite: { allowed: ADMIN_ONLY, prepare: () => ({ body: buildInviteInput() }) },
  resendInvite: { allowed: ADMIN_ONLY, prepare: prepareInvite },
  createInviteCode: { allowed: ADMIN_ONLY, prepare: prepareInvite },
  revokeInvite: { allowed: ADMIN_ONLY, prepare: prepareInvite },
  acceptInvite: {
    allowed: 'user',
    prepare: async ({ server, caller }) => {
      const { code } = await createTestInvite(await createTestCompany(server), {
        email: caller.email,
      });
      return { body: { code } };
    },
  },
};
