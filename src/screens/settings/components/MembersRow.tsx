import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MenuRow } from '../../../components/lists/MenuRow';

export function MembersRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <MenuRow
      title="Members"
      detail="The team and their roles"
      icon="people-outline"
      tone="secondary"
      onPress={() => navigation.navigate('Members')}
    />
  );
}
