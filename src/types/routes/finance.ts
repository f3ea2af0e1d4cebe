type EntryType = 'collection' | 'payment' | 'sale' | 'purchase' | 'opening';

export interface AccountReference {
  id: string;
  name: string;
}

export type FinanceRoutes = {
  Statement: { accountId: string };
  Entry: { entryId: string };
  /** Without `accountId`, the form asks for the account. */
  EntryForm: { type: EntryType; accountId?: string; addedAccount?: AccountReference };
  /** With `entryType`, the new account returns to that open `EntryForm` as its `addedAccount`. */
  AccountEditor: { accountId?: string; entryType?: EntryType; initialName?: string } | undefined;
};
