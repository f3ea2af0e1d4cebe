import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MenuRow } from '../../../components/lists/MenuRow';
import { useCurrentMember } from '../../../state/session/sessionContext';
import { joinDetails } from '../../../utils/text';
import { InvitationsRow } from '../../company/components/InvitationsRow';
import { CompanyExportRow } from '../../exports/components/CompanyExportRow';
import { MembersRow } from './MembersRow';
import { SettingsGroup } from './SettingsGroup';

export function CompanySection(): ReactElement {
  const navigation = useNavigation();
  const { company, isAdmin } = useCurrentMember();
  return (
    <SettingsGroup title="Company">
      {isAdmin && (
        <MenuRow
          title="Company details"
          detail={joinDetails(company.name, company.currency)}
          icon="business-outline"
          onPress={() => navigation.navigate('EditCompany')}
        />
      )}
      <MembersRow />
      {isAdmin && <InvitationsRow />}
      {isAdmin && <CompanyExportRow />}
    </SettingsGroup>
  );
}
