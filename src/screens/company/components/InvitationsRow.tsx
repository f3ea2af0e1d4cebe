import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MenuRow } from '../../../components/lists/MenuRow';

export function InvitationsRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <MenuRow
      title="Invitations"
      detail="See who’s been invited"
      icon="paper-plane-outline"
      tone="info"
      onPress={() => navigation.navigate('Invites')}
    />
  );
}
