// What other modules need from Leave.
import { getToday } from '../../clock.ts';
import type { AppContext, CompanyScope } from '../../context.ts';
import type { Company } from '../company/company.schemas.ts';
import { getLeaveYear } from './leave.rules.ts';
import { emitLeaveSettingsChanged, emitMemberLeaveChanged } from './leaveEvents.ts';
import { freezePastDefaults } from './leaveBalances.queries.ts';
import { cancelPendingRequests } from './leaveRequests.queries.ts';

export { getPendingLeaveSummary } from './leaveRequests.queries.ts';

/** Call it in the transaction that ends the membership, after the membership row is written. */
export async function cancelPendingLeave(
  transaction: AppContext & CompanyScope,
  userId: string,
): Promise<void> {
  await cancelPendingRequests(transaction, userId);
  emitMemberLeaveChanged(transaction, userId);
}

/**
 * Keeps past leave years at the default that they had. A new start month moves no data, because
 * balances are summed by date. Call it in the transaction that has locked the company row.
 */
export async function applyLeaveSettingsChange(
  transaction: AppContext & CompanyScope,
  oldCompany: Company,
  newCompany: Company,
): Promise<void> {
  const { defaultLeaveDays, leaveYearStartMonth, timeZone } = newCompany;
  if (
    defaultLeaveDays === oldCompany.defaultLeaveDays &&
    leaveYearStartMonth === oldCompany.leaveYearStartMonth
  ) {
    return;
  }
  const currentYear = getLeaveYear(getToday(transaction.clock, timeZone), leaveYearStartMonth);
  await freezePastDefaults(transaction, currentYear - 1, oldCompany.defaultLeaveDays);
  emitLeaveSettingsChanged(transaction);
}
