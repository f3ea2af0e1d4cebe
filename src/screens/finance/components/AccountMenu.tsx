import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionSheet } from '../../../components/modals/ActionSheet';
import type { CurrentAccountDetail } from '../../../state/api/generated/endpoints';
import { usePhoneCall } from '../hooks/usePhoneCall';

interface AccountMenuProps {
  account: CurrentAccountDetail;
  onRemove(): void;
  onClose(): void;
}

export function AccountMenu({ account, onRemove, onClose }: AccountMenuProps): ReactElement {
  const navigation = useNavigation();
  const call = usePhoneCall();
  const { phone, hasEntries, archived } = account;
  return (
    <ActionSheet
      title={account.name}
      actions={[
        {
          title: 'Edit account',
          icon: 'create-outline',
          onPress: () => navigation.navigate('AccountEditor', { accountId: account.id }),
        },
        phone !== null && {
          title: 'Call',
          detail: phone,
          icon: 'call-outline',
          onPress: () => call.run(phone),
        },
        hasEntries &&
          !archived && {
            title: 'Archive account',
            icon: 'archive-outline',
            tone: 'error',
            onPress: onRemove,
          },
        !hasEntries && {
          title: 'Delete account',
          icon: 'trash-outline',
          tone: 'error',
          onPress: onRemove,
        },
      ]}
      onClose={onClose}
    />
  );
}
