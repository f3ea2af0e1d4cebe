import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MenuRow } from '../../../components/lists/MenuRow';

export function SecurityRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <MenuRow
      title="Security"
      detail="Passkeys and password"
      icon="finger-print-outline"
      tone="secondary"
      onPress={() => navigation.navigate('Security')}
    />
  );
}
