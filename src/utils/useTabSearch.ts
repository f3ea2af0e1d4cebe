import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/**
 * The search text of a tab's list. It survives opening a row, and is cleared when another tab
 * opens, so that it cannot hide the rows that a Home tile counts.
 */
export function useTabSearch(): [string, (search: string) => void] {
  const navigation = useNavigation();
  const { key } = useRoute();
  const [search, setSearch] = useState('');
  useEffect(
    () =>
      navigation.addListener('blur', () => {
        const tabState = navigation.getState();
        if (tabState?.routes[tabState.index]?.key !== key) {
          setSearch('');
        }
      }),
    [navigation, key],
  );
  return [search, setSearch];
}
