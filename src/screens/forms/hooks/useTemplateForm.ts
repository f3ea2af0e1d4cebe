import { useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { presentSuccess } from '../../../components/feedback/toasts';
import { useAction, type Action } from '../../../components/feedback/useAction';
import { useRecordId } from '../../../components/forms/useRecordId';
import { useSubmit } from '../../../components/forms/useSubmit';
import { convertToFailure } from '../../../state/api/failure';
import type { FormTemplate } from '../../../state/api/generated/endpoints';
import { useAppSelector } from '../../../state/hooks';
import { selectFormTemplate } from '../../../state/workingSet/formTemplates';
import type { FormRoutes } from '../../../types/routes/forms';
import { STARTER_TEMPLATES } from '../starterTemplates';
import { useTemplateWrites } from './useTemplateWrites';

export type TemplateFormValues = Pick<FormTemplate, 'name' | 'fields'>;

interface TemplateForm {
  form: UseFormReturn<TemplateFormValues>;
  draftVersion: number;
  hasStoredDraft: boolean;
  /** Whether a save met another admin's changes. The next save replaces them. */
  hasConflict: boolean;
  save: Action<[]>;
  publish: Action<[]>;
  discard: Action<[]>;
}

export function useTemplateForm(
  params: FormRoutes['FormBuilder'],
  onDone: () => void,
): TemplateForm {
  const newId = useRecordId();
  const id = params?.templateId ?? newId;
  const writes = useTemplateWrites(id);
  const template = useAppSelector(state => selectFormTemplate(state, id));
  const expectedRevision = useRef(template?.revision);
  const [hasConflict, setHasConflict] = useState(false);
  const source = template ?? STARTER_TEMPLATES.find(({ name }) => name === params?.starterName);
  const form = useForm<TemplateFormValues>({
    defaultValues: { name: source?.name ?? '', fields: source?.fields ?? [] },
  });

  /** Resolves with undefined after a conflict. */
  async function saveDraft(values: TemplateFormValues) {
    try {
      const savedTemplate = template
        ? await writes.updateTemplate({ ...values, expectedRevision: expectedRevision.current })
        : await writes.createTemplate(values);
      expectedRevision.current = savedTemplate.revision;
      return savedTemplate;
    } catch (error) {
      if (convertToFailure(error).code !== 'template_version_conflict') {
        throw error;
      }
      expectedRevision.current = undefined;
      setHasConflict(true);
    }
  }

  const save = useSubmit(form, {
    failureTitle: 'Couldn’t save the draft.',
    async save(values) {
      if (await saveDraft(values)) {
        onDone();
      }
    },
  });

  const publish = useSubmit(form, {
    failureTitle: 'Couldn’t publish the form.',
    async save(values) {
      if (values.fields.length === 0) {
        form.setError('fields', { message: 'Add at least one field' });
        return;
      }
      const savedTemplate = await saveDraft(values);
      if (!savedTemplate) {
        return;
      }
      // The server keeps no draft that equals the published version.
      if (savedTemplate.status !== 'published') {
        await writes.publishTemplate();
      }
      presentSuccess(`Version ${savedTemplate.version} published`);
      onDone();
    },
  });

  const discard = useAction('Couldn’t discard the draft.', async () => {
    await writes.discardDraft();
    onDone();
  });

  const hasStoredDraft = template?.status === 'draft';
  const draftVersion = (template?.version ?? 0) + (hasStoredDraft ? 0 : 1);
  return { form, draftVersion, hasStoredDraft, hasConflict, save, publish, discard };
}
