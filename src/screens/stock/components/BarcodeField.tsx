import { useState, type ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { TextField } from '../../../components/forms/TextField';
import { IconButton } from '../../../components/ui/IconButton';
import { LIMITS } from '../../../state/api/generated/limits';
import { BarcodeCapture } from '../../scanner/components/BarcodeCapture';
import type { ItemFormValues } from '../hooks/useStockItemForm';

const { maxLength } = LIMITS.CreateStockItemInput.barcode;

interface BarcodeFieldProps {
  form: UseFormReturn<ItemFormValues>;
  validate(barcode: string): true | string;
}

export function BarcodeField({ form, validate }: BarcodeFieldProps): ReactElement {
  const [isScanning, setIsScanning] = useState(false);

  function openCamera() {
    Keyboard.dismiss();
    setIsScanning(true);
  }

  function applyCode(code: string) {
    form.setValue('barcode', code, { shouldDirty: true, shouldValidate: true });
    setIsScanning(false);
  }

  return (
    <>
      <TextField
        control={form.control}
        name="barcode"
        label="Barcode (optional)"
        // A rule instead of the input's `maxLength`, which would cut a scanned code short.
        rules={{
          validate,
          maxLength: { value: maxLength, message: `Use at most ${maxLength} characters` },
        }}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('unit')}
        accessory={
          <IconButton
            icon="barcode-outline"
            label="Scan barcode"
            color="primary"
            onPress={openCamera}
          />
        }
      />
      {isScanning && <BarcodeCapture onRead={applyCode} onClose={() => setIsScanning(false)} />}
    </>
  );
}
