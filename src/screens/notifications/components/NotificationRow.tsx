import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '../../../components/lists/ListRow';
import { Icon } from '../../../components/ui/Icon';
import { IconDisc } from '../../../components/ui/IconDisc';
import { Text } from '../../../components/ui/Text';
import type { Notification } from '../../../state/api/generated/endpoints';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { useMemberNames } from '../../../state/workingSet/members';
import { formatShortDate, formatShortTimestamp, getDateInTimeZone } from '../../../utils/dates';
import { formatPeriod } from '../../leave/leaveLabels';
import { NOTIFICATION_KINDS } from '../notificationKinds';

function formatDateInterval(interval: string, today: string): string {
  const [start = '', end = start] = interval.split('/');
  return formatPeriod({ start, end }, today);
}

export function NotificationRow({ notification }: { notification: Notification }): ReactElement {
  const { navigate } = useNavigation();
  const { company, today } = useCurrentMember();
  const getMemberName = useMemberNames();
  const { type, recordId, title, actorId, isRead, at } = notification;
  const { recordType, icon, tone, describe } = NOTIFICATION_KINDS[type];
  const date = getDateInTimeZone(new Date(at), company.timeZone);
  const openersByRecordType = {
    task: () => navigate('Task', { taskId: recordId }),
    leave: () => navigate('LeaveRequest', { requestId: recordId }),
    item: () => navigate('StockItem', { itemId: recordId }),
    document: () => navigate('Document', { documentId: recordId }),
  };

  return (
    <ListRow
      title={recordType === 'leave' ? formatDateInterval(title, today) : title}
      detail={describe(
        actorId ? getMemberName(actorId, 'first') : '',
        date === today ? 'today' : formatShortDate(date, today),
      )}
      leading={<IconDisc icon={icon} tone={tone} />}
      trailing={
        <>
          <Text variant="detail" color="textTertiary">
            {formatShortTimestamp(at, company.timeZone)}
          </Text>
          {!isRead && <Icon name="ellipse" size={10} color="primary" />}
        </>
      }
      onPress={openersByRecordType[recordType]}
    />
  );
}
