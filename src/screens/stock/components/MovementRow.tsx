import type { ReactElement } from 'react';
import { SyncBadge } from '../../../components/feedback/SyncBadge';
import { ListRow } from '../../../components/lists/ListRow';
import { IconDisc } from '../../../components/ui/IconDisc';
import { Text } from '../../../components/ui/Text';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { useMemberNames } from '../../../state/workingSet/members';
import { useIsLargeText } from '../../../theme';
import { formatShortTimestamp } from '../../../utils/dates';
import { formatNumber, formatSignedNumber } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import type { ListedMovement } from '../hooks/useMovementList';
import { MOVEMENT_LABELS } from '../stockLabels';

export function MovementRow({ movement }: { movement: ListedMovement }): ReactElement {
  const isLargeText = useIsLargeText();
  const { company } = useCurrentMember();
  const getMemberName = useMemberNames();
  const { pastTense, icon, tone } = MOVEMENT_LABELS[movement.type];
  const change = Number(movement.quantity) * (movement.type === 'issue' ? -1 : 1);
  const resultingQuantity = formatNumber(movement.resultingQuantity);
  return (
    <ListRow
      title={movement.type === 'adjust' ? `${pastTense} ${resultingQuantity}` : pastTense}
      detail={joinDetails(
        movement.note,
        getMemberName(movement.userId, 'first'),
        formatShortTimestamp(movement.at, company.timeZone),
      )}
      leading={<IconDisc icon={icon} tone={tone} />}
      trailing={
        <>
          <Text variant="rowTitle" color={tone} isTabular numberOfLines={1} adjustsFontSizeToFit>
            {formatSignedNumber(change)}
          </Text>
          {movement.syncStatus ? (
            <SyncBadge status={movement.syncStatus} />
          ) : (
            <Text variant="detail" color="textTertiary" isTabular>
              {isLargeText ? `${resultingQuantity} in stock` : resultingQuantity}
            </Text>
          )}
        </>
      }
    />
  );
}
