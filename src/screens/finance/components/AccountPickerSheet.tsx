import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NO_MATCHES, type StatusViewProps } from '../../../components/feedback/StatusView';
import { CardList } from '../../../components/lists/CardList';
import { Sheet } from '../../../components/modals/Sheet';
import { useSheet } from '../../../components/modals/useSheet';
import { SearchField } from '../../../components/ui/SearchField';
import type { CurrentAccount } from '../../../state/api/generated/endpoints';
import { GUTTER } from '../../../theme';
import { useDebouncedValue } from '../../../utils/useDebouncedValue';
import { useAccountList } from '../hooks/useAccountList';
import { AccountRow } from './AccountRow';

interface AccountPickerSheetProps {
  onSelect(account: CurrentAccount): void;
  onAddAccount(name: string): void;
  onClose(): void;
}

export function AccountPickerSheet({
  onSelect,
  onAddAccount,
  onClose,
}: AccountPickerSheetProps): ReactElement {
  const sheet = useSheet(onClose);
  const [search, setSearch] = useState('');
  const sentSearch = useDebouncedValue(search.trim() || undefined);
  const { items, ...state } = useAccountList({ search: sentSearch });
  const noAccounts: StatusViewProps = {
    icon: 'wallet-outline',
    title: 'No accounts yet',
    message: 'An entry belongs to a customer or supplier.',
    action: {
      label: 'Add account',
      icon: 'add',
      onPress: () => sheet.close(() => onAddAccount(search.trim())),
    },
  };

  function selectAccount(account: CurrentAccount) {
    onSelect(account);
    sheet.close();
  }

  return (
    <Sheet controller={sheet} title="Choose an account" layout="list">
      <View style={styles.search}>
        <SearchField
          placeholder="Search accounts"
          background="inset"
          value={search}
          onChangeText={setSearch}
        />
      </View>
      <CardList
        state={state}
        items={items}
        getKey={account => account.id}
        renderRow={account => (
          <AccountRow account={account} onPress={() => selectAccount(account)} />
        )}
        scrollResetKey={sentSearch}
        empty={sentSearch ? { ...NO_MATCHES, action: noAccounts.action } : noAccounts}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER },
});
