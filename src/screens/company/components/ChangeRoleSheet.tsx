import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ConnectionNotice } from '../../../components/feedback/ConnectionNotice';
import { SelectField } from '../../../components/forms/SelectField';
import { useSubmit } from '../../../components/forms/useSubmit';
import { Sheet } from '../../../components/modals/Sheet';
import { useSheet } from '../../../components/modals/useSheet';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { useUpdateMemberMutation } from '../../../state/api/generated/endpoints';
import { useAppDispatch, useWorkspace } from '../../../state/hooks';
import { memberSet } from '../../../state/workingSet/members';
import { ROLE_LABELS, ROLE_OPTIONS } from '../roleLabels';
import type { MemberModalProps } from './memberModalProps';

export function ChangeRoleSheet({ member, onClose }: MemberModalProps): ReactElement {
  const dispatch = useAppDispatch();
  const { scope, refreshUser } = useWorkspace();
  const sheet = useSheet(onClose);
  const [updateMember] = useUpdateMemberMutation();
  const form = useForm({ defaultValues: { role: member.role } });
  const role = form.watch('role');
  const isCurrentUser = member.userId === scope.userId;
  const submit = useSubmit(form, {
    failureTitle: 'Couldn’t change the role.',
    fieldByCode: { last_admin: 'role' },
    async save(updateMemberInput) {
      const updatedMember = await updateMember({
        userId: member.userId,
        updateMemberInput,
      }).unwrap();
      dispatch(memberSet.receive([updatedMember]));
      if (isCurrentUser) {
        await refreshUser();
      }
      sheet.close();
    },
  });

  return (
    <Sheet
      controller={sheet}
      title="Change role"
      subtitle={member.displayName}
      footer={<Button label="Save role" isLoading={submit.isRunning} onPress={submit.run} />}
    >
      <ConnectionNotice subject="Changing a role" />
      <SelectField
        control={form.control}
        name="role"
        label="Role"
        options={ROLE_OPTIONS}
        hint={ROLE_LABELS[role].description}
      />
      {member.role === 'admin' && role !== 'admin' && (
        <Notice
          tone="warning"
          icon="warning"
          message={
            isCurrentUser
              ? 'Your open invitations are revoked, and only another admin can make you admin again.'
              : 'Open invitations that they sent are revoked.'
          }
        />
      )}
    </Sheet>
  );
}
