import { useState, type ReactElement } from 'react';
import { MenuRow } from '../../../components/lists/MenuRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import type { LeaveBalance } from '../../../state/api/generated/endpoints';
import { formatDays } from '../leaveLabels';
import { EntitlementSheet } from './EntitlementSheet';

export function EntitlementRow({ balance }: { balance: LeaveBalance }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <RowGroup>
        <MenuRow
          icon="options"
          title="Entitlement"
          detail={balance.hasOwnEntitlement ? 'Set for this member' : 'Company default'}
          value={formatDays(balance.entitledDays)}
          onPress={() => setIsEditing(true)}
        />
      </RowGroup>
      {isEditing && <EntitlementSheet balance={balance} onClose={() => setIsEditing(false)} />}
    </>
  );
}
