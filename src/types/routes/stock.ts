export type StockRoutes = {
  /** `movementType` opens that movement's sheet; `rejectedWriteId` opens it with a rejected one. */
  StockItem: {
    itemId: string;
    movementType?: 'receive' | 'issue' | 'adjust';
    rejectedWriteId?: string;
  };
  StockItemForm: { itemId?: string; rejectedWriteId?: string } | undefined;
};
