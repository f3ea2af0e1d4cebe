import {
  useCreateFormTemplateMutation,
  useDiscardFormTemplateDraftMutation,
  usePublishFormTemplateMutation,
  useRetireFormTemplateMutation,
  useUpdateFormTemplateMutation,
  type CreateFormTemplateInput,
  type FormTemplate,
  type UpdateFormTemplateInput,
} from '../../../state/api/generated/endpoints';
import { useAppDispatch } from '../../../state/hooks';
import { formTemplateSet } from '../../../state/workingSet/formTemplates';

interface TemplateWrites {
  createTemplate(input: Omit<CreateFormTemplateInput, 'id'>): Promise<FormTemplate>;
  updateTemplate(input: UpdateFormTemplateInput): Promise<FormTemplate>;
  publishTemplate(): Promise<FormTemplate>;
  retireTemplate(): Promise<FormTemplate>;
  discardDraft(): Promise<void>;
}

/** The admin's writes to one template. Each puts its result in the working set. */
export function useTemplateWrites(id: string): TemplateWrites {
  const dispatch = useAppDispatch();
  const [sendCreate] = useCreateFormTemplateMutation();
  const [sendUpdate] = useUpdateFormTemplateMutation();
  const [sendPublish] = usePublishFormTemplateMutation();
  const [sendRetire] = useRetireFormTemplateMutation();
  const [sendDiscard] = useDiscardFormTemplateDraftMutation();

  async function storeResult(request: { unwrap(): Promise<FormTemplate> }) {
    const template = await request.unwrap();
    dispatch(formTemplateSet.receive([template]));
    return template;
  }

  return {
    createTemplate: input => storeResult(sendCreate({ createFormTemplateInput: { id, ...input } })),
    updateTemplate: input => storeResult(sendUpdate({ id, updateFormTemplateInput: input })),
    publishTemplate: () => storeResult(sendPublish({ id })),
    retireTemplate: () => storeResult(sendRetire({ id })),
    async discardDraft() {
      await sendDiscard({ id }).unwrap();
      await dispatch(formTemplateSet.refresh());
    },
  };
}
