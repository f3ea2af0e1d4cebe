import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { presentFailure } from '../../../components/feedback/toasts';
import { SwitchField } from '../../../components/forms/SwitchField';
import { Card } from '../../../components/ui/Card';
import type { FormTemplate } from '../../../state/api/generated/endpoints';
import { useTemplateWrites } from '../hooks/useTemplateWrites';

/** The switch saves at once, and returns to the stored value if that fails. */
export function VisibilityCard({ template }: { template: FormTemplate }): ReactElement {
  const { updateTemplate } = useTemplateWrites(template.id);
  const form = useForm({ values: { isOn: template.everyoneSeesSubmissions } });

  async function saveVisibility(everyoneSeesSubmissions: boolean) {
    try {
      await updateTemplate({ everyoneSeesSubmissions });
    } catch (error) {
      form.reset();
      presentFailure('Couldn’t change who sees submissions.', error, () =>
        saveVisibility(everyoneSeesSubmissions),
      );
    }
  }

  return (
    <Card>
      <SwitchField
        control={form.control}
        name="isOn"
        rules={{ onChange: () => saveVisibility(form.getValues('isOn')) }}
        label="Everyone can see submissions"
        hint={
          form.watch('isOn')
            ? 'On: all members see them, earlier ones too.'
            : 'Off: members see only their own.'
        }
      />
    </Card>
  );
}
