import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { useState, type ReactElement } from 'react';
import { ConnectionNotice } from '../../components/feedback/ConnectionNotice';
import { FormScreen } from '../../components/forms/FormScreen';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import {
  useGetDocumentQuery,
  useUpdateDocumentMutation,
  type ArchiveDocument,
} from '../../state/api/generated/endpoints';
import { getQueryState } from '../../state/api/loadState';
import type { ScreenProps } from '../../types/navigation';
import { pickChanges } from '../../utils/pickChanges';
import { DocumentFields } from './components/DocumentFields';
import { useDocumentForm } from './hooks/useDocumentForm';

function EditDocumentForm({ document }: { document: ArchiveDocument }): ReactElement {
  const navigation = useNavigation();
  const [updateDocument] = useUpdateDocumentMutation();
  const [original] = useState(document);
  const { form, submit, knownTags } = useDocumentForm(original, async ({ tags, ...values }) => {
    const updateDocumentInput = {
      ...pickChanges(values, original),
      ...(!isEqual(tags, original.tags) && { tags }),
    };
    await updateDocument({ id: document.id, updateDocumentInput }).unwrap();
    navigation.goBack();
  });
  return (
    <FormScreen
      title="Edit document"
      submitLabel="Save changes"
      submit={submit}
      hasChanges={form.formState.isDirty}
    >
      <ConnectionNotice subject="Editing a document" />
      <DocumentFields form={form} knownTags={knownTags} />
    </FormScreen>
  );
}

export function EditDocumentScreen({ route }: ScreenProps<'EditDocument'>): ReactElement {
  const state = getQueryState(useGetDocumentQuery({ id: route.params.documentId }));
  return state.data ? (
    <EditDocumentForm document={state.data} />
  ) : (
    <MissingRecordScreen title="Edit document" state={state} />
  );
}
