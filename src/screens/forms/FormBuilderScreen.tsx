import { useState, type ReactElement } from 'react';
import { ConnectionNotice } from '../../components/feedback/ConnectionNotice';
import { TextField } from '../../components/forms/TextField';
import { UnsavedChangesGuard } from '../../components/forms/UnsavedChangesGuard';
import { requireText } from '../../components/forms/validators';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { WrappingRow } from '../../components/layout/Stacks';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { FontScaleLimit } from '../../components/ui/Text';
import { LIMITS } from '../../state/api/generated/limits';
import { useIsLargeText } from '../../theme';
import type { ScreenProps } from '../../types/navigation';
import { DiscardDraftButton } from './components/builder/DiscardDraftButton';
import { FieldsEditor } from './components/builder/FieldsEditor';
import { PreviewSheet } from './components/builder/PreviewSheet';
import { useTemplateForm } from './hooks/useTemplateForm';

export function FormBuilderScreen({ navigation, route }: ScreenProps<'FormBuilder'>): ReactElement {
  const isLargeText = useIsLargeText();
  const { form, draftVersion, hasStoredDraft, hasConflict, save, publish, discard } =
    useTemplateForm(route.params, navigation.goBack);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const title = form.watch('name').trim() || 'New form';
  const anyWrite = {
    get isRunning() {
      return save.isRunning || publish.isRunning || discard.isRunning;
    },
  };

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={title}
          subtitle={`Draft of version ${draftVersion}`}
          actions={[
            { icon: 'eye-outline', label: 'Preview', onPress: () => setIsPreviewOpen(true) },
          ]}
        />
      }
      footer={
        <>
          {hasConflict && (
            <FontScaleLimit>
              <Notice
                tone="warning"
                icon="warning-outline"
                message="Someone else changed this form while you were editing. Saving again replaces their changes."
              />
            </FontScaleLimit>
          )}
          <WrappingRow gap="sm">
            <Button
              label="Save draft"
              variant="tinted"
              tone="neutral"
              isFlexible={isLargeText}
              isLoading={save.isRunning}
              isDisabled={publish.isRunning}
              onPress={save.run}
            />
            <Button
              label={`Publish version ${draftVersion}`}
              isFlexible
              isLoading={publish.isRunning}
              isDisabled={save.isRunning}
              onPress={publish.run}
            />
          </WrappingRow>
        </>
      }
    >
      <ScreenScrollView>
        <ConnectionNotice subject="Saving a form" />
        <Card>
          <TextField
            control={form.control}
            name="name"
            label="Form name"
            rules={{ validate: requireText('Enter a name') }}
            maxLength={LIMITS.CreateFormTemplateInput.name.maxLength}
            enterKeyHint="done"
          />
        </Card>
        <FieldsEditor control={form.control} />
        {hasStoredDraft && <DiscardDraftButton version={draftVersion} discard={discard} />}
      </ScreenScrollView>
      {isPreviewOpen && (
        <PreviewSheet
          title={title}
          fields={form.getValues('fields')}
          onClose={() => setIsPreviewOpen(false)}
        />
      )}
      <UnsavedChangesGuard hasChanges={form.formState.isDirty} submit={anyWrite} />
    </ScreenLayout>
  );
}
