import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { v4 as generateUuid } from 'uuid';
import { FieldError } from '../../../../components/forms/FieldFrame';
import { SortableRows } from '../../../../components/lists/SortableRows';
import { IconDisc } from '../../../../components/ui/IconDisc';
import { Notice } from '../../../../components/ui/Notice';
import { SectionTitle } from '../../../../components/ui/SectionTitle';
import type { FormField } from '../../../../state/api/generated/endpoints';
import { LIMITS } from '../../../../state/api/generated/limits';
import { describeField, FIELD_TYPE_LABELS } from '../../formLabels';
import type { TemplateFormValues } from '../../hooks/useTemplateForm';
import { FieldSheet } from './FieldSheet';
import { FieldTypeGrid } from './FieldTypeGrid';

const MAX_FIELD_COUNT = LIMITS.CreateFormTemplateInput.fields.maxItems;

export function FieldsEditor({ control }: { control: Control<TemplateFormValues> }): ReactElement {
  const {
    field: { value: fields, onChange },
    fieldState,
  } = useController({ control, name: 'fields' });
  const [openField, setOpenField] = useState<FormField>();

  function getOtherFields({ key }: FormField) {
    return fields.filter(field => field.key !== key);
  }

  function putField(field: FormField, index: number) {
    const otherFields = getOtherFields(field);
    onChange([...otherFields.slice(0, index), field, ...otherFields.slice(index)]);
  }

  return (
    <>
      {fields.length > 0 && (
        <>
          <SectionTitle title="Fields" note={`${fields.length} of ${MAX_FIELD_COUNT}`} />
          <SortableRows
            items={fields}
            onMove={putField}
            getRowProps={field => ({
              title: field.label,
              detail: describeField(field),
              leading: <IconDisc {...FIELD_TYPE_LABELS[field.type]} />,
              onPress: () => setOpenField(field),
            })}
          />
        </>
      )}
      <SectionTitle title="Add a field" />
      {fieldState.error?.message !== undefined && <FieldError message={fieldState.error.message} />}
      {fields.length < MAX_FIELD_COUNT ? (
        <FieldTypeGrid onSelect={type => setOpenField({ key: generateUuid(), label: '', type })} />
      ) : (
        <Notice message={`A form can have at most ${MAX_FIELD_COUNT} fields.`} />
      )}
      {openField && (
        <FieldSheet
          field={openField}
          fields={fields}
          onSave={putField}
          onDelete={() => onChange(getOtherFields(openField))}
          onClose={() => setOpenField(undefined)}
        />
      )}
    </>
  );
}
