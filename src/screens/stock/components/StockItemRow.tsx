import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { SyncBadge } from '../../../components/feedback/SyncBadge';
import { ListRow } from '../../../components/lists/ListRow';
import { Badge } from '../../../components/ui/Badge';
import { IconDisc } from '../../../components/ui/IconDisc';
import { Text } from '../../../components/ui/Text';
import type { LocalStockItem } from '../../../state/workingSet/stockItems';
import { formatNumber } from '../../../utils/numbers';
import { formatUnit, getLowStockFlag } from '../stockLabels';

/** Keeps the largest quantity on one line. */
const MAX_QUANTITY_FONT_SCALE = 1.8;

export const StockItemRow = memo(({ item }: { item: LocalStockItem }): ReactElement => {
  const navigation = useNavigation();
  const flag = getLowStockFlag(item);
  return (
    <ListRow
      title={item.name}
      detail={item.sku}
      leading={
        <IconDisc
          icon="cube-outline"
          tone={flag?.tone ?? (item.archived ? 'neutral' : 'primary')}
        />
      }
      trailing={
        <>
          <Text variant="detail" color="textTertiary" align="right">
            <Text variant="rowTitle" isTabular maxFontSizeMultiplier={MAX_QUANTITY_FONT_SCALE}>
              {formatNumber(item.quantity)}
            </Text>{' '}
            {formatUnit(item.unit)}
          </Text>
          {flag && <Badge {...flag} />}
          {item.syncStatus && <SyncBadge status={item.syncStatus} />}
        </>
      }
      onPress={() => navigation.navigate('StockItem', { itemId: item.id })}
    />
  );
});
