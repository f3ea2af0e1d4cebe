import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MenuRow } from '../../../components/lists/MenuRow';
import { SecurityRow } from './SecurityRow';
import { SettingsGroup } from './SettingsGroup';
import { SignOutRow } from './SignOutRow';

export function AccountSection(): ReactElement {
  const navigation = useNavigation();
  return (
    <SettingsGroup title="Account">
      <MenuRow
        title="Profile"
        detail="Name, phone and e-mail"
        icon="person-outline"
        onPress={() => navigation.navigate('Profile')}
      />
      <SecurityRow />
      <SignOutRow />
    </SettingsGroup>
  );
}
