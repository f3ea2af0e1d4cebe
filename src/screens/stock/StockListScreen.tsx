import { useState, type ReactElement } from 'react';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { AddButton } from '../../components/ui/AddButton';
import { useAppSelector } from '../../state/hooks';
import {
  selectActiveStockItems,
  selectLowStockItems,
  selectStockItems,
} from '../../state/workingSet/stockItems';
import type { TabRouteProps } from '../../types/navigation';
import { formatNumber } from '../../utils/numbers';
import { formatCount, joinDetails } from '../../utils/text';
import { StockItemList } from './components/StockItemList';
import { StockMenu } from './components/StockMenu';
import { StockSearchField } from './components/StockSearchField';

export function StockListScreen({ navigation, route }: TabRouteProps<'Stock'>): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isLoaded = useAppSelector(state => state.stockItems.isLoaded);
  const hasItems = useAppSelector(state => selectStockItems(state).length > 0);
  const activeCount = useAppSelector(state => selectActiveStockItems(state).length);
  const lowCount = useAppSelector(state => selectLowStockItems(state).length);
  const subtitle = hasItems
    ? joinDetails(formatCount(activeCount, 'item'), lowCount > 0 && `${formatNumber(lowCount)} low`)
    : 'No items yet';

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          variant="tab"
          title="Stock"
          subtitle={isLoaded ? subtitle : undefined}
          actions={[
            {
              icon: 'ellipsis-horizontal',
              label: 'Stock options',
              onPress: () => setIsMenuOpen(true),
            },
          ]}
        >
          <StockSearchField />
        </ScreenHeader>
      }
    >
      <StockItemList filter={route.params?.filter ?? 'all'} hasItems={hasItems} />
      {hasItems && (
        <AddButton label="Add item" onPress={() => navigation.navigate('StockItemForm')} />
      )}
      <StockMenu isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </ScreenLayout>
  );
}
