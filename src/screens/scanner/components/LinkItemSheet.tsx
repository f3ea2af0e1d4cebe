import { useMemo, useRef, type ReactElement } from 'react';
import { SearchSheet } from '../../../components/modals/SearchSheet';
import { IconDisc } from '../../../components/ui/IconDisc';
import { useAppSelector } from '../../../state/hooks';
import { selectActiveStockItems } from '../../../state/workingSet/stockItems';
import { joinDetails } from '../../../utils/text';

interface LinkItemSheetProps {
  code: string;
  onClose(selectedItemId: string | undefined): void;
}

export function LinkItemSheet({ code, onClose }: LinkItemSheetProps): ReactElement {
  const items = useAppSelector(selectActiveStockItems);
  const selectedItemId = useRef<string>(undefined);
  const options = useMemo(
    () =>
      items.map(({ id, name, sku, barcode }) => ({
        value: id,
        label: name,
        detail: joinDetails(sku, barcode),
      })),
    [items],
  );
  return (
    <SearchSheet
      title={`Which item is ${code}?`}
      options={options}
      value=""
      renderLeading={() => <IconDisc icon="cube-outline" tone="primary" size={36} />}
      onChange={itemId => (selectedItemId.current = itemId)}
      onClose={() => onClose(selectedItemId.current)}
    />
  );
}
