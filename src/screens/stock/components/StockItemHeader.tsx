import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { Column } from '../../../components/layout/Stacks';
import { Badge } from '../../../components/ui/Badge';
import { Text } from '../../../components/ui/Text';
import type { LocalStockItem } from '../../../state/workingSet/stockItems';
import { formatNumber } from '../../../utils/numbers';
import { formatUnit, getLowStockFlag } from '../stockLabels';
import { StockItemMenu } from './StockItemMenu';

export function StockItemHeader({ item }: { item: LocalStockItem }): ReactElement {
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const flag = getLowStockFlag(item);
  const minimum = formatNumber(item.minQuantity);
  return (
    <>
      <ScreenHeader
        title={item.name}
        subtitle={item.sku}
        actions={[
          {
            icon: 'create-outline',
            label: 'Edit item',
            onPress: () => navigation.navigate('StockItemForm', { itemId: item.id }),
          },
          {
            icon: 'ellipsis-horizontal',
            label: 'Item options',
            onPress: () => setIsMenuOpen(true),
          },
        ]}
      >
        <Column gap="xs" align="center">
          {/* The largest quantity fills the width at the regular size. */}
          <Text variant="hero" color="onHeader" align="center" maxFontSizeMultiplier={1}>
            {formatNumber(item.quantity)}
            <Text variant="title" weight="medium" color="onHeader">
              {` ${formatUnit(item.unit)}`}
            </Text>
          </Text>
          {flag ? (
            <Badge icon="warning" tone={flag.tone} label={`${flag.label} · minimum ${minimum}`} />
          ) : (
            <Text variant="detail" weight="medium" color="onHeaderSecondary">
              Minimum {minimum}
            </Text>
          )}
        </Column>
      </ScreenHeader>
      <StockItemMenu item={item} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </>
  );
}
