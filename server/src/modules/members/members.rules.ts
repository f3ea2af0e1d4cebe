import { ApiError } from '../../http/apiError.ts';

/** Rejects a change that would leave the companies `soleAdminCompanyIds` without an admin. */
export function requireNoSoleAdminRole(soleAdminCompanyIds: string[]): void {
  if (soleAdminCompanyIds.length > 0) {
    throw new ApiError(
      'last_admin',
      `companyIds ${soleAdminCompanyIds.join(', ')} would have no admin`,
      { companyIds: soleAdminCompanyIds },
    );
  }
}
