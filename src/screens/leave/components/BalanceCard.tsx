import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row, WrappingRow } from '../../../components/layout/Stacks';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import type { LeaveBalance } from '../../../state/api/generated/endpoints';
import type { LoadState } from '../../../state/api/loadState';
import { useFlexibleStyle } from '../../../theme';
import { formatNumber } from '../../../utils/numbers';
import type { LeaveYear } from '../hooks/useLeaveYear';
import { BalanceMeter } from './BalanceMeter';
import { PeriodHeading } from './PeriodStepper';

const UNKNOWN_FIGURE = '–';

const FIGURES = [
  { label: 'Entitled', field: 'entitledDays', color: 'textTertiary' },
  { label: 'Used', field: 'usedDays', color: 'primary' },
  { label: 'Pending', field: 'pendingDays', color: 'amber' },
] as const;

interface BalanceCardProps {
  state: LoadState & { data?: LeaveBalance };
  leaveYear: LeaveYear;
}

function RemainingDays({ days }: { days?: number }): ReactElement {
  const figure = days === undefined ? UNKNOWN_FIGURE : formatNumber(Math.abs(days));
  const isOverdrawn = days !== undefined && days < 0;
  const caption = `${Math.abs(days ?? 0) === 1 ? 'day' : 'days'} ${isOverdrawn ? 'over' : 'remaining'}`;
  return (
    <Text variant="hero" color={isOverdrawn ? 'error' : 'text'}>
      {`${figure} `}
      <Text weight="medium" color="textSecondary" style={styles.caption}>
        {caption}
      </Text>
    </Text>
  );
}

export function BalanceCard({ state, leaveYear }: BalanceCardProps): ReactElement {
  const flexibleStyle = useFlexibleStyle();
  const balance = state.data;
  return (
    <Card gap="md">
      <Column gap="xs">
        <PeriodHeading {...leaveYear.stepperProps}>
          <Text variant="label" color="textTertiary">
            Annual leave
          </Text>
        </PeriodHeading>
        <RemainingDays days={balance?.remainingDays} />
      </Column>
      <BalanceMeter balance={balance} height={10} />
      <WrappingRow align="flex-start">
        {FIGURES.map(({ label, field, color }) => {
          const figure = balance ? formatNumber(balance[field]) : UNKNOWN_FIGURE;
          return (
            <View
              key={field}
              accessible
              role="group"
              aria-label={`${label}: ${figure}`}
              style={flexibleStyle}
            >
              <Row gap="xs">
                <Icon name="ellipse" size={8} color={color} />
                <Text variant="detail" color="textTertiary">
                  {label}
                </Text>
              </Row>
              <Text variant="title">{figure}</Text>
            </View>
          );
        })}
      </WrappingRow>
      {!balance && state.failure && (
        <Notice
          tone="warning"
          icon="alert-circle"
          message="Couldn’t load this balance."
          action={{ label: 'Retry', onPress: state.refresh }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  caption: { letterSpacing: 0 },
});
