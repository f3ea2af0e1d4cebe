import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionSheet } from '../../../components/modals/ActionSheet';

interface FinanceMenuProps {
  onExport(): void;
  onClose(): void;
}

export function FinanceMenu({ onExport, onClose }: FinanceMenuProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ActionSheet
      title="Finance"
      actions={[
        {
          title: 'Import accounts',
          detail: 'From an Excel or CSV file',
          icon: 'download-outline',
          onPress: () => navigation.navigate('Import', { kind: 'accounts' }),
        },
        {
          title: 'Export balances',
          detail: 'Every account with its balance',
          icon: 'share-outline',
          onPress: onExport,
        },
      ]}
      onClose={onClose}
    />
  );
}
