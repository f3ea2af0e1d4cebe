import { EVERY_ROLE } from './roles.ts';

export default {
  searchCompany: { allowed: EVERY_ROLE, prepare: () => ({ query: { query: 'tape' } }) },
};
