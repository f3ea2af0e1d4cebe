import { buildUploadBody } from '../factories/files.ts';
import { ADMIN_ONLY, FINANCE_AND_ADMIN } from './roles.ts';

const prepare = () => ({ body: buildUploadBody('Name,SKU\nImported record,IM-1') });

export default {
  importStockItems: { allowed: ADMIN_ONLY, prepare },
  downloadStockImportTemplate: { allowed: ADMIN_ONLY },
  importAccounts: { allowed: FINANCE_AND_ADMIN, prepare },
  downloadAccountImportTemplate: { allowed: FINANCE_AND_ADMIN },
};
