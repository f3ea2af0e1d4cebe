import type { MemberContext } from '../../context.ts';
import { listDocuments } from '../archive/archive.service.ts';
import { findAccountPage } from '../finance/finance.service.ts';
import { listTemplates } from '../forms/formTemplates.service.ts';
import { FINANCE_ROLES } from '../members/roles.ts';
import { findItemPage } from '../stock/stock.service.ts';
import { findTaskPage } from '../tasks/tasks.service.ts';
import { MAX_GROUP_SIZE, type SearchResults } from './search.schemas.ts';

/** Runs each module's own search, so that a module's visibility rules apply here too. */
export async function searchCompany(
  context: MemberContext,
  search: string,
): Promise<SearchResults> {
  const query = { search, limit: MAX_GROUP_SIZE };
  const [itemPage, taskPage, accountPage, templatePage, documentPage] = await Promise.all([
    findItemPage(context, query),
    findTaskPage(context, query),
    FINANCE_ROLES.includes(context.role) ? findAccountPage(context, query) : { items: [] },
    listTemplates(context, query),
    listDocuments(context, query),
  ]);
  return {
    items: itemPage.items,
    tasks: taskPage.items,
    accounts: accountPage.items,
    templates: templatePage.items,
    documents: documentPage.items,
  };
}
