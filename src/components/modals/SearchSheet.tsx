import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, spacing } from '../../theme';
import type { Option, SingleChoiceProps } from '../../types/options';
import { createSearchTextGetter, filterBySearch } from '../../utils/search';
import { NO_MATCHES, StatusView } from '../feedback/StatusView';
import { ListRow } from '../lists/ListRow';
import { Icon } from '../ui/Icon';
import { SearchField } from '../ui/SearchField';
import { Sheet } from './Sheet';
import { useSheet } from './useSheet';

export interface SearchSheetProps<Value> extends SingleChoiceProps<Value> {
  title: string;
  renderLeading?(option: Option<Value>): ReactElement;
  onClose(): void;
}

const getOptionSearchText = createSearchTextGetter((option: Option<unknown>) => [
  option.label,
  option.detail,
]);

/** Picks one of many options. */
export function SearchSheet<Value>({
  title,
  options,
  value,
  onChange,
  renderLeading,
  onClose,
}: SearchSheetProps<Value>): ReactElement {
  const sheet = useSheet(onClose);
  const [search, setSearch] = useState('');

  function selectOption(option: Option<Value>) {
    onChange(option.value);
    sheet.close();
  }

  return (
    <Sheet controller={sheet} title={title} layout="list">
      <View style={styles.search}>
        <SearchField
          placeholder="Search"
          background="inset"
          value={search}
          onChangeText={setSearch}
        />
      </View>
      <FlashList
        data={filterBySearch([...options], search, getOptionSearchText)}
        keyExtractor={option => String(option.value)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<StatusView {...NO_MATCHES} />}
        renderItem={({ item: option }) => (
          <ListRow
            title={option.label}
            detail={option.detail}
            leading={renderLeading?.(option)}
            accessory={option.value === value && <Icon name="checkmark" color="primary" />}
            onPress={() => selectOption(option)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingBottom: spacing.sm },
});
