import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MenuRow } from '../../../components/lists/MenuRow';
import { useCurrentUser } from '../../../state/session/sessionContext';

export function JoinCompanyRow(): ReactElement {
  const navigation = useNavigation();
  const { hasPendingInvite } = useCurrentUser();
  return (
    <MenuRow
      title="Join a company"
      detail="With an invitation code"
      icon="mail-open-outline"
      tone="info"
      badge={hasPendingInvite ? { label: 'Invited', tone: 'primary' } : undefined}
      onPress={() => navigation.navigate('JoinCompany')}
    />
  );
}
