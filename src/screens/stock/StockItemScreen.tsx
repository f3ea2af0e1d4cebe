import type { ReactElement } from 'react';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { CardList } from '../../components/lists/CardList';
import { useAppSelector } from '../../state/hooks';
import {
  selectStockItem,
  stockItemSet,
  type LocalStockItem,
} from '../../state/workingSet/stockItems';
import { useRecordSetState } from '../../state/workingSet/useRecordSetState';
import type { ScreenProps } from '../../types/navigation';
import { AttachmentsSection } from '../archive/components/AttachmentsSection';
import { ArchivedItemNotice } from './components/ArchivedItemNotice';
import { MovementButtons } from './components/MovementButtons';
import { MovementRow } from './components/MovementRow';
import { MovementSheet } from './components/MovementSheet';
import { StockItemHeader } from './components/StockItemHeader';
import { useMovementList } from './hooks/useMovementList';

function StockItemDetail({
  item,
  navigation,
  route,
}: ScreenProps<'StockItem'> & { item: LocalStockItem }): ReactElement {
  const { movementType, rejectedWriteId } = route.params;
  const { state, sections } = useMovementList(item.id);
  return (
    <ScreenLayout header={<StockItemHeader item={item} />}>
      <CardList
        state={state}
        sections={sections}
        getKey={movement => movement.id}
        renderRow={movement => <MovementRow movement={movement} />}
        header={
          <>
            {item.archived ? (
              <ArchivedItemNotice item={item} />
            ) : (
              <MovementButtons onSelect={type => navigation.setParams({ movementType: type })} />
            )}
            <AttachmentsSection recordType="item" recordId={item.id} />
          </>
        }
        empty={{
          icon: 'swap-vertical',
          title: 'No movements yet',
          message: 'Receipts, issues and counts show up here.',
        }}
      />
      {movementType && (
        <MovementSheet
          item={item}
          type={movementType}
          rejectedWriteId={rejectedWriteId}
          onClose={() =>
            navigation.setParams({ movementType: undefined, rejectedWriteId: undefined })
          }
        />
      )}
    </ScreenLayout>
  );
}

export function StockItemScreen(props: ScreenProps<'StockItem'>): ReactElement {
  const item = useAppSelector(state => selectStockItem(state, props.route.params.itemId));
  const state = useRecordSetState(stockItemSet);
  return item ? (
    <StockItemDetail {...props} item={item} />
  ) : (
    <MissingRecordScreen title="Item" state={state} />
  );
}
