import type { ReactElement } from 'react';
import { Column, Row } from '../../../components/layout/Stacks';
import { RowGroup } from '../../../components/lists/RowGroup';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { useAppSelector } from '../../../state/hooks';
import { selectStockItem } from '../../../state/workingSet/stockItems';
import { formatNumber } from '../../../utils/numbers';
import { StockItemRow } from '../../stock/components/StockItemRow';
import type { SavedMovement } from '../../stock/hooks/useMovementForm';
import { describeMovement } from '../../stock/stockLabels';

interface LastMovementCardProps {
  movement: SavedMovement;
  /** The movements saved since the scanner opened. */
  savedCount: number;
}

export function LastMovementCard({
  movement,
  savedCount,
}: LastMovementCardProps): ReactElement | null {
  const item = useAppSelector(state => selectStockItem(state, movement.itemId));
  if (!item) {
    return null;
  }
  return (
    <Column gap="sm">
      <Row gap="xs" aria-live="polite">
        <Icon name="checkmark-circle" color="primary" size={18} />
        <Column isFlexible>
          <Text variant="label" numberOfLines={1}>
            {describeMovement(movement, item.unit)}
          </Text>
        </Column>
        <Text variant="detail" color="textTertiary">
          {formatNumber(savedCount)} saved
        </Text>
      </Row>
      <RowGroup>
        <StockItemRow item={item} />
      </RowGroup>
    </Column>
  );
}
