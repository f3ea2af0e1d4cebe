import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FigureText } from '../../../components/ui/FigureText';
import { Text } from '../../../components/ui/Text';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { formatMoney } from '../../../utils/money';

interface HeaderAmountProps {
  amountMinor: number;
  caption: string;
  isStruckThrough?: boolean;
}

export function HeaderAmount({
  amountMinor,
  caption,
  isStruckThrough,
}: HeaderAmountProps): ReactElement {
  const amount = formatMoney(amountMinor, useCurrentMember().company);
  return (
    <View accessible role="group" aria-label={`${amount} ${caption}`}>
      <FigureText
        variant="hero"
        color="onHeader"
        align="center"
        fittingLength={14}
        isStruckThrough={isStruckThrough}
      >
        {amount}
      </FigureText>
      <Text variant="detail" weight="medium" color="onHeaderSecondary" align="center">
        {caption}
      </Text>
    </View>
  );
}
