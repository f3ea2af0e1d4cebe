import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ConnectionNotice } from '../../../components/feedback/ConnectionNotice';
import { TextField } from '../../../components/forms/TextField';
import { useSubmit } from '../../../components/forms/useSubmit';
import { Sheet } from '../../../components/modals/Sheet';
import { useSheet } from '../../../components/modals/useSheet';
import { Button } from '../../../components/ui/Button';
import { useVoidFinanceEntryMutation } from '../../../state/api/generated/endpoints';
import { LIMITS } from '../../../state/api/generated/limits';

export function VoidEntrySheet({
  entryId,
  onClose,
}: {
  entryId: string;
  onClose(): void;
}): ReactElement {
  const sheet = useSheet(onClose);
  const [voidEntry] = useVoidFinanceEntryMutation();
  const form = useForm({ defaultValues: { reason: '' } });
  const submit = useSubmit(form, {
    failureTitle: 'Couldn’t void the entry.',
    async save(voidFinanceEntryInput) {
      await voidEntry({ id: entryId, voidFinanceEntryInput }).unwrap();
      sheet.close();
    },
  });
  return (
    <Sheet
      controller={sheet}
      title="Void this entry?"
      subtitle="It stays on the statement, struck through, and no longer counts in the balance. This can’t be undone."
      hasChanges={form.formState.isDirty}
      footer={
        <Button label="Void" tone="error" isLoading={submit.isRunning} onPress={submit.run} />
      }
    >
      <ConnectionNotice subject="Voiding an entry" />
      <TextField
        control={form.control}
        name="reason"
        label="Reason (optional)"
        maxLength={LIMITS.VoidFinanceEntryInput.reason.maxLength}
        enterKeyHint="done"
      />
    </Sheet>
  );
}
