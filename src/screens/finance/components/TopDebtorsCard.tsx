import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WrappingRow } from '../../../components/layout/Stacks';
import { Card } from '../../../components/ui/Card';
import { Meter } from '../../../components/ui/Meter';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { CurrentAccount } from '../../../state/api/generated/endpoints';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { MIN_TARGET_SIZE, spacing, useFlexibleStyle } from '../../../theme';
import { formatMoney } from '../../../utils/money';

export function TopDebtorsCard({ debtors }: { debtors: CurrentAccount[] }): ReactElement {
  const flexibleStyle = useFlexibleStyle();
  const navigation = useNavigation();
  const { company } = useCurrentMember();
  const maxBalanceMinor = Math.max(...debtors.map(debtor => debtor.balanceMinor));
  return (
    <Card gap="xs">
      <SectionTitle title="Top 5 debtors" />
      {debtors.map(({ id, name, balanceMinor }) => (
        <Touchable
          key={id}
          onPress={() => navigation.navigate('Statement', { accountId: id })}
          style={styles.debtor}
        >
          <WrappingRow rowGap={0}>
            <Text variant="label" numberOfLines={1} style={flexibleStyle}>
              {name}
            </Text>
            <Text variant="label" weight="semibold" isTabular>
              {formatMoney(balanceMinor, company)}
            </Text>
          </WrappingRow>
          <Meter segments={[{ fraction: balanceMinor / maxBalanceMinor, color: 'primary' }]} />
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  debtor: {
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: spacing.xs,
  },
});
