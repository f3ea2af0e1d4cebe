import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Sheet } from '../../../../components/modals/Sheet';
import { useSheet } from '../../../../components/modals/useSheet';
import { Button } from '../../../../components/ui/Button';
import { Notice } from '../../../../components/ui/Notice';
import type { FormField } from '../../../../state/api/generated/endpoints';
import { getBlankInput, type FillFormValues } from '../../answerInputs';
import { AnswerField } from '../fill/AnswerField';

interface PreviewSheetProps {
  title: string;
  fields: FormField[];
  onClose(): void;
}

export function PreviewSheet({ title, fields, onClose }: PreviewSheetProps): ReactElement {
  const sheet = useSheet(onClose);
  const { control } = useForm<FillFormValues>({
    defaultValues: { inputs: fields.map(getBlankInput) },
  });
  return (
    <Sheet
      controller={sheet}
      title={title}
      subtitle="What your team will see. Nothing here is saved."
      footer={<Button label="Back to editing" variant="tinted" onPress={() => sheet.close()} />}
    >
      {fields.length === 0 && <Notice message="Add a field to see it here." />}
      {fields.map((field, index) => (
        <AnswerField key={field.key} control={control} field={field} index={index} isPreview />
      ))}
    </Sheet>
  );
}
