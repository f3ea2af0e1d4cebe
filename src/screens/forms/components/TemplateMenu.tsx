import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useAction } from '../../../components/feedback/useAction';
import { ActionSheet } from '../../../components/modals/ActionSheet';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import type { FormTemplate } from '../../../state/api/generated/endpoints';
import { useTemplateWrites } from '../hooks/useTemplateWrites';

interface TemplateMenuProps {
  template: FormTemplate;
  isOpen: boolean;
  onClose(): void;
}

/** The admin's actions on a template. It stays mounted, because its dialog outlives its sheet. */
export function TemplateMenu({ template, isOpen, onClose }: TemplateMenuProps): ReactElement {
  const navigation = useNavigation();
  const { id: templateId, name, status, version } = template;
  const { publishTemplate, retireTemplate } = useTemplateWrites(templateId);
  const [isConfirming, setIsConfirming] = useState(false);
  const republish = useAction('Couldn’t publish the form.', publishTemplate);
  const retire = useAction('Couldn’t retire the form.', async () => {
    await retireTemplate();
    setIsConfirming(false);
  });
  const hasDraft = status === 'draft';
  const draftWarning = hasDraft ? ` The draft of version ${version} is discarded.` : '';

  return (
    <>
      {isOpen && (
        <ActionSheet
          title={name}
          onClose={onClose}
          actions={[
            {
              title: 'Edit form',
              detail: hasDraft
                ? `Continues the draft of version ${version}`
                : `Starts a draft of version ${version + 1}`,
              icon: 'create-outline',
              onPress: () => navigation.navigate('FormBuilder', { templateId }),
            },
            status === 'retired' && {
              title: 'Publish again',
              detail: `Brings back version ${version}`,
              icon: 'arrow-undo-outline',
              onPress: republish.run,
            },
            !!template.published && {
              title: 'Retire form',
              icon: 'archive-outline',
              tone: 'error',
              onPress: () => setIsConfirming(true),
            },
          ]}
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          icon="archive-outline"
          title={`Retire ${name}?`}
          message={`Your team can no longer start this form. Its submissions stay, and you can publish it again.${draftWarning}`}
          confirmLabel="Retire"
          isLoading={retire.isRunning}
          onConfirm={retire.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
