import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { ListRow } from '../../../components/lists/ListRow';
import { Badge } from '../../../components/ui/Badge';
import { IconDisc } from '../../../components/ui/IconDisc';
import { Text } from '../../../components/ui/Text';
import type { StatementEntry } from '../../../state/api/generated/endpoints';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { formatDateParts } from '../../../utils/dates';
import { formatMoney, formatSignedMoney } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { getBalanceChange } from '../amounts';
import { ENTRY_LABELS, METHOD_LABELS } from '../financeLabels';

const FIGURE_PROPS = { isTabular: true, numberOfLines: 1, adjustsFontSizeToFit: true };

export const EntryRow = memo(({ entry }: { entry: StatementEntry }): ReactElement => {
  const navigation = useNavigation();
  const { company } = useCurrentMember();
  const { type, method, voided, runningBalanceMinor } = entry;
  const { title, icon, tone } = ENTRY_LABELS[type];
  const textColor = voided ? 'textTertiary' : 'text';
  const formatBalance = runningBalanceMinor < 0 ? formatSignedMoney : formatMoney;
  return (
    <ListRow
      title={title}
      titleColor={textColor}
      isStruckThrough={voided}
      detail={joinDetails(
        formatDateParts(entry.date, { day: 'numeric', month: 'short' }),
        method && METHOD_LABELS[method],
        entry.description,
      )}
      leading={<IconDisc icon={voided ? 'close' : icon} tone={voided ? 'neutral' : tone} />}
      trailing={
        <>
          <Text
            {...FIGURE_PROPS}
            variant="rowTitle"
            color={method && !voided ? tone : textColor}
            isStruckThrough={voided}
          >
            {formatSignedMoney(getBalanceChange(type, entry.amountMinor), company)}
          </Text>
          {voided ? (
            <Badge label="Voided" />
          ) : (
            <Text {...FIGURE_PROPS} variant="detail" color="textTertiary">
              {formatBalance(runningBalanceMinor, company)}
            </Text>
          )}
        </>
      }
      onPress={() => navigation.navigate('Entry', { entryId: entry.id })}
    />
  );
});
