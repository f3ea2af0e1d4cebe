import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MenuRow } from '../../../components/lists/MenuRow';

export function DeleteAccountRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <MenuRow
      title="Delete account"
      icon="person-remove-outline"
      tone="error"
      onPress={() => navigation.navigate('DeleteAccount')}
    />
  );
}
