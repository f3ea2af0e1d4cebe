import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from '../../../components/lists/ListRow';
import { IconDisc } from '../../../components/ui/IconDisc';
import type { QueuedWrite } from '../../../state/offlineQueue/queuedWrite';
import { useSession } from '../../../state/session/sessionContext';
import { formatShortTimestamp, getDeviceTimeZone } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { WRITE_ICONS } from '../writeKinds';

export function WriteSummaryRow({
  write,
  ...props
}: Pick<ListRowProps, 'children'> & { write: QueuedWrite }): ReactElement {
  const timeZone = useSession().membership?.company.timeZone ?? getDeviceTimeZone();
  return (
    <ListRow
      title={write.summary.title}
      detail={joinDetails(write.summary.detail, formatShortTimestamp(write.createdAt, timeZone))}
      leading={
        <IconDisc
          icon={WRITE_ICONS[write.kind]}
          tone={write.status === 'pending' ? 'neutral' : 'error'}
        />
      }
      {...props}
    />
  );
}
