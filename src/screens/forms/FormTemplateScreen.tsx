import { useState, type ReactElement } from 'react';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { CardList } from '../../components/lists/CardList';
import { Button } from '../../components/ui/Button';
import type { FormTemplate } from '../../state/api/generated/endpoints';
import { useAppSelector } from '../../state/hooks';
import { useCurrentMember } from '../../state/session/sessionContext';
import { selectHasFormDraft } from '../../state/slices/draftsSlice';
import { formTemplateSet, selectFormTemplate } from '../../state/workingSet/formTemplates';
import { useRecordSetState } from '../../state/workingSet/useRecordSetState';
import type { ScreenProps } from '../../types/navigation';
import { defineSubmissionListExport } from '../exports/exportDefinitions';
import { ExportSheet } from '../exports/ExportSheet';
import { SubmissionRow } from './components/SubmissionRow';
import { TemplateMenu } from './components/TemplateMenu';
import { TemplateStatusNotice } from './components/TemplateStatusNotice';
import { VisibilityCard } from './components/VisibilityCard';
import { describeVersion } from './formLabels';
import { useSubmissionList } from './hooks/useSubmissionList';

function TemplateDetail({
  template,
  navigation,
}: ScreenProps<'FormTemplate'> & { template: FormTemplate }): ReactElement {
  const { isAdmin } = useCurrentMember();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isExporting, setIsExporting] = useState(false);
  const hasAnswers = useAppSelector(state => selectHasFormDraft(state, template.id));
  const { state, sections, empty } = useSubmissionList(template);
  const hasNotice = template.status !== 'published';
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={template.name}
          subtitle={describeVersion(template)}
          actions={[
            {
              icon: 'share-outline',
              label: 'Export submissions',
              onPress: () => setIsExporting(true),
            },
            isAdmin && {
              icon: 'ellipsis-horizontal',
              label: 'Manage form',
              onPress: () => setIsMenuOpen(true),
            },
          ]}
        />
      }
      footer={
        (template.published || hasAnswers) && (
          <Button
            label={hasAnswers ? 'Continue filling in' : 'Fill in form'}
            icon="create-outline"
            onPress={() => navigation.navigate('FormFill', { templateId: template.id })}
          />
        )
      }
    >
      <CardList
        state={state}
        sections={sections}
        getKey={submission => submission.id}
        renderRow={submission => <SubmissionRow submission={submission} template={template} />}
        header={
          (hasNotice || isAdmin) && (
            <>
              {hasNotice && <TemplateStatusNotice template={template} />}
              {isAdmin && <VisibilityCard template={template} />}
            </>
          )
        }
        empty={empty}
      />
      {isAdmin && (
        <TemplateMenu
          template={template}
          isOpen={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {isExporting && (
        <ExportSheet
          definition={defineSubmissionListExport(template, isAdmin)}
          onClose={() => setIsExporting(false)}
        />
      )}
    </ScreenLayout>
  );
}

export function FormTemplateScreen(props: ScreenProps<'FormTemplate'>): ReactElement {
  const { templateId } = props.route.params;
  const template = useAppSelector(state => selectFormTemplate(state, templateId));
  const state = useRecordSetState(formTemplateSet);
  return template ? (
    <TemplateDetail {...props} template={template} />
  ) : (
    <MissingRecordScreen title="Form" state={state} />
  );
}
