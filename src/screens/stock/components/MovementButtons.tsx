import type { ReactElement } from 'react';
import { WrappingRow } from '../../../components/layout/Stacks';
import { Button } from '../../../components/ui/Button';
import type { StockMovementType } from '../../../state/api/generated/endpoints';
import { MOVEMENT_LABELS, MOVEMENT_TYPES } from '../stockLabels';

export function MovementButtons({
  onSelect,
}: {
  onSelect(type: StockMovementType): void;
}): ReactElement {
  return (
    <WrappingRow gap="sm">
      {MOVEMENT_TYPES.map(type => {
        const { action, icon, tone } = MOVEMENT_LABELS[type];
        return (
          <Button
            key={type}
            label={action}
            icon={icon}
            tone={tone}
            variant="tinted"
            isFlexible
            onPress={() => onSelect(type)}
          />
        );
      })}
    </WrappingRow>
  );
}
