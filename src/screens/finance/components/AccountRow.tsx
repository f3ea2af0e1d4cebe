import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { ListRow } from '../../../components/lists/ListRow';
import { Avatar } from '../../../components/ui/Avatar';
import { Text } from '../../../components/ui/Text';
import type { CurrentAccount } from '../../../state/api/generated/endpoints';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { formatMoney } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { getBalanceDirection, KIND_LABELS } from '../financeLabels';

interface AccountRowProps {
  account: CurrentAccount;
  /** Replaces opening the account's statement. */
  onPress?(): void;
}

export const AccountRow = memo(({ account, onPress }: AccountRowProps): ReactElement => {
  const navigation = useNavigation();
  const { company } = useCurrentMember();
  const direction = getBalanceDirection(account.balanceMinor);
  return (
    <ListRow
      title={account.name}
      detail={joinDetails(KIND_LABELS[account.kind], account.archived && 'Archived')}
      leading={<Avatar name={account.name} />}
      trailing={
        <>
          <Text
            variant="rowTitle"
            color={direction.tone}
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatMoney(account.balanceMinor, company)}
          </Text>
          <Text variant="detail" color="textTertiary">
            {direction.label}
          </Text>
        </>
      }
      onPress={
        onPress ??
        (() => navigation.navigate('Statement', { accountId: account.id }, { pop: true }))
      }
    />
  );
});
