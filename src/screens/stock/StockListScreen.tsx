import { useMemo, useState, type ReactElement } from 'react';
import { NO_MATCHES, type StatusViewProps } from '../../components/feedback/StatusView';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { CardList } from '../../components/lists/CardList';
import { AddButton } from '../../components/ui/AddButton';
import { TextButton } from '../../components/ui/TextButton';
import { useAppSelector } from '../../state/hooks';
import { useCurrentMember } from '../../state/session/sessionContext';
import {
  getItemSearchText,
  selectActiveStockItems,
  selectArchivedStockItems,
  selectLowStockItems,
  stockItemSet,
} from '../../state/workingSet/stockItems';
import { useRecordSetState } from '../../state/workingSet/useRecordSetState';
import type { TabRouteProps } from '../../types/navigation';
import { formatNumber } from '../../utils/numbers';
import { filterBySearch } from '../../utils/search';
import { formatCount, joinDetails } from '../../utils/text';
import { useTabSearch } from '../../utils/useTabSearch';
import { StockFilterChips } from './components/StockFilterChips';
import { StockItemRow } from './components/StockItemRow';
import { StockMenu } from './components/StockMenu';
import { StockSearchField } from './components/StockSearchField';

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

export function StockListScreen({ navigation, route }: TabRouteProps<'Stock'>): ReactElement {
  const filter = route.params?.filter ?? 'all';
  const { isAdmin } = useCurrentMember();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [search, setSearch] = useTabSearch();
  const state = useRecordSetState(stockItemSet);
  const itemsByFilter = {
    all: useAppSelector(selectActiveStockItems),
    low: useAppSelector(selectLowStockItems),
    archived: useAppSelector(selectArchivedStockItems),
  };
  const filteredItems = itemsByFilter[filter];
  const matchingItems = useMemo(
    () => filterBySearch(filteredItems, search, getItemSearchText),
    [filteredItems, search],
  );
  const hasItems = itemsByFilter.all.length + itemsByFilter.archived.length > 0;
  const lowCount = itemsByFilter.low.length;
  const subtitle = hasItems
    ? joinDetails(
        formatCount(itemsByFilter.all.length, 'item'),
        lowCount > 0 && `${formatNumber(lowCount)} low`,
      )
    : 'No items yet';
  const addAction = {
    label: 'Add item',
    icon: 'add',
    onPress: () => navigation.navigate('StockItemForm'),
  } as const;
  const firstItemChoices = {
    action: addAction,
    children: isAdmin && (
      <TextButton
        label="Import from a spreadsheet"
        onPress={() => navigation.navigate('Import', { kind: 'stockItems' })}
      />
    ),
  };

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          variant="tab"
          title="Stock"
          subtitle={state.isLoaded ? subtitle : undefined}
          actions={[
            {
              icon: 'ellipsis-horizontal',
              label: 'Stock options',
              onPress: () => setIsMenuOpen(true),
            },
          ]}
        >
          <StockSearchField value={search} onChangeText={setSearch} />
        </ScreenHeader>
      }
    >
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
        header={hasItems && <StockFilterChips filter={filter} lowCount={lowCount} />}
      />
      {hasItems && <AddButton {...addAction} />}
      <StockMenu search={search} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </ScreenLayout>
  );
}
