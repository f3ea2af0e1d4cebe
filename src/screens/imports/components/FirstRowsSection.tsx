import type { ReactElement } from 'react';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { Badge } from '../../../components/ui/Badge';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { Text } from '../../../components/ui/Text';
import type { ImportedAccount, ImportedStockItem } from '../../../state/api/generated/endpoints';
import { useCurrentMember } from '../../../state/session/sessionContext';
import type { Currency } from '../../../utils/money';
import { formatNumber } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import { describeBalance, KIND_LABELS } from '../../finance/financeLabels';
import { formatQuantity } from '../../stock/stockLabels';
import type { ImportReport } from '../importKinds';
import { STATUS_BADGES } from '../importLabels';

function describeValues(values: ImportedStockItem | ImportedAccount, currency: Currency) {
  if ('sku' in values) {
    return {
      detail: joinDetails(values.sku, values.barcode),
      figures: joinDetails(
        formatQuantity(values.quantity, values.unit),
        `minimum ${formatNumber(values.minQuantity)}`,
      ),
    };
  }
  return {
    detail: joinDetails(KIND_LABELS[values.kind], values.taxId, values.phone),
    figures: describeBalance(values.balanceMinor, currency),
  };
}

export function FirstRowsSection({
  rows,
  note,
}: {
  rows: ImportReport['rows'];
  note: string;
}): ReactElement {
  const { company } = useCurrentMember();
  return (
    <>
      <SectionTitle title="First rows" note="As they will be saved" />
      <RowGroup>
        {rows.map(({ rowNumber, status, values }) => {
          const { detail, figures } = describeValues(values, company);
          return (
            <ListRow
              key={rowNumber}
              title={values.name}
              detail={joinDetails(detail, values.archived && 'Archived')}
              trailing={<Badge {...STATUS_BADGES[status]} />}
            >
              <Text variant="detail" weight="medium" color="textSecondary">
                {figures}
              </Text>
            </ListRow>
          );
        })}
      </RowGroup>
      <Text variant="detail" color="textTertiary">
        {note}
      </Text>
    </>
  );
}
