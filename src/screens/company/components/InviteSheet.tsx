import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ConnectionNotice } from '../../../components/feedback/ConnectionNotice';
import { presentSuccess } from '../../../components/feedback/toasts';
import { EmailField } from '../../../components/forms/EmailField';
import { SelectField } from '../../../components/forms/SelectField';
import { useRecordId } from '../../../components/forms/useRecordId';
import { useSubmit } from '../../../components/forms/useSubmit';
import { Sheet } from '../../../components/modals/Sheet';
import { useSheet } from '../../../components/modals/useSheet';
import { Button } from '../../../components/ui/Button';
import {
  useCreateInviteMutation,
  type CreateInviteInput,
} from '../../../state/api/generated/endpoints';
import { ROLE_LABELS, ROLE_OPTIONS } from '../roleLabels';

export function InviteSheet({
  onSent,
  onClose,
}: {
  onSent?(): void;
  onClose(): void;
}): ReactElement {
  const sheet = useSheet(onClose);
  const id = useRecordId();
  const [createInvite] = useCreateInviteMutation();
  const form = useForm<Omit<CreateInviteInput, 'id'>>({
    defaultValues: { email: '', role: 'staff' },
  });
  const submit = useSubmit(form, {
    failureTitle: 'Couldn’t send the invitation.',
    async save({ email, role }) {
      await createInvite({ createInviteInput: { id, email: email.trim(), role } }).unwrap();
      presentSuccess('Invitation sent');
      sheet.close(onSent);
    },
  });

  return (
    <Sheet
      controller={sheet}
      title="Invite a member"
      subtitle="They get an e-mail with a code that works for 7 days."
      hasChanges={form.formState.isDirty}
      footer={<Button label="Send invitation" isLoading={submit.isRunning} onPress={submit.run} />}
    >
      <ConnectionNotice subject="Inviting someone" />
      <EmailField
        control={form.control}
        name="email"
        label="E-mail"
        placeholder="name@company.com"
        autoComplete="off"
        autoFocus
      />
      <SelectField
        control={form.control}
        name="role"
        label="Role"
        options={ROLE_OPTIONS}
        hint={ROLE_LABELS[form.watch('role')].description}
      />
    </Sheet>
  );
}
