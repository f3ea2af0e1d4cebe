import { useState, type ReactElement } from 'react';
import { UnsavedChangesGuard } from '../../components/forms/UnsavedChangesGuard';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { ConfirmDialog } from '../../components/modals/ConfirmDialog';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useAppSelector } from '../../state/hooks';
import { useRejectedWrite } from '../../state/offlineQueue/useRejectedWrite';
import { selectFormDraft, selectHasFormDraft } from '../../state/slices/draftsSlice';
import { formTemplateSet, selectFormTemplate } from '../../state/workingSet/formTemplates';
import { useRecordSetState } from '../../state/workingSet/useRecordSetState';
import type { ScreenProps } from '../../types/navigation';
import { joinDetails } from '../../utils/text';
import { getBlankInput } from './answerInputs';
import { AnswerFieldList } from './components/fill/AnswerFieldList';
import { useFillForm, type FillFormOptions } from './hooks/useFillForm';

function FillForm({
  onSubmitted,
  ...options
}: FillFormOptions & { onSubmitted(): void }): ReactElement {
  const { templateId, version, rejectedWrite } = options;
  const { form, submit, isDraftOutdated } = useFillForm(options, onSubmitted);
  const hasDraft = useAppSelector(state => !rejectedWrite && selectHasFormDraft(state, templateId));
  const [isConfirming, setIsConfirming] = useState(false);
  const { isDirty } = form.formState;

  function clearAnswers() {
    form.reset({ inputs: version.fields.map(getBlankInput) });
    setIsConfirming(false);
  }

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          variant="form"
          title={version.name}
          subtitle={joinDetails(`Version ${version.version}`, hasDraft && 'draft saved')}
          actions={[
            hasDraft && {
              icon: 'trash-outline',
              label: 'Clear answers',
              onPress: () => setIsConfirming(true),
            },
          ]}
        />
      }
      footer={<Button label="Submit" isLoading={submit.isRunning} onPress={submit.run} />}
    >
      <ScreenScrollView>
        <AnswerFieldList form={form} fields={version.fields}>
          {isDraftOutdated && (
            <Notice message="This form has changed since you started. Check your answers." />
          )}
        </AnswerFieldList>
      </ScreenScrollView>
      {isConfirming && (
        <ConfirmDialog
          title="Clear your answers?"
          message="What you entered and the photos you added are removed."
          confirmLabel="Clear"
          onConfirm={clearAnswers}
          onCancel={() => setIsConfirming(false)}
        />
      )}
      <UnsavedChangesGuard hasChanges={!!rejectedWrite && isDirty} submit={submit} />
    </ScreenLayout>
  );
}

export function FormFillScreen({ navigation, route }: ScreenProps<'FormFill'>): ReactElement {
  const { templateId, rejectedWriteId } = route.params;
  const loadState = useRecordSetState(formTemplateSet);
  const rejectedWrite = useRejectedWrite(rejectedWriteId, ['createFormSubmission']);
  // A draft can still be finished after its template was retired.
  const currentVersion = useAppSelector(
    state =>
      rejectedWrite?.payload.version ??
      selectFormTemplate(state, templateId)?.published ??
      selectFormDraft(state, templateId)?.version,
  );
  // The open form keeps its fields when its version is replaced or retired.
  const [version, setVersion] = useState(currentVersion);
  if (!version && currentVersion) {
    setVersion(currentVersion);
  }
  return version ? (
    <FillForm
      templateId={templateId}
      version={version}
      rejectedWrite={rejectedWrite}
      onSubmitted={navigation.goBack}
    />
  ) : (
    <MissingRecordScreen title="Form" state={loadState} />
  );
}
