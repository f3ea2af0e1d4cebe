import { groupBy } from 'es-toolkit';
import type { CurrentAccount } from '../finance/finance.schemas.ts';
import type { RowReader } from './rowReader.ts';

function buildNameKey(name: string): string {
  return name.normalize().toUpperCase().replace(/\s+/g, ' ');
}

/** Ignores letter case and separators. Text without a digit, such as "n/a", identifies nobody. */
export function buildTaxKey(taxId: string | null = null): string {
  return taxId && /\d/.test(taxId) ? taxId.toUpperCase().replace(/[^\p{L}\p{N}]/gu, '') : '';
}

/** Removes a country code, which people omit, and leading zeros, which spreadsheets drop. */
function removeTaxPrefix(taxKey: string): string {
  return taxKey.replace(/^([A-Z]{2})?0*(?=\d)/, '');
}

/** Returns a function that finds each row's account, and reports ambiguous and repeated rows. */
export function createAccountMatcher(
  accounts: CurrentAccount[],
): (row: RowReader) => CurrentAccount | undefined {
  const accountsByTaxKey = groupBy(accounts, account => buildTaxKey(account.taxId));
  const accountsByName = groupBy(accounts, account => buildNameKey(account.name));
  const accountsByTaxNumber = groupBy(accounts, account =>
    removeTaxPrefix(buildTaxKey(account.taxId)),
  );
  // Two tax ids under one name are two accounts, so a new tax id can only go to one that has none.
  const accountsWithoutTaxIdByName = groupBy(accountsByTaxKey[''] ?? [], account =>
    buildNameKey(account.name),
  );
  const rowNumbersByTaxKey = new Map<string, number>();
  const rowNumbersByAccountId = new Map<string, number>();
  const firstRowsByName = new Map<string, { rowNumber: number; taxKey: string }>();

  /** A tax id whose prefix is missing on one side matches only together with the name. */
  function findByTaxId(taxKey: string, nameKey: string): CurrentAccount[] {
    const isPrefixVariant = ({ name, taxId }: CurrentAccount) =>
      buildNameKey(name) === nameKey &&
      (buildTaxKey(taxId).endsWith(taxKey) || taxKey.endsWith(buildTaxKey(taxId)));
    return (
      accountsByTaxKey[taxKey] ??
      accountsByTaxNumber[removeTaxPrefix(taxKey)]?.filter(isPrefixVariant) ??
      []
    );
  }

  return row => {
    const taxKey = buildTaxKey(row.getText('taxId'));
    const nameKey = buildNameKey(row.getText('name'));

    const taxMatches = taxKey ? findByTaxId(taxKey, nameKey) : [];
    const nameMatches = (taxKey ? accountsWithoutTaxIdByName : accountsByName)[nameKey] ?? [];
    const field = taxMatches.length > 0 ? 'taxId' : 'name';
    const [account, otherAccount] = field === 'taxId' ? taxMatches : nameMatches;

    if (otherAccount) {
      row.addFault(field, 'ambiguous_match');
    } else if (account) {
      row.claimKey(field, account.id, rowNumbersByAccountId);
    }
    if (taxKey) {
      row.claimKey('taxId', taxKey, rowNumbersByTaxKey);
    }
    const firstRow = firstRowsByName.get(nameKey);
    if (!firstRow) {
      firstRowsByName.set(nameKey, { rowNumber: row.rowNumber, taxKey });
    } else if (nameKey && !(taxKey && firstRow.taxKey)) {
      row.addFault('name', 'duplicate', { otherRowNumber: firstRow.rowNumber });
    }
    return account;
  };
}
