import { EVERY_ROLE } from './roles.ts';

export default {
  exportStockItems: { allowed: EVERY_ROLE },
  exportStockMovements: { allowed: EVERY_ROLE },
  exportStockLabels: { allowed: EVERY_ROLE },
};
