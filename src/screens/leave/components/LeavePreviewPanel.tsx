import type { ReactElement } from 'react';
import { Column, WrappingRow } from '../../../components/layout/Stacks';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import type { LeavePreview, LeaveType } from '../../../state/api/generated/endpoints';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { type ColorName, createStyles, radii, spacing, useFlexibleStyle } from '../../../theme';
import { formatCount } from '../../../utils/text';
import type { LeaveForm } from '../hooks/useLeaveForm';
import { describeRemainingDays, formatLeaveYear } from '../leaveLabels';

function describeProblem({ days, hasOverlap, years }: LeavePreview): string | undefined {
  if (days === 0) {
    return 'Choose at least one working day.';
  }
  if (hasOverlap) {
    return 'Other leave is already booked in these dates.';
  }
  return years.some(year => year.days > year.remainingDays)
    ? 'That’s more annual leave than is left.'
    : undefined;
}

function PreviewLine({
  label,
  value,
  color,
}: {
  label: string;
  value: string;
  color?: ColorName;
}): ReactElement {
  const flexibleStyle = useFlexibleStyle();
  return (
    <WrappingRow accessible rowGap={0}>
      <Column style={flexibleStyle}>
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
      </Column>
      <Text variant="rowTitle" color={color}>
        {value}
      </Text>
    </WrappingRow>
  );
}

/** The days that the form's period takes and what it leaves, as the server counts them. */
export function LeavePreviewPanel({
  preview,
  type,
}: Required<Pick<LeaveForm, 'preview'>> & { type: LeaveType }): ReactElement {
  const styles = useStyles();
  const { company } = useCurrentMember();
  const { data } = preview;
  if (!data && preview.failure) {
    return (
      <Notice
        tone="neutral"
        message="Couldn’t count the days."
        action={{ label: 'Try again', onPress: preview.refresh }}
      />
    );
  }

  const problem = data && describeProblem(data);
  return (
    <Column gap="sm" aria-live="polite" style={styles.panel}>
      <PreviewLine
        label="This takes"
        value={data ? formatCount(data.days, 'working day') : 'Counting…'}
      />
      {type !== 'annual' && <PreviewLine label="Annual leave" value="Unchanged" />}
      {type === 'annual' && !data && <PreviewLine label="After this" value="–" />}
      {data?.years.map(({ year, days, remainingDays }) => (
        <PreviewLine
          key={year}
          label={`After this, in ${formatLeaveYear(year, company)}`}
          value={describeRemainingDays(remainingDays - days)}
          color={days > remainingDays ? 'error' : 'primary'}
        />
      ))}
      {!!data?.holidays.length && (
        <Text variant="detail" color="textSecondary">
          Not counted: {data.holidays.map(holiday => holiday.name).join(', ')}
        </Text>
      )}
      {!!problem && (
        <Text variant="detail" weight="medium" color="error">
          {problem}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyles(colors => ({
  panel: { padding: spacing.md, borderRadius: radii.input, backgroundColor: colors.inset },
}));
