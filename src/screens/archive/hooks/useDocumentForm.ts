import { useForm, type UseFormReturn } from 'react-hook-form';
import type { Action } from '../../../components/feedback/useAction';
import { useSubmit } from '../../../components/forms/useSubmit';
import { useListTagsQuery, type UpdateDocumentInput } from '../../../state/api/generated/endpoints';
import { addTags } from '../nameSuggestions';

type DocumentValues = Required<UpdateDocumentInput>;

export interface DocumentForm {
  /** `tagText` is what has been typed but not yet added to `tags`. Saving adds it. */
  form: UseFormReturn<DocumentValues & { tagText: string }>;
  submit: Action<[]>;
  knownTags: string[];
}

export function useDocumentForm(
  {
    title = '',
    folder = '',
    tags = [],
    restricted = false,
    expiryDate = null,
  }: UpdateDocumentInput,
  save: (values: DocumentValues) => Promise<void>,
): DocumentForm {
  const knownTags = useListTagsQuery().data?.items.map(tag => tag.name) ?? [];
  const form: DocumentForm['form'] = useForm({
    defaultValues: { title, folder, tags, tagText: '', restricted, expiryDate },
  });
  const submit = useSubmit(form, {
    failureTitle: 'Couldn’t save the document.',
    save: ({ tagText, ...values }) =>
      save({
        ...values,
        title: values.title.trim(),
        folder: values.folder.trim(),
        tags: addTags(values.tags, tagText, knownTags),
      }),
  });
  return { form, submit, knownTags };
}
