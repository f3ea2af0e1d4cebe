import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { createRequiredContext } from './createRequiredContext';
import { useDebouncedValue } from './useDebouncedValue';

/**
 * Just over a frame, so that the list renders after the field, and not for each key of a fast
 * scanner. `useDeferredValue` cannot replace it, because FlashList fails after an interrupted render.
 */
const SEARCH_DELAY_MS = 20;

interface TabSearchField {
  value: string;
  onChangeText(text: string): void;
}

/** `useTabSearchField` returns the props of the tab's search field. */
const [FieldContext, useTabSearchField] = createRequiredContext<TabSearchField>('TabSearchField');
/** `useTabSearch` returns the text by which the tab filters its list. */
const [SearchContext, useTabSearch] = createRequiredContext<string>('TabSearch');

export { useTabSearch, useTabSearchField };

/**
 * Holds the search text of a tab's list. It survives opening a row, and is cleared when another tab
 * opens, so that it cannot hide the rows that a Home tile counts.
 */
export function TabSearchProvider({ children }: PropsWithChildren): ReactElement {
  const navigation = useNavigation();
  const { key } = useRoute();
  const [text, setText] = useState('');
  const field = useMemo(() => ({ value: text, onChangeText: setText }), [text]);
  const search = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);

  useEffect(
    () =>
      navigation.addListener('blur', () => {
        const tabState = navigation.getState();
        if (tabState?.routes[tabState.index]?.key !== key) {
          setText('');
        }
      }),
    [navigation, key],
  );

  return (
    <FieldContext value={field}>
      <SearchContext value={search}>{children}</SearchContext>
    </FieldContext>
  );
}
