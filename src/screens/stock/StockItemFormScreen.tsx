import type { ReactElement } from 'react';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { requireDecimal, requireText } from '../../components/forms/validators';
import { Card } from '../../components/ui/Card';
import { LIMITS } from '../../state/api/generated/limits';
import { useCurrentMember } from '../../state/session/sessionContext';
import type { ScreenProps } from '../../types/navigation';
import { MAX_QUANTITY, QUANTITY_DECIMALS } from '../../utils/stock';
import { ArchiveItemButton } from './components/ArchiveItemButton';
import { BarcodeField } from './components/BarcodeField';
import { useStockItemForm } from './hooks/useStockItemForm';

const ITEM_LIMITS = LIMITS.CreateStockItemInput;
const QUANTITY_RULES = {
  validate: requireDecimal({
    maxDecimals: QUANTITY_DECIMALS,
    max: MAX_QUANTITY,
    sign: 'nonNegative',
  }),
};

export function StockItemFormScreen({
  navigation,
  route,
}: ScreenProps<'StockItemForm'>): ReactElement {
  const { isAdmin } = useCurrentMember();
  const { form, submit, editedItem, validateUniqueSku, validateUniqueBarcode } = useStockItemForm(
    route.params,
    navigation.goBack,
  );
  const { control, setFocus } = form;
  const quantityProps = {
    control,
    rules: QUANTITY_RULES,
    inputMode: 'decimal',
    placeholder: '0',
    suffix: form.watch('unit'),
  } as const;

  return (
    <FormScreen
      title={editedItem ? 'Edit item' : 'New item'}
      submitLabel="Save item"
      submit={submit}
      hasChanges={form.formState.isDirty}
    >
      <Card>
        <TextField
          control={control}
          name="name"
          label="Name"
          rules={{ validate: requireText('Enter a name') }}
          maxLength={ITEM_LIMITS.name.maxLength}
          autoFocus={!editedItem}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('sku')}
        />
        <TextField
          control={control}
          name="sku"
          label="SKU"
          hint="Your own code for this item."
          rules={{ validate: { required: requireText('Enter a SKU'), unique: validateUniqueSku } }}
          maxLength={ITEM_LIMITS.sku.maxLength}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('barcode')}
        />
        <BarcodeField form={form} validate={validateUniqueBarcode} />
        <TextField
          control={control}
          name="unit"
          label="Unit"
          rules={{ validate: requireText('Enter a unit, such as pcs or kg') }}
          maxLength={ITEM_LIMITS.unit.maxLength}
          autoCapitalize="none"
          selectTextOnFocus
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('minQuantity')}
        />
      </Card>
      <Card>
        <TextField
          {...quantityProps}
          name="minQuantity"
          label="Minimum quantity"
          hint="At or below this, the item is flagged as low."
        />
        {!editedItem && <TextField {...quantityProps} name="quantity" label="In stock now" />}
      </Card>
      {isAdmin && editedItem?.archived === false && (
        <ArchiveItemButton item={editedItem} onArchived={navigation.goBack} />
      )}
    </FormScreen>
  );
}
