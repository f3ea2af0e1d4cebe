import type { ReactElement } from 'react';
import { useAction } from '../../../components/feedback/useAction';
import { Column, Row, WrappingRow } from '../../../components/layout/Stacks';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { useServices } from '../../../services/services';
import type { CurrentAccountDetail } from '../../../state/api/generated/endpoints';
import { useCurrentMember, type CurrentMember } from '../../../state/session/sessionContext';
import { formatMoney } from '../../../utils/money';
import { usePhoneCall } from '../hooks/usePhoneCall';

function buildReminderText(
  { name, overdueMinor, balanceMinor }: CurrentAccountDetail,
  { user, company }: CurrentMember,
): string {
  const balanceNote =
    balanceMinor > overdueMinor
      ? ` Your full balance is ${formatMoney(balanceMinor, company)}.`
      : '';
  return [
    `Hello ${name},`,
    `This is a friendly reminder that ${formatMoney(overdueMinor, company)} on your account with us is past its due date.${balanceNote}`,
    'Could you let us know when to expect the payment? If it is already on its way, please ignore this message.',
    `Thank you,\n${user.displayName}\n${company.name}`,
  ].join('\n\n');
}

export function OverdueCard({ account }: { account: CurrentAccountDetail }): ReactElement {
  const { sharing } = useServices();
  const member = useCurrentMember();
  const call = usePhoneCall();
  const remind = useAction('Couldn’t share the reminder.', () =>
    sharing.shareText(buildReminderText(account, member)),
  );
  const { phone } = account;
  return (
    <Card gap="md">
      <Row gap="sm">
        <Icon name="time-outline" color="warning" />
        <Column isFlexible>
          <Text
            variant="rowTitle"
            color="warning"
          >{`${formatMoney(account.overdueMinor, member.company)} overdue`}</Text>
        </Column>
      </Row>
      <WrappingRow gap="sm">
        {phone !== null && (
          <Button
            label="Call"
            icon="call-outline"
            variant="tinted"
            tone="neutral"
            isFlexible
            onPress={() => call.run(phone)}
          />
        )}
        <Button
          label="Remind"
          icon="chatbubble-outline"
          variant="tinted"
          tone="neutral"
          isFlexible
          onPress={remind.run}
        />
      </WrappingRow>
    </Card>
  );
}
