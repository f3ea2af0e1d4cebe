import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { useTabSearch } from '../../../utils/tabSearch';
import {
  defineSearchLabelsExport,
  STOCK_ITEMS_EXPORT,
  STOCK_MOVEMENTS_EXPORT,
} from '../../exports/exportDefinitions';
import { ExportMenu, type MenuProps } from './ExportMenu';

export function StockMenu(menuProps: MenuProps): ReactElement {
  const { navigate } = useNavigation();
  const { isAdmin } = useCurrentMember();
  const search = useTabSearch();
  return (
    <ExportMenu
      {...menuProps}
      title="Stock"
      firstAction={
        isAdmin && {
          title: 'Import items',
          detail: 'From an Excel or CSV file',
          icon: 'download-outline',
          onPress: () => navigate('Import', { kind: 'stockItems' }),
        }
      }
      exportActions={[
        {
          title: 'Export stock',
          detail: 'Every item and its quantity',
          icon: 'share-outline',
          tone: 'info',
          definition: STOCK_ITEMS_EXPORT,
        },
        {
          title: 'Export movements',
          detail: 'What came in and went out',
          icon: 'swap-vertical',
          tone: 'secondary',
          definition: STOCK_MOVEMENTS_EXPORT,
        },
        {
          title: 'Labels',
          detail: 'Barcodes to print for the shelves',
          icon: 'barcode-outline',
          tone: 'warning',
          definition: defineSearchLabelsExport(search),
        },
      ]}
    />
  );
}
