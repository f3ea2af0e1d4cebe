import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionSheet } from '../../../components/modals/ActionSheet';
import { useAppSelector } from '../../../state/hooks';
import { selectActiveMembers } from '../../../state/workingSet/members';

export function SoleAdminSheet({ onClose }: { onClose(): void }): ReactElement {
  const navigation = useNavigation();
  const hasOtherMembers = useAppSelector(selectActiveMembers).length > 1;
  return (
    <ActionSheet
      title="You’re the only admin"
      subtitle="A company always needs one, so you can’t leave yet."
      onClose={onClose}
      actions={[
        hasOtherMembers && {
          title: 'Transfer admin',
          detail: 'Choose the member who takes over',
          icon: 'swap-horizontal-outline',
          onPress: () => navigation.navigate('Members'),
        },
        {
          title: 'Delete the company',
          icon: 'trash-outline',
          tone: 'error',
          onPress: () => navigation.navigate('DeleteCompany'),
        },
      ]}
    />
  );
}
