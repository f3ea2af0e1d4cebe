import { useState, type ReactElement } from 'react';
import { SyncBadge } from '../../components/feedback/SyncBadge';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { Avatar } from '../../components/ui/Avatar';
import { Notice } from '../../components/ui/Notice';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useCurrentMember } from '../../state/session/sessionContext';
import { useMemberNames } from '../../state/workingSet/members';
import type { ScreenProps } from '../../types/navigation';
import { formatFullTimestamp } from '../../utils/dates';
import { defineSubmissionExport } from '../exports/exportDefinitions';
import { ExportSheet } from '../exports/ExportSheet';
import { getAnswer } from './answers';
import { AnswerRow } from './components/AnswerRow';
import { useSubmissionDetail } from './hooks/useSubmissionDetail';

export function FormSubmissionScreen({
  navigation,
  route,
}: ScreenProps<'FormSubmission'>): ReactElement {
  const { company } = useCurrentMember();
  const getMemberName = useMemberNames();
  const { state, submission } = useSubmissionDetail(route.params.submissionId);
  const [isExporting, setIsExporting] = useState(false);
  if (!submission) {
    return <MissingRecordScreen title="Submission" state={state} />;
  }
  const { templateName, templateVersion, fields, syncStatus } = submission;
  const memberName = getMemberName(submission.submittedBy);
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={templateName}
          subtitle={`Submission · version ${templateVersion}`}
          actions={[
            !syncStatus && {
              icon: 'share-outline',
              label: 'Share submission',
              onPress: () => setIsExporting(true),
            },
          ]}
        />
      }
    >
      <ScreenScrollView onRefresh={state.refresh}>
        {syncStatus === 'rejected' && (
          <Notice
            tone="error"
            icon="alert-circle"
            message="This submission hasn’t been sent."
            action={{ label: 'Review', onPress: () => navigation.navigate('Sync') }}
          />
        )}
        <RowGroup>
          <ListRow
            title={memberName}
            detail={formatFullTimestamp(submission.at, company.timeZone)}
            leading={<Avatar name={memberName} />}
            trailing={syncStatus && <SyncBadge status={syncStatus} />}
          />
        </RowGroup>
        <SectionTitle title="Answers" />
        <RowGroup>
          {fields.map(field => (
            <AnswerRow key={field.key} field={field} answer={getAnswer(submission, field)} />
          ))}
        </RowGroup>
      </ScreenScrollView>
      {isExporting && (
        <ExportSheet
          definition={defineSubmissionExport(submission)}
          onClose={() => setIsExporting(false)}
        />
      )}
    </ScreenLayout>
  );
}
