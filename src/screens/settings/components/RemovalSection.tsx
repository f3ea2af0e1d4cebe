import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { MenuRow } from '../../../components/lists/MenuRow';
import { useAppSelector } from '../../../state/hooks';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { selectActiveMembers } from '../../../state/workingSet/members';
import { DeleteAccountRow } from './DeleteAccountRow';
import { LeaveCompanyDialog } from './LeaveCompanyDialog';
import { SettingsGroup } from './SettingsGroup';
import { SoleAdminSheet } from './SoleAdminSheet';

export function RemovalSection(): ReactElement {
  const navigation = useNavigation();
  const { isAdmin } = useCurrentMember();
  const admins = useAppSelector(selectActiveMembers).filter(member => member.role === 'admin');
  const [isLeaving, setIsLeaving] = useState(false);
  const LeaveModal = isAdmin && admins.length === 1 ? SoleAdminSheet : LeaveCompanyDialog;
  return (
    <>
      <SettingsGroup title="Leave or delete">
        <MenuRow
          title="Leave company"
          icon="exit-outline"
          tone="error"
          onPress={() => setIsLeaving(true)}
        />
        {isAdmin && (
          <MenuRow
            title="Delete company"
            icon="trash-outline"
            tone="error"
            onPress={() => navigation.navigate('DeleteCompany')}
          />
        )}
        <DeleteAccountRow />
      </SettingsGroup>
      {isLeaving && <LeaveModal onClose={() => setIsLeaving(false)} />}
    </>
  );
}
