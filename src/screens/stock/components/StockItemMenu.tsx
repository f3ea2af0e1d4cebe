import type { ReactElement } from 'react';
import type { LocalStockItem } from '../../../state/workingSet/stockItems';
import { defineItemLabelsExport, defineItemMovementsExport } from '../../exports/exportDefinitions';
import { ExportMenu, type MenuProps } from './ExportMenu';

export function StockItemMenu({
  item,
  ...menuProps
}: MenuProps & { item: LocalStockItem }): ReactElement {
  return (
    <ExportMenu
      {...menuProps}
      title={item.name}
      subtitle={
        item.barcode ? `Barcode ${item.barcode}` : 'No barcode, so its labels carry the SKU'
      }
      exportActions={[
        {
          title: 'Labels',
          detail: 'A sheet to print for this item',
          icon: 'barcode-outline',
          tone: 'warning',
          definition: defineItemLabelsExport(item),
        },
        {
          title: 'Export movements',
          detail: 'This item’s history',
          icon: 'swap-vertical',
          tone: 'secondary',
          definition: defineItemMovementsExport(item),
        },
      ]}
    />
  );
}
