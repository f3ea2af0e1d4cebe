import { useState } from 'react';
import { presentToast } from '../../../components/feedback/toasts';
import { LIMITS } from '../../../state/api/generated/limits';
import { useWorkspace } from '../../../state/hooks';
import { selectStockItems } from '../../../state/workingSet/stockItems';
import { findItemByCode } from '../../../utils/stock';

export interface ScanStep {
  name: 'movement' | 'archived' | 'unknown' | 'selectItem' | 'confirmLink';
  code: string;
  /** The item that has the code, or is about to get it. */
  itemId?: string;
}

export interface ScanFlow {
  /** Undefined while the flow waits for a code. */
  step?: ScanStep;
  setStep(step: ScanStep | undefined): void;
  submitCode(code: string): void;
}

/** The state that `ScanSheets` shows for a code from the camera or a hardware scanner. */
export function useScanFlow(): ScanFlow {
  const { store } = useWorkspace();
  const [step, setStep] = useState<ScanStep>();

  function submitCode(code: string) {
    const item = findItemByCode(selectStockItems(store.getState()), code);
    if (item) {
      setStep({ name: item.archived ? 'archived' : 'movement', code, itemId: item.id });
    } else if (code.length <= LIMITS.CreateStockItemInput.barcode.maxLength) {
      setStep({ name: 'unknown', code });
    } else {
      presentToast({ kind: 'error', title: 'This code is too long to be an item’s barcode.' });
    }
  }

  return { step, setStep, submitCode };
}
