import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { FilterChips } from '../../../components/ui/FilterChips';
import { useAppSelector } from '../../../state/hooks';
import { selectLowStockItems } from '../../../state/workingSet/stockItems';
import type { TabRouteProps } from '../../../types/navigation';
import type { StockFilter } from '../../../types/routes/stock';
import { formatNumber } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';

export const StockFilterChips = memo(({ filter }: { filter: StockFilter }): ReactElement => {
  const lowCount = useAppSelector(state => selectLowStockItems(state).length);
  const navigation = useNavigation<TabRouteProps<'Stock'>['navigation']>();
  return (
    <FilterChips
      options={[
        { value: 'all', label: 'All' },
        { value: 'low', label: joinDetails('Low stock', lowCount > 0 && formatNumber(lowCount)) },
        { value: 'archived', label: 'Archived' },
      ]}
      value={filter}
      onChange={value => navigation.setParams({ filter: value })}
    />
  );
});
