import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { IconButton } from '../../../components/ui/IconButton';
import { SearchField } from '../../../components/ui/SearchField';
import { useAppSelector } from '../../../state/hooks';
import { getItemSearchText, selectStockItems } from '../../../state/workingSet/stockItems';
import { ANIMATION_DURATION_MS } from '../../../theme';
import { filterBySearch } from '../../../utils/search';
import { findItemByCode } from '../../../utils/stock';
import { useTabSearchField } from '../../../utils/tabSearch';
import { ScanSheets } from '../../scanner/components/ScanSheets';
import { useScanFlow } from '../../scanner/hooks/useScanFlow';

/** One word with a digit, which tells an unknown code from a misspelt name. */
const CODE_PATTERN = /^\S*\d\S*$/;

/** The search field, which also takes the codes that a hardware scanner types and ends with Enter. */
export function StockSearchField(): ReactElement {
  const field = useTabSearchField();
  const { navigate } = useNavigation();
  const isScreenFocused = useIsFocused();
  const items = useAppSelector(selectStockItems);
  const isLoaded = useAppSelector(state => state.stockItems.isLoaded);
  const { step, setStep, submitCode } = useScanFlow();
  const inputRef = useRef<TextInput>(null);
  const shouldRefocus = useRef(false);

  // The next code needs the focus back, once the last sheet of this one has gone.
  useEffect(() => {
    if (step || !isScreenFocused || !shouldRefocus.current) {
      return;
    }
    const timer = setTimeout(() => {
      shouldRefocus.current = false;
      inputRef.current?.focus();
    }, ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [step, isScreenFocused]);

  function submitText(text: string) {
    const isUnknownCode =
      isLoaded &&
      CODE_PATTERN.test(text) &&
      filterBySearch(items, text, getItemSearchText).length === 0;
    if (isUnknownCode || findItemByCode(items, text)) {
      shouldRefocus.current = true;
      field.onChangeText('');
      submitCode(text);
    }
  }

  return (
    <>
      <SearchField
        {...field}
        ref={inputRef}
        placeholder="Search name or SKU"
        onSubmitEditing={event => submitText(event.nativeEvent.text.trim())}
        accessory={
          <IconButton
            icon="barcode-outline"
            label="Scan item"
            color="primary"
            onPress={() => navigate('Scanner')}
          />
        }
      />
      {step && <ScanSheets step={step} setStep={setStep} />}
    </>
  );
}
