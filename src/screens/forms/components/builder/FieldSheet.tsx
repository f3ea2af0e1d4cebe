import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { SelectField } from '../../../../components/forms/SelectField';
import { SwitchField } from '../../../../components/forms/SwitchField';
import { TextField } from '../../../../components/forms/TextField';
import { requireText } from '../../../../components/forms/validators';
import { WrappingRow } from '../../../../components/layout/Stacks';
import { ConfirmDialog } from '../../../../components/modals/ConfirmDialog';
import { Sheet } from '../../../../components/modals/Sheet';
import { useSheet } from '../../../../components/modals/useSheet';
import { Button } from '../../../../components/ui/Button';
import type { FormField } from '../../../../state/api/generated/endpoints';
import { LIMITS } from '../../../../state/api/generated/limits';
import { FIELD_TYPE_LABELS } from '../../formLabels';
import { OptionsEditor, type FieldFormValues } from './OptionsEditor';

interface FieldSheetProps {
  field: FormField;
  /** The form's fields. A new `field` is not among them. */
  fields: FormField[];
  onSave(field: FormField, index: number): void;
  onDelete(): void;
  onClose(): void;
}

export function FieldSheet({
  field,
  fields,
  onSave,
  onDelete,
  onClose,
}: FieldSheetProps): ReactElement {
  const sheet = useSheet(onClose);
  const [isConfirming, setIsConfirming] = useState(false);
  const [initialIndex] = useState(() => fields.findIndex(({ key }) => key === field.key));
  const isNew = initialIndex === -1;
  const isChoice = field.type === 'choice';
  const { control, formState, handleSubmit } = useForm<FieldFormValues>({
    defaultValues: {
      label: field.label,
      required: field.required ?? false,
      options: (field.options ?? ['', '']).map(text => ({ text })),
      index: isNew ? fields.length : initialIndex,
    },
  });
  const positions = [
    'First',
    ...fields.filter(({ key }) => key !== field.key).map(({ label }) => `After ${label}`),
  ];

  const saveField = handleSubmit(({ label, required, options, index }) => {
    const texts = options.map(({ text }) => text.trim()).filter(Boolean);
    onSave({ ...field, label: label.trim(), required, ...(isChoice && { options: texts }) }, index);
    sheet.close();
  });

  function deleteField() {
    setIsConfirming(false);
    onDelete();
    sheet.close();
  }

  return (
    <Sheet
      controller={sheet}
      title={`${FIELD_TYPE_LABELS[field.type].label} field`}
      hasChanges={formState.isDirty}
      footer={
        <WrappingRow gap="sm">
          {!isNew && (
            <Button
              label="Delete"
              variant="tinted"
              tone="error"
              onPress={() => setIsConfirming(true)}
            />
          )}
          <Button label={isNew ? 'Add field' : 'Save field'} isFlexible onPress={saveField} />
        </WrappingRow>
      }
    >
      <TextField
        control={control}
        name="label"
        label="Label"
        rules={{ validate: requireText('Enter a label') }}
        maxLength={LIMITS.FormField.label.maxLength}
        autoFocus={isNew}
        enterKeyHint="done"
      />
      {isChoice && <OptionsEditor control={control} />}
      <SwitchField
        control={control}
        name="required"
        label="Required"
        hint={`It must be ${field.type === 'checkbox' ? 'ticked' : 'filled in'} before submitting.`}
      />
      {positions.length > 1 && (
        <SelectField
          control={control}
          name="index"
          label="Position"
          options={positions.map((label, index) => ({ label, value: index }))}
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          title={`Delete ${field.label}?`}
          message="It leaves this draft. Earlier submissions keep their answers."
          confirmLabel="Delete field"
          onConfirm={deleteField}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Sheet>
  );
}
