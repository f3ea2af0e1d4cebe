import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { NO_MATCHES, type StatusViewProps } from '../../../components/feedback/StatusView';
import { CardList } from '../../../components/lists/CardList';
import { TextButton } from '../../../components/ui/TextButton';
import { useAppSelector } from '../../../state/hooks';
import { useCurrentMember } from '../../../state/session/sessionContext';
import {
  getItemSearchText,
  selectActiveStockItems,
  selectArchivedStockItems,
  selectLowStockItems,
  stockItemSet,
} from '../../../state/workingSet/stockItems';
import { useRecordSetState } from '../../../state/workingSet/useRecordSetState';
import type { StockFilter } from '../../../types/routes/stock';
import { filterBySearch } from '../../../utils/search';
import { useTabSearch } from '../../../utils/tabSearch';
import { StockFilterChips } from './StockFilterChips';
import { StockItemRow } from './StockItemRow';

const ITEM_SELECTORS = {
  all: selectActiveStockItems,
  low: selectLowStockItems,
  archived: selectArchivedStockItems,
};

const EMPTY_STATUSES = {
  all: {
    icon: 'cube-outline',
    title: 'Know what’s on the shelf',
    message: 'Track what comes in and goes out.',
  },
  low: {
    icon: 'checkmark-circle-outline',
    title: 'Nothing is running low',
    message: 'Items at or below their minimum show up here.',
  },
  archived: {
    icon: 'archive-outline',
    tone: 'neutral',
    title: 'No archived items',
    message: 'Items you no longer stock keep their history here.',
  },
} satisfies Record<string, StatusViewProps>;

interface StockItemListProps {
  filter: StockFilter;
  /** Whether the company has any item, under any filter. */
  hasItems: boolean;
}

export function StockItemList({ filter, hasItems }: StockItemListProps): ReactElement {
  const { navigate } = useNavigation();
  const { isAdmin } = useCurrentMember();
  const search = useTabSearch();
  const state = useRecordSetState(stockItemSet);
  const filteredItems = useAppSelector(ITEM_SELECTORS[filter]);
  const matchingItems = useMemo(
    () => filterBySearch(filteredItems, search, getItemSearchText),
    [filteredItems, search],
  );
  const firstItemChoices: Partial<StatusViewProps> = {
    action: { label: 'Add item', icon: 'add', onPress: () => navigate('StockItemForm') },
    children: isAdmin && (
      <TextButton
        label="Import from a spreadsheet"
        onPress={() => navigate('Import', { kind: 'stockItems' })}
      />
    ),
  };

  return (
    <CardList
      state={state}
      items={matchingItems}
      getKey={item => item.id}
      renderRow={item => <StockItemRow item={item} />}
      scrollResetKey={filter + search}
      empty={
        filteredItems.length > 0
          ? NO_MATCHES
          : { ...EMPTY_STATUSES[filter], ...(!hasItems && firstItemChoices) }
      }
      header={hasItems && <StockFilterChips filter={filter} />}
    />
  );
}
