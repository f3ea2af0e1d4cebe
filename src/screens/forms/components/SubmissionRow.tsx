import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SyncBadge } from '../../../components/feedback/SyncBadge';
import { ListRow } from '../../../components/lists/ListRow';
import { Avatar } from '../../../components/ui/Avatar';
import { Badge } from '../../../components/ui/Badge';
import type { FormTemplate } from '../../../state/api/generated/endpoints';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { useMemberNames } from '../../../state/workingSet/members';
import { formatShortTimestamp } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { findSummaryAnswer } from '../answers';
import type { LocalSubmission } from '../queuedSubmissions';

export function SubmissionRow({
  submission,
  template,
}: {
  submission: LocalSubmission;
  template: FormTemplate;
}): ReactElement {
  const navigation = useNavigation();
  const { company } = useCurrentMember();
  const memberName = useMemberNames()(submission.submittedBy);
  // A field keeps its key from version to version.
  const summary = findSummaryAnswer((template.published ?? template).fields, submission.values);
  return (
    <ListRow
      title={summary ?? memberName}
      detail={joinDetails(
        summary && memberName,
        formatShortTimestamp(submission.at, company.timeZone),
      )}
      leading={<Avatar name={memberName} />}
      trailing={
        submission.syncStatus ? (
          <SyncBadge status={submission.syncStatus} />
        ) : (
          <Badge label={`v${submission.templateVersion}`} />
        )
      }
      onPress={() => navigation.navigate('FormSubmission', { submissionId: submission.id })}
    />
  );
}
