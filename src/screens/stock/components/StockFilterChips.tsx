import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { FilterChips } from '../../../components/ui/FilterChips';
import type { TabRouteProps } from '../../../types/navigation';
import type { StockFilter } from '../../../types/routes/stock';
import { formatNumber } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';

export const StockFilterChips = memo(
  ({ filter, lowCount }: { filter: StockFilter; lowCount: number }): ReactElement => {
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
  },
);
