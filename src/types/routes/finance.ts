export type FinanceRoutes = {
  Statement: { accountId: string };
  Entry: { entryId: string };
  /** Without `accountId`, the form asks for the account. */
  EntryForm: {
    type: 'collection' | 'payment' | 'sale' | 'purchase' | 'opening';
    accountId?: string;
  };
  AccountEditor: { accountId?: string } | undefined;
};
