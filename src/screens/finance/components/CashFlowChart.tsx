import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { BarChart, type barDataItem } from 'react-native-gifted-charts';
import { Text } from '../../../components/ui/Text';
import type { FinanceMonth } from '../../../state/api/generated/endpoints';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { createStyles, fonts, GUTTER, spacing, useTheme } from '../../../theme';
import { formatDateParts, formatMonth } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { calculateAxisMaximum, formatAxisLabel } from '../chartScale';

const PLOT_HEIGHT = 120;
const AXIS_WIDTH = 36;
const BAR_GAP = 1;
/** The share of a month's column that each of its two bars takes. */
const BAR_WIDTH_FRACTION = 0.33;

interface CashFlowChartProps {
  months: FinanceMonth[];
  selectedIndex: number;
  onSelect(index: number): void;
}

export function CashFlowChart({
  months,
  selectedIndex,
  onSelect,
}: CashFlowChartProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { company } = useCurrentMember();
  const plotWidth = useWindowDimensions().width - 2 * (GUTTER + spacing.lg) - AXIS_WIDTH;
  const columnWidth = plotWidth / months.length;
  const barWidth = columnWidth * BAR_WIDTH_FRACTION;
  const columnGap = columnWidth - 2 * barWidth - BAR_GAP;
  const minorUnitsPerMajor = 10 ** company.currencyExponent;
  const bars = months.flatMap(month => [
    {
      value: month.collectionsMinor / minorUnitsPerMajor,
      frontColor: colors.primary,
      spacing: BAR_GAP,
    },
    {
      value: month.paymentsMinor / minorUnitsPerMajor,
      frontColor: colors.secondary,
      spacing: columnGap,
    },
  ]) satisfies barDataItem[];
  const maxValue = calculateAxisMaximum(Math.max(...bars.map(bar => bar.value)));

  // A bar can be too thin or too short to tap, so each month's whole column takes the press.
  return (
    <View>
      <View role="radiogroup" aria-label="Month" style={styles.columns}>
        {months.map(({ month, collectionsMinor, paymentsMinor }, index) => (
          <Pressable
            key={month}
            role="radio"
            aria-checked={index === selectedIndex}
            aria-label={`${formatMonth(month)}: collections ${formatMoney(collectionsMinor, company)}, payments ${formatMoney(paymentsMinor, company)}`}
            onPress={() => onSelect(index)}
            style={({ pressed }) => [
              styles.column,
              (pressed || index === selectedIndex) && styles.selectedColumn,
            ]}
          >
            <Text
              variant="caption"
              color={index === selectedIndex ? 'text' : 'textTertiary'}
              allowFontScaling={false}
            >
              {formatDateParts(`${month}-01`, { month: 'narrow' })}
            </Text>
          </Pressable>
        ))}
      </View>
      <View aria-hidden style={styles.chart}>
        <BarChart
          data={bars}
          width={plotWidth}
          height={PLOT_HEIGHT}
          barWidth={barWidth}
          barBorderTopLeftRadius={3}
          barBorderTopRightRadius={3}
          initialSpacing={columnGap / 2}
          endSpacing={0}
          maxValue={maxValue}
          noOfSections={2}
          yAxisLabelTexts={[0, maxValue / 2, maxValue].map(formatAxisLabel)}
          yAxisLabelWidth={AXIS_WIDTH}
          yAxisTextStyle={styles.axisLabel}
          yAxisThickness={0}
          xAxisColor={colors.border}
          rulesType="solid"
          rulesColor={colors.divider}
          allowFontScaling={false}
          disablePress
          disableScroll
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  columns: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: AXIS_WIDTH,
    flexDirection: 'row',
  },
  column: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.xs,
    borderRadius: 6,
  },
  selectedColumn: { backgroundColor: colors.inset },
  chart: { pointerEvents: 'none' },
  axisLabel: { fontFamily: fonts.regular, fontSize: 11, color: colors.textTertiary },
}));
