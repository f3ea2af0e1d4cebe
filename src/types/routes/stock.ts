export type StockFilter = 'all' | 'low' | 'archived';

export type StockRoutes = {
  /** `movementType` opens that movement's sheet; `rejectedWriteId` opens it with a rejected one. */
  StockItem: {
    itemId: string;
    movementType?: 'receive' | 'issue' | 'adjust';
    rejectedWriteId?: string;
  };
  /** `barcode` prefills a new item. */
  StockItemForm: { itemId?: string; rejectedWriteId?: string; barcode?: string } | undefined;
  Scanner: undefined;
};
