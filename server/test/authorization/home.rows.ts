import { EVERY_ROLE } from './roles.ts';

export default { getHomeSummary: { allowed: EVERY_ROLE } };
