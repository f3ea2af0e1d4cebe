import { randomUUID } from 'node:crypto';
import { EVERY_ROLE } from './roles.ts';

export default {
  createCompany: {
    allowed: 'user',
    prepare: () => ({
      body: {
        id: randomUUID(),
        name: 'Second Ltd',
        currency: 'EUR',
        leaveYearStartMonth: 1,
        timeZone: 'UTC',
      },
    }),
  },
  getCompany: { allowed: EVERY_ROLE },
  listMembers: { allowed: EVERY_ROLE },
};
