import type { ReactElement } from 'react';
import { DateField } from '../../../components/forms/DateField';
import { SwitchField } from '../../../components/forms/SwitchField';
import { TextField } from '../../../components/forms/TextField';
import { requireText } from '../../../components/forms/validators';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { LIMITS } from '../../../state/api/generated/limits';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { EXPIRY_NOTICE_DAYS } from '../documentLabels';
import type { DocumentForm } from '../hooks/useDocumentForm';
import { FolderField } from './FolderField';
import { TagsField } from './TagsField';

interface DocumentFieldsProps extends Pick<DocumentForm, 'form' | 'knownTags'> {
  isAlwaysRestricted?: boolean;
}

export function DocumentFields({
  form,
  knownTags,
  isAlwaysRestricted,
}: DocumentFieldsProps): ReactElement {
  const { canSeeFinance } = useCurrentMember();
  const { control } = form;
  return (
    <>
      <Card gap="md">
        <TextField
          control={control}
          name="title"
          label="Title"
          rules={{ validate: requireText('Enter a title') }}
          maxLength={LIMITS.CreateDocumentInput.title.maxLength}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('folder')}
        />
        <FolderField form={form} />
        <TagsField form={form} knownTags={knownTags} />
      </Card>
      <Card>
        <DateField
          control={control}
          name="expiryDate"
          label="Expiry date (optional)"
          placeholder="Doesn’t expire"
          hint={`A reminder comes ${EXPIRY_NOTICE_DAYS} days before.`}
          isClearable
        />
        {isAlwaysRestricted && (
          <Notice
            icon="lock-closed"
            message="Added to a finance entry, so only admins and finance can see it."
          />
        )}
        {canSeeFinance && !isAlwaysRestricted && (
          <SwitchField
            control={control}
            name="restricted"
            label="Restricted"
            hint="Only admins and finance can see it."
          />
        )}
      </Card>
    </>
  );
}
