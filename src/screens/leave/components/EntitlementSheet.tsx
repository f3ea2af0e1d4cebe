import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ConnectionNotice } from '../../../components/feedback/ConnectionNotice';
import { useAction } from '../../../components/feedback/useAction';
import { TextField } from '../../../components/forms/TextField';
import { useSubmit } from '../../../components/forms/useSubmit';
import { requireDecimal } from '../../../components/forms/validators';
import { Sheet } from '../../../components/modals/Sheet';
import { useSheet } from '../../../components/modals/useSheet';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import {
  useSetLeaveEntitlementMutation,
  type LeaveBalance,
} from '../../../state/api/generated/endpoints';
import { LIMITS } from '../../../state/api/generated/limits';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { useMemberNames } from '../../../state/workingSet/members';
import {
  formatDecimalInput,
  getDecimalValue,
  parseDecimalInput,
} from '../../../utils/decimalInput';
import { formatDays, formatLeaveYear } from '../leaveLabels';

const DAYS_VALIDATORS = {
  format: requireDecimal({
    maxDecimals: 1,
    max: LIMITS.SetLeaveEntitlementInput.entitledDays.maximum,
    sign: 'nonNegative',
    requiredMessage: 'Enter the number of days',
  }),
  step: (text: string) =>
    Number(parseDecimalInput(text).value) % 0.5 === 0 || 'Enter whole or half days',
};

export function EntitlementSheet({
  balance,
  onClose,
}: {
  balance: LeaveBalance;
  onClose(): void;
}): ReactElement {
  const { userId, year } = balance;
  const sheet = useSheet(onClose);
  const { company } = useCurrentMember();
  const memberName = useMemberNames()(userId);
  const [setLeaveEntitlement] = useSetLeaveEntitlementMutation();
  const form = useForm({
    defaultValues: { entitledDays: formatDecimalInput(String(balance.entitledDays)) },
  });
  const bookedDays = balance.usedDays + balance.pendingDays;
  const isBelowBooked = Number(parseDecimalInput(form.watch('entitledDays')).value) < bookedDays;

  async function saveEntitlement(entitledDays: number | null) {
    await setLeaveEntitlement({
      userId,
      year,
      setLeaveEntitlementInput: { entitledDays },
    }).unwrap();
    sheet.close();
  }
  const failureTitle = 'Couldn’t save the entitlement.';
  const submit = useSubmit(form, {
    failureTitle,
    save: ({ entitledDays }) => saveEntitlement(Number(getDecimalValue(entitledDays))),
  });
  const reset = useAction(failureTitle, () => saveEntitlement(null));

  return (
    <Sheet
      controller={sheet}
      title={`Entitlement for ${formatLeaveYear(year, company)}`}
      subtitle={memberName}
      hasChanges={form.formState.isDirty}
      footer={
        <>
          <Button label="Save entitlement" isLoading={submit.isRunning} onPress={submit.run} />
          {balance.hasOwnEntitlement && (
            <Button
              label={`Use the default of ${formatDays(balance.defaultDays)}`}
              variant="tinted"
              tone="neutral"
              isLoading={reset.isRunning}
              onPress={reset.run}
            />
          )}
        </>
      }
    >
      <ConnectionNotice subject="Changing an entitlement" />
      <TextField
        control={form.control}
        name="entitledDays"
        label="Entitled days"
        hint="For this leave year only. Include any days carried over."
        rules={{ validate: DAYS_VALIDATORS }}
        size="figure"
        suffix="days"
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
      />
      {isBelowBooked && (
        <Notice
          tone="warning"
          icon="warning"
          message={`That’s less than the ${formatDays(bookedDays)} already used or pending, which will stay booked.`}
        />
      )}
    </Sheet>
  );
}
