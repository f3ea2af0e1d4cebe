import type { ReactElement } from 'react';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { Card } from '../../../components/ui/Card';
import type { PreviewProps } from '../hooks/useImport';

export function StockCountCard({ preview, onChange }: PreviewProps): ReactElement {
  const isStockCount = preview.options.isStockCount ?? false;
  return (
    <Card>
      <SwitchRow
        label="Use as a stock count"
        hint={
          isStockCount
            ? 'Items you already have take the file’s quantity.'
            : 'Items you already have keep their quantity.'
        }
        value={isStockCount}
        onChange={value => onChange({ isStockCount: value })}
      />
    </Card>
  );
}
